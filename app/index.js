import 'react-native-url-polyfill/auto'
import 'intl-pluralrules'
import { AppRegistry } from 'react-native'
import { startCrashReports } from '@/services/crash-reports'
import { takeInitialLink, watchLinks } from '@/stores/opened-link'
import { App } from './App'

startCrashReports()
watchLinks()
AppRegistry.registerComponent('RhythmCompanion', () => {
	// Android can close the app and keep its JavaScript. A link then starts it again from here.
	takeInitialLink()
	return App
})
