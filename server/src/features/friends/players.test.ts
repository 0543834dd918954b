import { comparePlayer, getPlayer, searchPlayers } from '@rhythm/core/contract/players'
import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { befriend, changeSettings, rowOf } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
const NAMES = [
	'Zoë Côte',
	'ZOOM',
	'Big Zoe',
	'Straße',
	'さくら姫',
	'Ольга',
	'100%_pad',
	'100 and pad',
	'Mint_Tea',
	'Lime Soda',
	'._.',
]
const [viewer] = await Promise.all(
	['Zoe Viewer', ...NAMES].map((displayName) => server.player({ displayName })),
)

describe('search', () => {
	test.each([
		['zoe', ['Zoë Côte', 'Big Zoe']],
		['  ＺＯ ', ['Zoë Côte', 'ZOOM']],
		['zoe   cote', ['Zoë Côte']],
		['STRASSE', ['Straße']],
		['さ', ['さくら姫']],
		['くら姫', ['さくら姫']],
		['ольг', ['Ольга']],
		['0%_p', ['100%_pad']],
		['mint tea', ['Mint_Tea']],
		['minttea', ['Mint_Tea']],
		['lime_soda', ['Lime Soda']],
		['me-so', ['Lime Soda']],
		['._.', ['._.']],
		['%%%', []],
		["'\\\\", []],
		['\u200d', []],
	])('%j finds %j', async (search, names) => {
		const { rows } = await viewer.call(searchPlayers, { query: { search } })
		expect(rows.map(({ displayName }) => displayName)).toEqual(names)
	})

	test('gives only the card of a hidden profile', async () => {
		const player = await server.player({ displayName: 'Quiet One' })
		await changeSettings(player, { profileVisibility: 'nobody' })
		expect(await viewer.call(searchPlayers, { query: { search: 'quiet' } })).toEqual({
			rows: [{ id: player.id, displayName: 'Quiet One', avatarUrl: null }],
		})
	})
})

test('an unknown player is a 404', async () => {
	expect((await viewer.send(getPlayer, { params: { id: randomUUID() } })).status).toBe(404)
})

test('Compare gives both ratings and the shared charts, hardest first, to those who may see', async () => {
	const [ann, bo] = await Promise.all([server.player(), server.player()])
	const charts = await server.charts(8, 9, 10, 11, 12)
	const [annGame, boGame] = [await server.game(ann), await server.game(bo)]
	for (const { id } of charts) await annGame.play(id, 900_000)
	for (const [index, score] of [950_000, 900_000, 800_000, 700_000].entries()) {
		await boGame.play(charts[index].id, score)
	}

	const first = await ann.call(comparePlayer, { params: bo, query: { limit: 3 } })
	expect(first).toMatchObject({
		me: { rating: 9, leads: 2 },
		them: { rating: null, leads: 1 },
		sharedCharts: 4,
	})
	const rest = await ann.call(comparePlayer, { params: bo, query: { cursor: first.next } })
	expect(
		[...first.rows, ...rest.rows].map(({ chart, theirs }) => [chart.difficulty, theirs.grade]),
	).toEqual([
		[11, 'C'],
		[10, 'B'],
		[9, 'A'],
		[8, 'AA'],
	])
	expect(rest.next).toBeNull()

	await changeSettings(bo, { profileVisibility: 'friends' })
	expect((await ann.send(comparePlayer, { params: bo })).status).toBe(404)
	await befriend(ann, bo)
	expect((await ann.send(comparePlayer, { params: bo })).status).toBe(200)
	expect(await rowOf(bo, ann)).toMatchObject({ rating: 9 })
})
