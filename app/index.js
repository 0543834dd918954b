import 'react-native-url-polyfill/auto'
import 'intl-pluralrules'
import { AppRegistry } from 'react-native'
import { startCrashReports } from '@/services/crash-reports'
import { App } from './App'

startCrashReports()
AppRegistry.registerComponent('RhythmCompanion', () => App)
