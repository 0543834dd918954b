import { listPacks } from '@rhythm/core/contract/library'
import { expect, test } from 'vitest'
import { encodeCursor } from '#platform/cursor'
import { addPack, songOf } from '#test/library'
import { useServer } from '#test/use-server'
import { MAX_GATHERED } from './pack-search'

const server = await useServer()
const player = await server.player()
const publishedAt = new Date('2020-01-01')
await addPack(server, { title: 'Café Nights', publishedAt }, [
	songOf('Opening'),
	songOf('Straße', { artist: 'ミントの灯台' }),
])
await addPack(server, { title: '100% Pure', publishedAt }, [songOf('snake_case')])
await addPack(server, { title: '100 Proof', publishedAt }, [
	songOf('snakescase', { artist: 'Ёлка' }),
])
await addPack(server, { title: 'Homemade', official: false, authorId: player.id }, [
	songOf("AC\\DC's Nights"),
])
for (const status of ['pending', 'rejected', 'withdrawn', 'hidden'] as const)
	await addPack(server, { title: 'Café Secret', official: false, status, authorId: player.id })

async function titles(query: object) {
	const { rows } = await player.call(listPacks, { query })
	return rows.map((pack) => pack.title).sort()
}

test.each([
	['CAFE', ['Café Nights']],
	['  nights   cafe\u0301 ', ['Café Nights']],
	['ＮＩＧＨＴＳ', ['Café Nights', 'Homemade']],
	['strasse', ['Café Nights']],
	['ﾐﾝﾄ', ['Café Nights']],
	['灯', ['Café Nights']],
	['straße 灯台', ['Café Nights']],
	['ёлка', ['100 Proof']],
	['台灯', []],
	['zz', []],
	['ww ght', []],
	['ht ca', ['Café Nights']],
	['%', ['100% Pure']],
	['100%', ['100% Pure']],
	['snake_', ['100% Pure']],
	['\\', ['Homemade']],
	["c's", ['Homemade']],
	['", {}', []],
	['secret', []],
])('a search for %j finds %j', async (search, found) => {
	expect(await titles({ search })).toEqual(found)
})

test('a row names the song that matched', async () => {
	const { rows } = await player.call(listPacks, { query: { search: 'ミント' } })
	expect(rows).toMatchObject([{ songCount: 2, foundSong: { title: 'Straße' } }])
})

test('source keeps official or player-made packs', async () => {
	expect(await titles({ source: 'official', search: 'nights' })).toEqual(['Café Nights'])
	const { rows } = await player.call(listPacks, { query: { source: 'player' } })
	expect(rows).toMatchObject([{ title: 'Homemade', official: false, author: { id: player.id } }])
})

test('pages give each pack once, newest first, though some were published together', async () => {
	const seen = []
	let cursor: string | undefined
	do {
		const page = await player.call(listPacks, { query: { limit: 1, cursor } })
		seen.push(...page.rows.map((pack) => pack.title))
		cursor = page.next ?? undefined
	} while (cursor)
	expect(seen[0]).toBe('Homemade')
	expect(seen.sort()).toEqual(['100 Proof', '100% Pure', 'Café Nights', 'Homemade'])
})

test.each([
	['search', 'a'.repeat(201)],
	['search', 'a\0'],
	['cursor', encodeCursor(['0000-01-01T00:00:00Z', player.id])],
	['cursor', encodeCursor(['9999-12-31T23:59:59-23:00', player.id])],
])('refuses a bad %s', async (field, value) => {
	const { status, body } = await player.send(listPacks, { query: { [field]: value } })
	expect([status, body.field]).toEqual([400, field])
})

test('a word in very many songs finds the same packs as a rare one would', async () => {
	const remixes = Array.from({ length: MAX_GATHERED + 1 }, (_, n) => songOf(`Remix ${n}`))
	await addPack(server, { title: 'Unlisted', status: 'withdrawn' }, remixes)
	await addPack(server, { title: 'Remixed' })
	await addPack(server, { title: 'Singles' }, [songOf('Plain'), ...remixes.slice(7, 9)])
	expect(await titles({ search: 'remix' })).toEqual(['Remixed', 'Singles'])
	const { rows } = await player.call(listPacks, { query: { search: 'remix' } })
	expect(rows.find(({ title }) => title === 'Singles').foundSong.title).toBe('Remix 7')
})
