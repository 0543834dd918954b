import { deleteMe } from '@rhythm/core/contract/accounts'
import { listAlerts, markAlertsSeen } from '@rhythm/core/contract/alerts'
import {
	blockPlayer,
	declineFriend,
	listFriends,
	requestFriend,
} from '@rhythm/core/contract/friends'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { DAY } from '#platform/clock'
import { alerts } from '#schema/alerts'
import { befriend, changeSettings, comeOnline, takeAlerts } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'
import { notify } from './notify'

const server = await useServer()
const charts = await server.charts(10, 10, 10, 10, 10)

async function askAndBeDeclined(asker, player) {
	await asker.call(requestFriend, { body: { playerId: player.id } })
	await player.call(declineFriend, { params: { playerId: asker.id } })
}

test("one player's requests alert another once in 30 days, and still arrive", async () => {
	const [player, pest, other] = await Promise.all([1, 2, 3].map(() => server.player()))
	const socket = await comeOnline(player)
	const senders = async () => (await takeAlerts(server, socket)).map((alert) => alert.player.id)
	for (let request = 0; request < 25; request++) await askAndBeDeclined(pest, player)
	await askAndBeDeclined(other, player)
	expect(await senders()).toEqual([pest.id, other.id])

	server.clock.advance(29 * DAY)
	await pest.call(requestFriend, { body: { playerId: player.id } })
	expect((await player.call(listFriends)).incoming).toHaveLength(1)
	await player.call(declineFriend, { params: { playerId: pest.id } })
	expect(await senders()).toEqual([])
	server.clock.advance(DAY)
	await askAndBeDeclined(pest, player)
	expect(await senders()).toEqual([pest.id])
})

test('an alert raised while the clock was ahead holds back no other', async () => {
	const [player, asker] = await Promise.all([server.player(), server.player()])
	const socket = await comeOnline(player)
	server.clock.advance(20 * DAY)
	await askAndBeDeclined(asker, player)
	server.clock.advance(-20 * DAY)
	await askAndBeDeclined(asker, player)
	expect(await takeAlerts(server, socket)).toHaveLength(2)
})

test.each([
	['a muted switch', (reader) => changeSettings(reader, { alerts: { messages: false } })],
	['a block', (reader, writer) => writer.call(blockPlayer, { body: { playerId: reader.id } })],
	["the sender's deletion", (_, writer) => writer.call(deleteMe)],
])('%s stops an alert on the server', async (_, change) => {
	const [reader, writer] = await Promise.all([server.player(), server.player()])
	const socket = await comeOnline(reader)
	const notice = {
		kind: 'message' as const,
		recipientId: reader.id,
		senderId: writer.id,
		conversationId: reader.id,
		excerpt: 'Hello',
	}
	const raise = () => server.platform.transact((tx) => notify(tx, [notice], server.clock.now()))
	await raise()
	expect(await takeAlerts(server, socket)).toMatchObject([
		{ excerpt: 'Hello', player: { displayName: writer.displayName } },
	])
	await change(reader, writer)
	await raise()
	expect(await takeAlerts(server, socket)).toEqual([])
})

test('an alert waits until its recipient marks it seen, and goes with either account', async () => {
	const player = await playerWithScore(server, charts, 910_000)
	const chaser = await playerWithScore(server, charts, 900_000)
	await befriend(player, chaser)
	await chaser.game.play(charts[0].id, 1_000_000)
	await expect.poll(async () => (await player.call(listAlerts)).rows).toHaveLength(2)
	const { rows } = await player.call(listAlerts)
	expect(rows.map(({ alert }) => alert.kind).sort()).toEqual(['beaten', 'passed'])

	const body = { ids: rows.map(({ id }) => id) }
	await chaser.call(markAlertsSeen, { body })
	expect((await player.call(listAlerts)).rows).toEqual(rows)
	await player.call(markAlertsSeen, { body })
	expect((await player.call(listAlerts)).rows).toEqual([])

	await chaser.call(deleteMe)
	expect(await server.platform.db.$count(alerts, eq(alerts.senderId, chaser.id))).toBe(0)
})
