import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { deleteMe, getMe, grantModerator, oneTimeSignIn } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { getLeaderboard, submitPlay } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { listReports } from '@rhythm/core/contract/reports'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { DAY } from '#platform/clock'
import { giveAvatar } from '#test/avatars'
import { say, startChat, startGroup, talker, textsOf } from '#test/chat'
import { comeOnline } from '#test/friends'
import { smFile, zipOf } from '#test/pack-files'
import { pendingPack, publishedPack, storedFiles } from '#test/packs'
import { idsOf, playerWithScore } from '#test/rankings'
import { report, resolve } from '#test/reports'
import { TestTournament } from '#test/tournaments'
import { useServer } from '#test/use-server'

const server = await useServer()
const { db, bus, media } = server.platform

/** The tables come from the database's own catalogue, so a new one is searched too. */
async function tablesHolding(text) {
	const holding = []
	for (const { name } of await db.rows(
		sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
	)) {
		const rows = await db.rows(sql`
			select 1 from ${sql.identifier(name)} as t where strpos(lower(t::text), lower(${text})) > 0`)
		if (rows.length > 0) holding.push(name)
	}
	return holding
}

function filesHolding(text) {
	return storedFiles(server).filter((key) => readFileSync(join(media.folder, key)).includes(text))
}

const charts = await server.charts(10, 10, 10, 10, 10)
const moderator = await server.moderator()
const friend = await playerWithScore(server, charts, 910_000)
const third = await talker(server)
const friendsFiles = [await giveAvatar(friend)]

// A player who has used everything.
const player = await playerWithScore(server, charts, 900_000, { displayName: 'Zebulon Quist' })
const groupId = await startGroup(player, friend, third)
await player.call(blockPlayer, { body: { playerId: (await server.player()).id } })
await server.passTime(DAY)
const tournament = await TestTournament.inQualifiers(server, [charts[0].id], [player, friend])
const device = await server.device({ name: "Sam's bedroom" })
const game = await server.game(player, device)
const playId = await game.play(charts[0].id, 1_000_000)
await (await server.game(friend)).play(charts[0].id, 920_000)
await tournament.advance()
const cabinet = await server.device({ arcadeId: await server.arcade() })
await (await server.game(player, cabinet)).play(charts[1].id, 950_000)
await giveAvatar(player)
const pack = await publishedPack(player, moderator)
const signed = { 'Song/song.sm': smFile(), 'credits.txt': player.email }
await pendingPack(player, { archive: await zipOf(signed, { compress: false }) })
await server.guest.call(oneTimeSignIn, { body: { email: player.email } })

const socket = await comeOnline(player)
await say(socket, await startChat(player, friend), 'A word in private')
const groupMessage = await say(socket, groupId, 'A word to the group')
await say(third.socket, groupId, 'Still here')

await report(third, 'message', groupMessage.id, 'They wrote "A word to the group"')
await report(third, 'play', playId, 'Zebulon Quist cheats')
await resolve(moderator, await report(third, 'user', player.id, 'Zebulon Quist'), 'dismiss')
await report(player, 'user', third.id, `Answer me at ${player.email}`)
await server.operator.call(grantModerator, { body: { email: player.email } })
await resolve(player, await report(third, 'user', friend.id), 'dismiss')

const TRACES = [player.email, 'Zebulon', 'A word in private', 'A word to the group']
const heldBefore = await Promise.all(TRACES.map(tablesHolding))
const filesBefore = filesHolding(player.email)
await friend.call(getRankings)
await player.call(deleteMe)
await bus.settled()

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

test('no table or file holds the address, the name or a message', async () => {
	expect(heldBefore).not.toContainEqual([])
	for (const trace of TRACES) {
		expect(await tablesHolding(trace), trace).toEqual([])
		expect(filesHolding(trace), trace).toEqual([])
	}
})

test("their avatar, covers and archives are gone, and nobody else's", () => {
	expect(filesBefore).toHaveLength(1)
	expect(storedFiles(server)).toEqual(friendsFiles)
})

test('no table ties anything to the player or to their home device', async () => {
	expect(await tablesHolding(player.id)).toEqual(['users'])
	expect(await tablesHolding(device.id)).toEqual(['devices'])
	expect(await db.rows(sql`select status from packs where id = ${pack.id}`)).toEqual([
		{ status: 'withdrawn' },
	])
})

test('their group, their bracket and the queue of reports still open', async () => {
	expect(await textsOf(friend, groupId)).toEqual(['Still here'])
	const { entries, matches } = await tournament.read()
	expect(entries.map((entry) => entry.player.displayName)).toEqual([
		'Deleted player',
		friend.displayName,
	])
	expect(matches).toHaveLength(1)
	expect((await moderator.call(listReports)).rows).toMatchObject([
		{ targetId: playId, author: null, note: null },
		{ targetId: third.id, reporter: null, note: null },
	])
})

test('the name and the address are free again', async () => {
	const { email, displayName } = player
	expect(await (await server.player({ email, displayName })).call(getMe)).toMatchObject({ xp: 0 })
})
