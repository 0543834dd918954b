import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { findBestLanguageTag } from 'react-native-localize'
import { LANGUAGES, type Language } from './languages'

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: Language['catalogue'] }
	}
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
	resources: Object.fromEntries(
		Object.entries(LANGUAGES).map(([tag, { catalogue }]) => [tag, { translation: catalogue }]),
	),
	lng: findBestLanguageTag(Object.keys(LANGUAGES))?.languageTag,
	fallbackLng: 'en',
	initAsync: false,
	// React draws text as text.
	interpolation: { escapeValue: false },
})
