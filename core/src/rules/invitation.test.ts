import { expect, test } from 'vitest'
import { appLink, browserLink, invitationIn, invitationLink } from './invitation'
import { codeInUri } from './sign-in-code'

const playerId = '0b9f6c1e-52d4-4c0a-9d3e-7a1f2b3c4d5e'

test.each(['https://rhythm.example.com', 'http://192.168.1.20:3000', 'http://[fd00::1]:3000'])(
	'each link to %s reads back, and none is a game code',
	(server) => {
		for (const write of [invitationLink, browserLink, appLink]) {
			const link = write({ server, playerId })
			expect(invitationIn(link)).toEqual({ server, playerId })
			expect(codeInUri(link)).toBeNull()
		}
	},
)

test('a query that a messenger adds is ignored', () => {
	expect(invitationIn(`https://a.example/app/invite/?from=chat#${playerId}`)?.playerId).toBe(
		playerId,
	)
})

test.each([
	'https://a.example/app/invite/',
	`https://a.example/app/invite/#${playerId.slice(0, -1)}`,
	`https://a.example/menu#${playerId}`,
	`rhythmgame://invite?server=%E0%A4%A&player=${playerId}`,
	'rhythmgame://signin?c=K7PX2M9Q',
])('%s is no invitation', (link) => expect(invitationIn(link)).toBeNull())
