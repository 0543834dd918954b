import { regionsOf } from '@rhythm/core/rules/places'
import type { LanguageTag } from './languages'

/** babel-plugin-preval runs the code during the build, and leaves its result in the bundle. */
declare function preval(code: TemplateStringsArray): Record<LanguageTag, string>

// Unicode CLDR's names, by codes like "jp23". They stay JSON text until a screen needs them.
const CLDR_JSON = preval`
	const cldr = require('cldr')
	for (const tag of ['en', 'ja', 'es'])
		exports[tag] = JSON.stringify(cldr.extractSubdivisionDisplayNames(tag))
`

/** What people leave out: CLDR's marks for namesakes, and Spanish's "Prefectura de". */
const UNSPOKEN = /[²³]$| \(.*\)$|^(prefectura|provincia|departamento|estado) de (?!México)/gi

const cldrNames: Partial<Record<LanguageTag, Record<string, string>>> = {}
const namesByCountry = new Map<string, Map<string, string>>()

function cldrName(language: LanguageTag, code: string): string | undefined {
	cldrNames[language] ??= JSON.parse(CLDR_JSON[language]) as Record<string, string>
	return cldrNames[language][code.replace('-', '').toLowerCase()]
}

function nameRegions(language: LanguageTag, country: string): Map<string, string> {
	const regions = regionsOf(country).map(({ code, name }) => {
		const full = cldrName(language, code) ?? cldrName('en', code) ?? name
		return { code, full, short: full.replace(UNSPOKEN, '') }
	})
	return new Map(
		regions.map(({ code, full, short }) => {
			const hasNamesake = regions.some(
				(other) => other.code !== code && other.short === short,
			)
			const name = hasNamesake ? full : short
			return [code, name.charAt(0).toUpperCase() + name.slice(1)]
		}),
	)
}

/** The name in that language, or else in English, or else as ISO spells it. */
export function regionName(language: LanguageTag, code: string): string | undefined {
	const country = code.slice(0, 2)
	const key = `${language} ${country}`
	const names = namesByCountry.get(key) ?? nameRegions(language, country)
	namesByCountry.set(key, names)
	return names.get(code)
}
