import { en } from './en'
import { es } from './es'
import { ja } from './ja'
import type { Language } from './language'

export const LANGUAGE_TAGS = ['en', 'ja', 'es'] as const
export type LanguageTag = (typeof LANGUAGE_TAGS)[number]

/**
 * Each name is in the language itself, so that a player finds it from any other. Metro runs a
 * module when it is first used, so a phone loads only the languages that it shows.
 */
export const LANGUAGES: Record<LanguageTag, { name: string; load: () => Language }> = {
	en: { name: 'English', load: () => en },
	ja: { name: '日本語', load: () => ja },
	es: { name: 'Español', load: () => es },
}
