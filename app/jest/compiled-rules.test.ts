import { nameProblem } from '@rhythm/core/rules/display-name'

// Core's own tests run its patterns as written. Here they are as Babel rewrites them for a phone.
test.each([
	['an emoji', 'DJ \u{1F600}', undefined],
	['joined emoji', 'DJ \u{1F469}\u200D\u{1F680}', undefined],
	[
		'a flag of tags',
		'DJ \u{1F3F4}\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
		undefined,
	],
	['a joiner between Latin letters', 'Mi\u200Dka', 'name_characters'],
	['half of a surrogate pair', 'Mika\uDC00', 'name_characters'],
])('a name with %s is judged as the server judges it', (_, name, problem) => {
	expect(nameProblem(name)).toBe(problem)
})
