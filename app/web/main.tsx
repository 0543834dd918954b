import { createRoot } from 'react-dom/client'
import { TextInput } from 'react-native'
import { i18n } from '@/locales'
import { App } from '../App'

// The sheet's text input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
	currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
})

// Screen readers pick their voice by this, and the browser its Japanese letter shapes.
function markLanguage(language: string): void {
	document.documentElement.lang = language
}
markLanguage(i18n.language)
i18n.on('languageChanged', markLanguage)

createRoot(document.getElementById('root') as HTMLElement).render(<App />)
