import { deleteMe, getMe } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { getLeaderboard, submitPlay } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { DAY } from '#platform/clock'
import { befriend, comeOnline } from '#test/friends'
import { idsOf, playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()
const { db } = server.platform

async function tablesHolding(text) {
	const holding = []
	for (const { name } of await db.rows(
		sql`select tablename as name from pg_tables where schemaname = 'public'`,
	)) {
		const rows = await db.rows(
			sql`select 1 from ${sql.identifier(name)} as t where strpos(t::text, ${text}) > 0`,
		)
		if (rows.length > 0) holding.push(name)
	}
	return holding
}

const charts = await server.charts(10, 10, 10, 10, 10)
const friend = await playerWithScore(server, charts, 910_000)
const player = await playerWithScore(server, charts, 900_000)
await befriend(player, friend)
await player.call(blockPlayer, { body: { playerId: (await server.player()).id } })
await server.passTime(DAY)
const device = await server.device({ name: "Sam's bedroom" })
const game = await server.game(player, device)
const playId = await game.play(charts[0].id, 1_000_000)
await db.rows(sql`update packs set author_id = ${player.id}`)
const socket = await comeOnline(player)
await friend.call(getRankings)
await player.call(deleteMe)

test('every way in ends', async () => {
	expect((await player.send(getMe)).status).toBe(401)
	expect((await game.send(submitPlay)).status).toBe(401)
	expect(await socket.closed).toBe(SESSION_ENDED)
})

test('the ranks close up, and the best scores stay as "Deleted player"', async () => {
	expect(idsOf(await friend.call(getRankings))).toEqual([friend.id])
	const { rows } = await friend.call(getLeaderboard, { params: charts[0] })
	expect(rows[0]).toMatchObject({ rank: 1, playId })
	expect(rows[0].player).toEqual({ id: null, displayName: 'Deleted player', avatarUrl: null })
})

test('no table ties anything to the player or to their home device', async () => {
	expect(await tablesHolding(player.id)).toEqual(['users'])
	expect(await tablesHolding(player.email)).toEqual([])
	expect(await tablesHolding(player.displayName)).toEqual([])
	expect(await tablesHolding(device.id)).toEqual(['devices'])
	expect(await db.rows(sql`select status from packs`)).toEqual([{ status: 'withdrawn' }])
})

test('the name and the address are free again', async () => {
	const { email, displayName } = player
	expect(await (await server.player({ email, displayName })).call(getMe)).toMatchObject({ xp: 0 })
})
