import { expect, test } from 'vitest'
import { nameProblem, tidyName } from './display-name'
import { foldForSearch, foldText } from './text'

test.each([
	'Ana',
	'さくら',
	'x'.repeat(20),
	'👨‍👩‍👧'.repeat(20),
	'I ❤️ pads',
	'علی\u200Cرضا',
	'नमस्ते जी',
])('%s is a fine name', (name) => expect(nameProblem(name)).toBeUndefined())

test.each([
	['ab', 'name_length'],
	['x'.repeat(21), 'name_length'],
	['👨‍👩‍👧👨‍👩‍👧', 'name_length'],
	['Ana\u200B', 'name_characters'],
	['An\u200Da', 'name_characters'],
	['A\u0000na', 'name_characters'],
	['Ana\nBell', 'name_characters'],
	['\u202EAna', 'name_characters'],
	['\u3164\u3164\u3164', 'name_characters'],
	['Ana\uD800', 'name_characters'],
])('%j is refused as %s', (name, problem) => expect(nameProblem(name)).toBe(problem))

test('stray spaces are tidied away', () => {
	expect(tidyName('  Ana \u3000Bell ')).toBe('Ana Bell')
})

test('names collide across case and width, but not across accents', () => {
	expect(foldText('ＳＴＲＡßE')).toBe(foldText('strasse'))
	expect(foldText('José')).not.toBe(foldText('Jose'))
	expect(foldForSearch('José')).toBe(foldForSearch('JOSE'))
	expect(foldForSearch('が')).not.toBe(foldForSearch('か'))
})
