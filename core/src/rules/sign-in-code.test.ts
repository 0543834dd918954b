import { expect, test } from 'vitest'
import { codeInUri, signInUri, tidyCode } from './sign-in-code'

test.each(['k7px2m9q', ' K7PX-2M9Q ', 'k7px 2m9q', 'K7PX–2M9Q', 'ｋ７ｐｘー２ｍ９ｑ'])(
	'%j is read as the code on the screen',
	(typed) => expect(tidyCode(typed)).toBe('K7PX2M9Q'),
)

test('the code comes back out of its URI', () => {
	expect(codeInUri(signInUri('K7PX2M9Q'))).toBe('K7PX2M9Q')
	expect(codeInUri('RHYTHMGAME://signin?v=2&c=k7px2m9q&x=1\n')).toBe('K7PX2M9Q')
})

test.each([
	'K7PX2M9Q',
	'https://example.com/signin?c=K7PX2M9Q',
	'rhythmgame://other?c=K7PX2M9Q',
	'rhythmgame://signin?c=K7PX2M9',
	'rhythmgame://signin?c=K7PX2M9O',
	'rhythmgame://signin?abc=K7PX2M9Q',
])('%s is not a sign-in', (payload) => expect(codeInUri(payload)).toBeNull())
