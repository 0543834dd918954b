import { createInstance, type BackendModule } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { AppState } from 'react-native'
import { findBestLanguageTag } from 'react-native-localize'
import { useLanguageChoice } from '@/stores/language'
import type { catalogue } from './en'
import { LANGUAGE_TAGS, LANGUAGES, type LanguageTag } from './languages'

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof catalogue }
	}
}

function wantedLanguage(): LanguageTag {
	const { choice } = useLanguageChoice.getState()
	if (choice !== 'system') return choice
	return findBestLanguageTag(LANGUAGE_TAGS)?.languageTag ?? 'en'
}

const catalogues: BackendModule = {
	type: 'backend',
	init: () => undefined,
	read: (tag, _namespace, done) => done(null, LANGUAGES[tag as LanguageTag].load().catalogue),
}

export const i18n = createInstance()

void i18n
	.use(catalogues)
	.use(initReactI18next)
	.init({
		lng: wantedLanguage(),
		supportedLngs: LANGUAGE_TAGS,
		fallbackLng: 'en',
		initAsync: false,
		// React draws text as text.
		interpolation: { escapeValue: false },
	})

function applyLanguage(): void {
	const wanted = wantedLanguage()
	if (wanted !== i18n.language) void i18n.changeLanguage(wanted)
}

useLanguageChoice.subscribe(applyLanguage)
// Android keeps the app running while its language is changed in the phone's settings.
AppState.addEventListener('change', applyLanguage)
