import { createRoot } from 'react-dom/client'
import { TextInput } from 'react-native'
import { App } from '../App'

// The sheet's text input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
	currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
})

createRoot(document.getElementById('root') as HTMLElement).render(<App />)
