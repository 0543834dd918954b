import 'react-native-url-polyfill/auto'
import 'intl-pluralrules'
import { AppRegistry } from 'react-native'
import { startCrashReports } from '@/services/crash-reports'
import { watchLinks } from '@/stores/opened-link'
import { App } from './App'

startCrashReports()
watchLinks()
AppRegistry.registerComponent('RhythmCompanion', () => App)
