import { VISIBILITIES } from '@rhythm/core/contract/fields'
import * as friends from '@rhythm/core/contract/friends'
import { sendHeartbeat, signOutOfGame } from '@rhythm/core/contract/game-sign-in'
import { comparePlayer, getPlayer, searchPlayers } from '@rhythm/core/contract/players'
import { getNowPlaying, listOwnPlays, listPlaySessions } from '@rhythm/core/contract/results'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { changeSettings, comeOnline, ping, takeFrames } from '#test/friends'
import { useServer } from '#test/use-server'

/*
 * Two copies of a small world live through the same steps on one frozen clock. In one, the player
 * also connects, pings and plays whenever they are hidden from the viewer. Both viewers must
 * receive the same, ids and names aside, also after the player shows again.
 */

const server = await useServer()
server.clock.freeze()
const [chart] = await server.charts(10)
const arcadeId = await server.arcade()

const visibility = fc.constantFrom(...VISIBILITIES)
const settings = fc.record({
	profileVisibility: visibility,
	onlineVisibility: visibility,
	appearOffline: fc.boolean(),
	shareArcade: fc.boolean(),
})
const SHOWN = {
	profileVisibility: 'everyone',
	onlineVisibility: 'everyone',
	appearOffline: false,
	shareArcade: true,
}
const DEEDS = ['connect', 'ping', 'disconnect', 'sign in', 'song', 'heartbeat', 'sign out']
const RELATION_CHANGES = [
	'befriend',
	'favourite',
	'remove',
	'block',
	'be blocked',
	'unblock',
	'watch',
]
const step = fc.record({
	deeds: fc.array(fc.constantFrom(...DEEDS), { minLength: 1, maxLength: 3 }),
	then: fc.oneof(
		fc.record({ settings }),
		fc.record({ settings: fc.constant(SHOWN) }),
		fc.record({ relationChange: fc.constantFrom(...RELATION_CHANGES) }),
		fc.record({ minutes: fc.constantFrom(1, 3, 31) }),
	),
})
const story = fc.record({
	settings,
	openingChanges: fc.oneof(
		{ weight: 2, arbitrary: fc.constant(['befriend', 'favourite', 'watch']) },
		{
			weight: 1,
			arbitrary: fc.subarray(['befriend', 'watch', 'be blocked'], { minLength: 1 }),
		},
	),
	steps: fc.array(step, { minLength: 5, maxLength: 7 }),
})

/** The rule, stated apart from the code under test. */
function isHidden({ settings: now, friend, blocks }) {
	const allows = (setting) => setting === 'everyone' || (setting === 'friends' && friend)
	return (
		blocks.size > 0 ||
		now.appearOffline ||
		!allows(now.profileVisibility) ||
		!allows(now.onlineVisibility)
	)
}

function withChange(state, relationChange) {
	const blocks = new Set(state.blocks)
	if (relationChange === 'block' || relationChange === 'be blocked') blocks.add(relationChange)
	if (relationChange === 'unblock') blocks.clear()
	const friend =
		blocks.size === 0 &&
		relationChange !== 'remove' &&
		(state.friend || relationChange === 'befriend')
	return { ...state, blocks, friend }
}

