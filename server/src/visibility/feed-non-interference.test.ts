import { deleteMe } from '@rhythm/core/contract/accounts'
import { FEED_SCOPES, listActivity } from '@rhythm/core/contract/activity'
import { blockPlayer } from '@rhythm/core/contract/friends'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { SECOND } from '#platform/clock'
import { openFeed } from '#test/feed'
import { befriend, changeSettings } from '#test/friends'
import { useServer } from '#test/use-server'

/*
 * A story is lived twice. The second time, the player also plays whenever they are hidden from the
 * viewer. Pages, cursors and frames must come out the same, also once the player shows again.
 */

const server = await useServer()
const { db, jobs } = server.platform
server.clock.freeze()
await jobs.stop()
const [chart] = await server.charts(10)

const SHOWN = { profileVisibility: 'everyone', onlineVisibility: 'everyone', appearOffline: false }
const setting = fc.constantFrom(
	{},
	{ appearOffline: true },
	{ onlineVisibility: 'friends' },
	{ onlineVisibility: 'nobody' },
	{ profileVisibility: 'friends' },
	{ profileVisibility: 'nobody' },
)
const story = fc.record({
	relation: fc.constantFrom('friend', 'stranger', 'blocked'),
	steps: fc.array(setting, { minLength: 3, maxLength: 5 }),
	leaves: fc.boolean(),
})

/** The rule, stated apart from the code under test. */
function isHidden(relation, changes) {
	const [value] = Object.values(changes)
	return (
		relation === 'blocked' ||
		(value === 'friends' ? relation !== 'friend' : value !== undefined)
	)
}

async function live({ relation, steps, leaves }, playsWhileHidden) {
	await db.execute('update plays set hidden = true')
	const [viewer, player, other] = await Promise.all([1, 2, 3].map(() => server.player()))
	await befriend(viewer, other, ...(relation === 'friend' ? [player] : []))
	if (relation === 'blocked') await player.call(blockPlayer, { body: { playerId: viewer.id } })
	const [game, othersGame] = [await server.game(player), await server.game(other)]
	const feeds = await Promise.all(FEED_SCOPES.map((scope) => openFeed(server, viewer, scope)))
	const start = server.clock.now().getTime()
	const received = []

	async function look() {
		for (const feed of feeds) received.push(await feed.frames())
		for (const scope of FEED_SCOPES) {
			for (let cursor; cursor !== null;) {
				const query = { scope, cursor, limit: 2 }
				const { rows, next } = await viewer.call(listActivity, { query })
				received.push({ rows, next: next && Buffer.from(next, 'base64url').toString() })
				cursor = next
			}
		}
	}
	for (const changes of steps) {
		await changeSettings(player, { ...SHOWN, ...changes })
		if (playsWhileHidden || !isHidden(relation, changes)) await game.play(chart.id, 1)
		server.clock.advance(SECOND)
		await othersGame.play(chart.id, 2)
		server.clock.advance(SECOND)
		await look()
	}
	await (leaves ? player.call(deleteMe) : changeSettings(player, SHOWN))
	await look()
	for (const { socket } of feeds) socket.socket.terminate()

	const names = new Map()
	return JSON.stringify(received)
		.replace(/\d{4}-[\d-]{5}T[\d:.]+Z/g, (time) => `${Date.parse(time) - start}`)
		.replace(/[\da-f]{8}-[\da-f-]{27}|Player \w{8}/g, (name) => {
			if (!names.has(name)) names.set(name, `#${names.size}`)
			return names.get(name)
		})
}

test("a viewer's feed does not depend on the plays that are hidden from them", async () => {
	let hiddenPlays = 0
	const property = fc.asyncProperty(story, async (told) => {
		hiddenPlays += told.steps.filter((changes) => isHidden(told.relation, changes)).length
		expect(await live(told, true)).toEqual(await live(told, false))
	})
	await fc.assert(property, { seed: 5, numRuns: 6, endOnFailure: true })
	expect(hiddenPlays).toBeGreaterThan(10)
}, 180_000)
