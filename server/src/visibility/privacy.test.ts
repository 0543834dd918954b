import { deleteMe, getMe, logIn } from '@rhythm/core/contract/accounts'
import { VISIBILITIES } from '@rhythm/core/contract/fields'
import { blockPlayer, listFriends, removeFriend } from '@rhythm/core/contract/friends'
import { getPlayer } from '@rhythm/core/contract/players'
import { describe, expect, test } from 'vitest'
import { suspendPlayer } from '#flows/suspend-player'
import { MINUTE } from '#platform/clock'
import { Client } from '#test/client'
import {
	befriend,
	changeSettings,
	comeOnline,
	onlooker,
	ping,
	rowOf,
	takeFrames,
} from '#test/friends'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const server = await useServer()
server.clock.freeze()
const now = () => server.clock.now().toISOString()
const profileOf = (viewer, { id }) => viewer.call(getPlayer, { params: { id } })

test('each pair of settings gives friends and strangers exactly their share', async () => {
	const { viewer, friend: player } = await onlooker(server)
	const stranger = await server.player()
	await server.game(player)
	const card = { id: player.id, displayName: player.displayName, avatarUrl: null }
	const profile = { ...card, country: 'US', region: 'US-CA', level: 1, online: false }
	const whole = { ...profile, online: true, lastSeenAt: now(), playing: { gameType: 'pad' } }
	const flag = { ...profile, online: true }
	// For each profile setting: [friend, stranger] with online status for everyone, friends, nobody.
	const expected = {
		everyone: [
			[whole, flag],
			[whole, profile],
			[profile, profile],
		],
		friends: [
			[whole, card],
			[whole, card],
			[profile, card],
		],
		nobody: [
			[card, card],
			[card, card],
			[card, card],
		],
	}
	for (const profileVisibility of VISIBILITIES) {
		const seen = []
		for (const onlineVisibility of VISIBILITIES) {
			await changeSettings(player, { profileVisibility, onlineVisibility })
			const shown = await profileOf(viewer, player)
			seen.push([shown, await profileOf(stranger, player)])
			expect((await rowOf(viewer, player)).online).toBe(shown.online ?? false)
		}
		expect(seen).toEqual(expected[profileVisibility])
	}
	expect(await profileOf(player, player)).toEqual(whole)
})

test('a hidden friend looks like one who was never online, and does not move in the list', async () => {
	const { viewer, friend, statuses } = await onlooker(server)
	await befriend(viewer, await server.player({ displayName: 'Aaa first by name' }))
	const untouched = await viewer.call(listFriends)
	const phone = await comeOnline(friend)
	await statuses()

	await changeSettings(friend, { appearOffline: true })
	expect(await statuses()).toEqual([{ online: false }])
	await server.passTime(5 * MINUTE)
	await ping(phone)
	await changeSettings(friend, { onlineVisibility: 'friends', shareArcade: true })
	expect(await statuses()).toEqual([])
	expect(await viewer.call(listFriends)).toEqual(untouched)

	await changeSettings(friend, { appearOffline: false })
	expect(await statuses()).toEqual([{ online: true, inApp: true, lastSeenAt: now() }])
})

test('"Appear offline" holds when a second device signs in and connects', async () => {
	const { friend, frames } = await onlooker(server)
	await changeSettings(friend, { appearOffline: true })
	const { token } = await server.guest.call(logIn, {
		body: { email: friend.email, password: PASSWORD },
	})
	const tablet = new Client(server.url, token)
	await comeOnline(tablet)
	expect(await tablet.call(getMe)).toMatchObject({ appearOffline: true })
	expect(await frames()).toEqual([])
})

describe('a friend leaves the list, and their status stops,', () => {
	const ways = {
		'on blocking them': (viewer, { id }) =>
			viewer.call(blockPlayer, { body: { playerId: id } }),
		'on being blocked': ({ id }, friend) =>
			friend.call(blockPlayer, { body: { playerId: id } }),
		'on removal': ({ id }, friend) => friend.call(removeFriend, { params: { playerId: id } }),
		'on suspension': (_, { id }) => server.platform.transact((tx) => suspendPlayer(tx, id)),
		'on deletion': (_, friend) => friend.call(deleteMe),
	}
	test.each(Object.entries(ways))('%s', async (_, part) => {
		const { viewer, friend, frames } = await onlooker(server)
		await server.game(friend)
		await frames()
		await part(viewer, friend)
		expect(await frames()).toContainEqual({
			type: 'friendship.update',
			playerId: friend.id,
			change: { state: 'none' },
		})
		await server.passTime(3 * MINUTE)
		expect(await frames()).toEqual([])
		expect(await rowOf(viewer, friend)).toBeUndefined()
	})
})

describe("a stranger's open profile", () => {
	async function watcher() {
		const [viewer, player] = await Promise.all([server.player(), server.player()])
		const socket = await comeOnline(viewer)
		const flag = (online) => ({ type: 'presence.update', playerId: player.id, online })
		socket.send({ type: 'profile.watch', playerId: player.id })
		expect(await takeFrames(server, socket)).toEqual([flag(false)])
		return { viewer, player, socket, flag, frames: () => takeFrames(server, socket) }
	}

	test('gets the online flag alone, until it is closed', async () => {
		const { player, socket, flag, frames } = await watcher()
		await comeOnline(player)
		expect(await frames()).toEqual([flag(true)])
		await server.game(player)
		expect(await frames()).toEqual([])
		socket.send({ type: 'profile.watch', playerId: null })
		await ping(socket)
		await server.passTime(2 * MINUTE)
		expect(await frames()).toEqual([])
	})

	test('hears when it is hidden', async () => {
		const { player, flag, frames } = await watcher()
		await comeOnline(player)
		await frames()
		await changeSettings(player, { profileVisibility: 'nobody' })
		expect(await frames()).toEqual([
			{ type: 'profile.changed', playerId: player.id },
			flag(false),
		])
	})

	test('takes a block for going offline', async () => {
		const { viewer, player, flag, frames } = await watcher()
		const phone = await comeOnline(player)
		await frames()
		await player.call(blockPlayer, { body: { playerId: viewer.id } })
		expect(await frames()).toEqual([flag(false)])
		await server.passTime(3 * MINUTE)
		await ping(phone)
		expect(await frames()).toEqual([])
		expect(await profileOf(viewer, player)).toMatchObject({ level: 1, online: false })
	})
})
