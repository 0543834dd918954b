import { deleteMe } from '@rhythm/core/contract/accounts'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { expect, test } from 'vitest'
import { suspendPlayer } from '#flows/suspend-player'
import { openFeed } from '#test/feed'
import { befriend, changeSettings, takeFrames } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
const [chart] = await server.charts(10)

/** A friend and a stranger have the feed open. `told` names those who hear that plays are gone. */
async function openFeeds(settings = {}) {
	const [player, friend, stranger] = await Promise.all([1, 2, 3].map(() => server.player()))
	await befriend(player, friend)
	await changeSettings(player, settings)
	await (await server.game(player)).play(chart.id, 900_000)
	await server.passTime(0)
	const feeds = {
		friend: await openFeed(server, friend, 'friends'),
		stranger: await openFeed(server, stranger, 'everyone'),
	}
	async function told() {
		await server.platform.bus.settled()
		await server.passTime(0)
		const names = []
		for (const [name, { socket }] of Object.entries(feeds)) {
			const frames = await takeFrames(server, socket)
			if (
				frames.some(
					({ type, playerId }) => type === 'feed.withdrawn' && playerId === player.id,
				)
			)
				names.push(name)
		}
		return names
	}
	return { player, stranger, told }
}

const block = (blocker, { id }) => blocker.call(blockPlayer, { body: { playerId: id } })
const BOTH = ['friend', 'stranger']

test.each([
	['appears offline', (player) => changeSettings(player, { appearOffline: true }), BOTH],
	[
		'keeps to friends',
		(player) => changeSettings(player, { onlineVisibility: 'friends' }),
		['stranger'],
	],
	['blocks the stranger', block, ['stranger']],
	['is blocked by the stranger', (player, stranger) => block(stranger, player), ['stranger']],
	['is suspended', ({ id }) => server.platform.transact((tx) => suspendPlayer(tx, id)), BOTH],
	['deletes the account', (player) => player.call(deleteMe), BOTH],
	['changes another setting', (player) => changeSettings(player, { shareArcade: true }), []],
])('open feeds lose the plays of a player who %s', async (_, change, expected) => {
	const { player, stranger, told } = await openFeeds()
	await change(player, stranger)
	expect(await told()).toEqual(expected)
})

test('a viewer who saw no plays hears nothing of hiding or of a block', async () => {
	const { player, stranger, told } = await openFeeds({ onlineVisibility: 'friends' })
	await block(player, stranger)
	expect(await told()).toEqual([])
	await changeSettings(player, { appearOffline: true })
	expect(await told()).toEqual(['friend'])
})
