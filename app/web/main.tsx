import { invitationIn } from '@rhythm/core/rules/invitation'
import { createRoot } from 'react-dom/client'
import { TextInput } from 'react-native'
import { i18n } from '@/locales'
import { useInvitation } from '@/stores/invitation'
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

// The invitation page leads here. The address is then tidied, so that a reload does not repeat it.
const invitation = invitationIn(location.href)
if (invitation) {
	useInvitation.setState({ invitation })
	history.replaceState(null, '', location.pathname)
}

createRoot(document.getElementById('root') as HTMLElement).render(<App />)
