import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { RESERVED_NAMES } from '@rhythm/core/rules/display-name'
import { catalogue as en } from './en'
import { LANGUAGE_TAGS, LANGUAGES } from './languages'

const read = (...path) => readFileSync(join(__dirname, '../..', ...path), 'utf8')

const entriesOf = (catalogue, prefix = '') =>
	Object.entries(catalogue).flatMap(([key, entry]) =>
		typeof entry === 'string' ? [[prefix + key, entry]] : entriesOf(entry, `${prefix}${key}.`),
	)

const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort()

/** Every key that a language needs, with the English text that it must agree with. */
function neededIn(tag) {
	const english = Object.fromEntries(entriesOf(en))
	const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions()
	return entriesOf(en).flatMap(([key, text]) => {
		const stem = /^(.*)_(one|other)$/.exec(key)?.[1]
		if (stem === undefined) return [[key, text]]
		return pluralCategories.map((form) => [
			`${stem}_${form}`,
			english[`${stem}_${form}`] ?? english[`${stem}_other`] ?? text,
		])
	})
}

const shapeOf = (entries) =>
	Object.fromEntries(entries.map(([key, text]) => [key, placeholdersOf(text)]))

describe.each(LANGUAGE_TAGS)('%s', (tag) => {
	const entries = entriesOf(LANGUAGES[tag].load().catalogue)

	test('has exactly the keys, plural forms and placeholders that it needs', () => {
		expect(shapeOf(entries)).toEqual(shapeOf(neededIn(tag)))
		expect(entries.filter(([, text]) => text === '')).toEqual([])
	})

	test("shows no name in place of a player's that a player could take", () => {
		const standIns = entries.filter(([key]) => /\.(deleted|private)Player$/.test(key))
		expect(standIns).not.toEqual([])
		expect(RESERVED_NAMES).toEqual(expect.arrayContaining(standIns.map(([, text]) => text)))
	})

	test('is declared to both phones, with every permission text', () => {
		expect(read('android/app/src/main/res/xml/locales_config.xml')).toContain(`"${tag}"`)
		expect(read('ios/RhythmCompanion.xcodeproj/project.pbxproj')).toContain(`${tag}.lproj`)
		const permissionsIn = (file) =>
			read('ios/RhythmCompanion', file).match(/NS\w+UsageDescription/g)
		expect(permissionsIn(`${tag}.lproj/InfoPlist.strings`)).toEqual(permissionsIn('Info.plist'))
	})
})

const FOR_GAMES_AND_OPERATORS = [
	'charts_fixed',
	'conversation_id_taken',
	'entrant_suspended',
	'match_not_ready',
	'matches_undecided',
	'not_in_match',
	'pack_id_taken',
	'play_id_taken',
	'status_changed',
	'tournament_finished',
]

test('every refusal that a player can meet has a message', () => {
	const codes = readdirSync(join(__dirname, '../../../server/src'), { recursive: true })
		.filter((file) => /(?<!\.test)\.ts$/.test(file))
		.flatMap((file) => [
			...read('../server/src', file).matchAll(
				/(?:new Refusal\(\s*\w+,|badArchive\()\s*'(\w+)'/g,
			),
		])
		.map(([, code]) => code)
	const untold = [...new Set(codes)].filter((code) => !(code in en.errors))
	expect(untold.sort()).toEqual(FOR_GAMES_AND_OPERATORS)
})
