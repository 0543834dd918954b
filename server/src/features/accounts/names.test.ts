import { register, updateMe } from '@rhythm/core/contract/accounts'
import { searchPlayers } from '@rhythm/core/contract/players'
import { searchRankings } from '@rhythm/core/contract/rankings'
import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { profiles } from '#schema/accounts'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'
import { fillNameKeys } from './fill-name-keys'

const server = await useServer()
const TAKEN = ['Peach Pop', 'Iris', 'HOT STEP', 'Bob', 'カオル', 'Ali', 'Ian', 'José', 'かがみ']
await Promise.all(TAKEN.map((displayName) => server.player({ displayName })))

async function signUpAs(displayName) {
	const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, country: 'HK' }
	return (await server.guest.send(register, { body: { ...body, displayName } })).body.code
}

test.each([
	['P\u0435ach Pop', 'a Cyrillic letter'],
	['p\u0435ach pop', 'a Cyrillic letter and another case'],
	['\u03A1each Pop', 'a Greek letter'],
	['pea\u03F2h pop', 'a letter that folding would change'],
	['lris', 'a small L for a capital I'],
	['\u041D\u041E\u0422 STEP', 'capitals that look alike only as capitals'],
	['B0b', 'a zero'],
	['\u529Bオル', 'a kanji for a katakana'],
])('%s poses with %s, and is refused to a newcomer and in a change of name', async (name) => {
	expect(await signUpAs(name)).toBe('name_taken')
	const player = await server.player()
	expect((await player.send(updateMe, { body: { displayName: name } })).body.code).toBe(
		'name_taken',
	)
})

test.each([
	'Moderator',
	'M\u043Ederator',
	'[MODERATOR]',
	'Private player',
	'private_player',
	'ＤＥＬＥＴＥＤ player',
	'Jugador privado',
	'退会したプレイヤー',
])('%s is reserved', async (name) => expect(await signUpAs(name)).toBe('name_reserved'))

test.each([
	'All',
	'Lan',
	'Jose',
	'かかみ',
	'Персик',
	'Ροδάκινο',
	'DJ Ольга',
	'虹色のリズム',
	'복숭아',
	'خوخ حلو',
	'आड़ू रस',
	'🍑🍑🍑',
	'Moderato',
])('%s is an honest name', async (name) => expect(await signUpAs(name)).toBeUndefined())

test('of look-alikes that register at once, one gets in', async () => {
	const names = ['Cocoa', 'C\u043Ecoa', 'Coc\u043Ea', 'C\u043Ec\u043Ea']
	const codes = await Promise.all(names.map((name) => signUpAs(name)))
	expect(codes.sort()).toEqual(['name_taken', 'name_taken', 'name_taken', undefined])
})

test('names stored by 0.1.0 stay valid, and are protected and found once their keys are filled', async () => {
	const stored = async (displayName) => {
		const player = await server.player()
		const key = displayName.toLowerCase()
		await server.platform.db
			.update(profiles)
			.set({
				displayName,
				nameKey: key,
				searchKey: key,
				skeleton: null,
				foldedSkeleton: null,
			})
			.where(eq(profiles.playerId, player.id))
		return player
	}
	const [moderator, owner] = [await stored('Moderator'), await stored('Cake_Pop')]
	await stored('Cak\u0435_Pop')
	const rename = async (player, displayName) =>
		(await player.send(updateMe, { body: { displayName } })).status

	await fillNameKeys(server.platform)
	expect(await signUpAs('Cake_P\u043Ep')).toBe('name_taken')
	expect([await rename(moderator, 'Moderator'), await rename(owner, 'CAKE_POP')]).toEqual([
		200, 200,
	])
	const { rows } = await moderator.call(searchPlayers, { query: { search: 'cak\u0435 pop' } })
	expect(rows).toHaveLength(1)
})

test("a ranking's search ignores separators", async () => {
	const charts = await server.charts(5, 6, 7, 8, 9)
	const player = await playerWithScore(server, charts, 900_000, { displayName: 'Mint_Tea' })
	for (const name of ['mint tea', 'minttea', 'nt.te']) {
		const { rows } = await player.call(searchRankings, { query: { name } })
		expect(rows.map((row) => row.player.id)).toEqual([player.id])
	}
})