async function createCopy() {
	const [viewer, player] = await Promise.all([server.player(), server.player()])
	const socket = await comeOnline(viewer)
	const device = await server.device({ arcadeId })
	const about = ({ id }) => ({
		params: { playerId: id, id },
		body: { playerId: id, favourite: true },
	})
	let phone, game
	const actions = {
		connect: async () => (phone = await comeOnline(player)),
		ping: () => phone && ping(phone),
		disconnect: () => (phone = phone?.socket.terminate()),
		'sign in': async () => (game = await server.game(player, device)),
		song: () => game?.send(sendHeartbeat, { body: { chartId: chart.id } }),
		heartbeat: () => game?.send(sendHeartbeat),
		'sign out': () => game?.send(signOutOfGame),
		async leave() {
			await game?.send(signOutOfGame)
			phone?.socket.terminate()
			phone = game = undefined
		},
		async befriend() {
			await viewer.send(friends.requestFriend, about(player))
			await server.platform.bus.settled()
			await player.send(friends.acceptFriend, about(viewer))
		},
		favourite: () => viewer.send(friends.updateFriend, about(player)),
		remove: () => viewer.send(friends.removeFriend, about(player)),
		block: () => viewer.send(friends.blockPlayer, about(player)),
		'be blocked': () => player.send(friends.blockPlayer, about(viewer)),
		async unblock() {
			await viewer.send(friends.unblockPlayer, about(player))
			await player.send(friends.unblockPlayer, about(viewer))
		},
		watch() {
			socket.send({ type: 'profile.watch', playerId: player.id })
			return ping(socket)
		},
	}

	async function received() {
		const { params } = about(player)
		const all = await Promise.all([
			takeFrames(server, socket),
			viewer.send(friends.listFriends),
			viewer.send(getPlayer, { params }),
			viewer.send(comparePlayer, { params }),
			viewer.send(getNowPlaying),
			viewer.send(listOwnPlays),
			viewer.send(listPlaySessions),
			viewer.send(searchPlayers, { query: { search: player.displayName } }),
		])
		const anonymous = Object.entries({ viewer, player }).reduce(
			(json, [role, { id, displayName }]) =>
				json.replaceAll(id, role).replaceAll(displayName, role),
			JSON.stringify(all),
		)
		return JSON.parse(anonymous)
	}
	return { player, socket, actions, received }
}

test("what a viewer receives does not depend on a hidden player's activity", async () => {
	let hiddenDeeds = 0
	let timesShownAgain = 0
	const property = fc.asyncProperty(story, async ({ settings, openingChanges, steps }) => {
		const copies = await Promise.all([createCopy(), createCopy()])
		const [busy, still] = copies
		let state = { settings, friend: false, blocks: new Set() }
		let diverged = false
		let friendsSawIt = false

		/** Whether the player is online right now is no secret once they show again. */
		async function leaveQuietly() {
			for (const { actions } of copies) await actions.leave()
			await server.passTime(3 * MINUTE)
			diverged = false
		}

		async function apply({ settings, relationChange, minutes }) {
			const next = settings ? { ...state, settings } : withChange(state, relationChange)
			if (diverged && !isHidden(next)) {
				// A new friend may see what the player's other friends could. Nobody may see the rest.
				if (friendsSawIt) return
				await leaveQuietly()
				timesShownAgain++
			}
			state = next
			for (const { player, actions } of copies) {
				if (settings) await changeSettings(player, settings)
				if (relationChange) await actions[relationChange]()
				await server.platform.bus.settled()
			}
			if (minutes) await server.passTime(minutes * MINUTE)
		}

		for (const change of [
			{ settings },
			...openingChanges.map((relationChange) => ({ relationChange })),
		])
			await apply(change)
		for (const { deeds, then } of steps) {
			const hidden = isHidden(state)
			diverged ||= hidden
			friendsSawIt ||= hidden && !isHidden({ ...state, friend: true, blocks: new Set() })
			for (const deed of deeds) {
				for (const copy of hidden ? [busy] : copies) await copy.actions[deed]()
				await server.platform.bus.settled()
				if (hidden) hiddenDeeds++
				// Raises alerts now, or their timer could fall between the two copies' next deeds.
				else await server.passTime(0)
			}
			await apply(then)
			expect(await busy.received()).toEqual(await still.received())
		}
		for (const { socket } of copies) socket.socket.terminate()
	})
	await fc.assert(property, { seed: 4, numRuns: 10, endOnFailure: true })
	expect(hiddenDeeds).toBeGreaterThan(50)
	expect(timesShownAgain).toBeGreaterThan(1)
}, 180_000)
