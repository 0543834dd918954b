import { matchOptions } from './picker-sheet'

const OPTIONS = [
	{ value: 'CI', label: "Côte d'Ivoire", aliases: ['Ivory Coast'] },
	{ value: 'RO', label: 'Romania' },
	{ value: 'OM', label: 'Oman' },
]

test.each([
	[' COTE ', ['CI']],
	['ivory', ['CI']],
	['oman', ['OM', 'RO']],
	['', ['CI', 'RO', 'OM']],
	['atlantis', []],
])('"%s" finds %j', (search, found) => {
	expect(matchOptions(OPTIONS, search).map(({ value }) => value)).toEqual(found)
})
