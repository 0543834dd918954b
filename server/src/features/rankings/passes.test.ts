import { blockPlayer } from '@rhythm/core/contract/friends'
import { listPasses, markPassesSeen } from '@rhythm/core/contract/rankings'
import { expect, test } from 'vitest'
import { befriend, changeSettings, comeOnline, takeFrames } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()
const charts = await server.charts(10, 10, 10, 10, 10)

async function closeFriends() {
	const viewer = await playerWithScore(server, charts, 910_000)
	const chaser = await playerWithScore(server, charts, 900_000)
	await befriend(viewer, chaser)
	const socket = await comeOnline(viewer)
	return {
		viewer,
		chaser,
		play: (score) => chaser.game.play(charts[0].id, score),
		told: async () =>
			(await takeFrames(server, socket)).filter(({ type }) => type === 'ranking.passed'),
		missed: async () => (await viewer.call(listPasses)).rows,
	}
}

test('a pass is told once, and kept until it is seen', async () => {
	const { viewer, chaser, play, told, missed } = await closeFriends()
	await play(950_000)
	expect(await told()).toEqual([])
	await play(960_000)
	await play(970_000)
	const pass = { type: 'all', padOnly: false, player: { id: chaser.id } }
	expect(await told()).toMatchObject([{ pass }])
	expect(await missed()).toMatchObject([pass])
	await viewer.call(markPassesSeen, { body: { playerIds: [chaser.id] } })
	expect(await missed()).toEqual([])
})

test.each([
	['viewer', { alerts: { friendPassed: false } }, { alerts: { friendPassed: true } }],
	['chaser', { onlineVisibility: 'nobody' }, { onlineVisibility: 'friends' }],
	['chaser', { profileVisibility: 'nobody' }, { profileVisibility: 'friends' }],
	['chaser', { appearOffline: true }, { appearOffline: false }],
])('nothing is told, then or later, while the %s has %j', async (who, off, on) => {
	const friends = await closeFriends()
	await changeSettings(friends[who], off)
	await friends.play(1_000_000)
	await changeSettings(friends[who], on)
	expect([await friends.told(), await friends.missed()]).toEqual([[], []])
})

test.each([
	['hiding', ({ chaser }) => changeSettings(chaser, { appearOffline: true })],
	[
		'a block',
		({ viewer, chaser }) => chaser.call(blockPlayer, { body: { playerId: viewer.id } }),
	],
	['taking the lead back', ({ viewer }) => viewer.game.play(charts[0].id, 1_000_000)],
])('a missed pass ends with %s', async (_, change) => {
	const friends = await closeFriends()
	await friends.play(960_000)
	expect(await friends.missed()).toHaveLength(1)
	await change(friends)
	expect(await friends.missed()).toEqual([])
})

test('a notice that cannot be stored does not fail the play, and is tried again', async () => {
	const { chaser, play, missed } = await closeFriends()
	const { db } = server.platform
	await db.execute('alter table alerts add constraint broken check (false) not valid')
	await play(1_000_000)
	await server.passTime(0)
	expect(await missed()).toEqual([])
	await db.execute('alter table alerts drop constraint broken')
	await server.passTime(0)
	expect(await missed()).toMatchObject([{ player: { id: chaser.id } }])
})
