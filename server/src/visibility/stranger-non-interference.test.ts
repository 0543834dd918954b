import { randomUUID } from 'node:crypto'
import { VISIBILITIES } from '@rhythm/core/contract/fields'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { sendHeartbeat, signOutOfGame } from '@rhythm/core/contract/game-sign-in'
import { getMe } from '@rhythm/core/contract/accounts'
import { submitPlay } from '@rhythm/core/contract/plays'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { DAY, HOUR, MINUTE, SECOND } from '#platform/clock'
import { removeScratch } from '#test/backups'
import { Client } from '#test/client'
import { changeSettings, comeOnline, ping, takeFrames } from '#test/friends'
import { furnish } from '#test/malformed/furnish'
import { castRole } from '#test/non-interference/role'
import { probe, STRANGERS_ROUTES, wasReached } from '#test/non-interference/probes'
import { copyWorld } from '#test/non-interference/two-worlds'
import { TestTournament } from '#test/tournaments'
import { useServer } from '#test/use-server'

/*
 * A world is copied, and one player lives the same story in both copies but for their secrets:
 * - the arcade where they play, until the boards' cut-off, and for good if their profile is private;
 * - where they live, and whether they play at an arcade at all, if their profile is private;
 * - when they play, and all that they do but play, if their status is hidden from strangers.
 * A stranger then calls every route that they can, and must get the same answers in both. The routes
 * come from the contract, so a new one is covered at once, or fails for want of a sample.
 */

const STORIES = 5
const READS = STRANGERS_ROUTES.filter(({ route }) => route.method === 'GET')
const WRITES = STRANGERS_ROUTES.filter(({ route }) => route.method !== 'GET')
/** The stranger lives in the first. */
const PLACES = [
	{ country: 'US', region: 'US-CA' },
	{ country: 'JP', region: 'JP-13' },
]

const original = await useServer()
original.clock.freeze()
const furnished = await furnish(original)
const chartIds = furnished.samples.charts
const stranger = new Client(original.url, furnished.tokens.session)
const strangerId = (await stranger.call(getMe)).id
const strangersDevice = await original.device()
const tokens = {
	session: stranger.token,
	device: strangersDevice.token,
	play: (await original.game(stranger, strangersDevice)).token,
}

const roles = []
for (let number = 0; number < STORIES + 2; number++)
	roles.push(await castRole(original, stranger, number))
const entrants = roles.map(({ player }) => player)
const cup = await TestTournament.inQualifiers(original, chartIds.slice(0, 2), entrants)

await original.passTime(3 * MINUTE)
const { servers, comparable } = await copyWorld(original)
afterAll(() => servers[1].stop().then(removeScratch))

function samplesAbout({ player, arcadeIds, conversationId, playIds }) {
	const about = (name, ...values) => ({ [name]: [...values, furnished.samples[name][0]] })
	return {
		...furnished.samples,
		...Object.fromEntries(
			['players', 'playerId', 'memberId'].map((name) => [name, [player.id]]),
		),
		...about('conversations', conversationId),
		...about('tournaments', cup.params.id),
		...about('plays', playIds[0]),
		...about('play-sessions', playIds[0]),
		charts: chartIds.slice(0, 1),
		chartId: chartIds.slice(0, 1),
		arcades: arcadeIds,
		search: [player.displayName],
		name: [player.displayName, ...furnished.samples.name],
		displayName: [player.displayName],
		targetId: [player.id, ...playIds.slice(0, 2)],
	}
}

const passTime = (time) => Promise.all(servers.map((server) => server.passTime(time)))

/** The names of the routes whose answers differ, each with the first answer that does. */
function differences(routes, [first, second]) {
	return routes.flatMap(({ name }, index) => {
		const [ours, theirs] = [first[index].map(comparable), second[index].map(comparable)]
		const at = ours.findIndex((outcome, call) => outcome !== theirs[call])
		return at < 0 ? [] : { name, first: ours[at], second: theirs[at] }
	})
}

async function readEverything(role) {
	// Cached pages may lag by a second.
	await passTime(SECOND)
	const samples = samplesAbout(role)
	const read = ({ url }) =>
		Promise.all(READS.map(({ route }) => probe(url, route, tokens, samples)))
	return Promise.all(servers.map(read))
}

let bestScore = 700_000

/** The player and the stranger in one copy. `copy` is 0 or 1, and picks the secrets that differ. */
async function enter(role, copy, atHome) {
	const server = servers[copy]
	const [player, ...cabinets] = [role.player, ...role.cabinets].map(
		({ token }) => new Client(server.url, token),
	)
	const device = atHome ? new Client(server.url, role.home.token) : cabinets[copy]
	const socket = await comeOnline(new Client(server.url, tokens.session))
	socket.send({ type: 'profile.watch', playerId: role.player.id })
	socket.send({ type: 'feed.watch', scope: 'everyone' })
	await takeFrames(server, socket)
	const deeds = {
		connect: async () => (await comeOnline(player)).socket.terminate(),
		async 'read the chat'() {
			const phone = await comeOnline(player)
			phone.send({
				type: 'message.read',
				conversationId: role.conversationId,
				messageId: role.messageId,
			})
			await ping(phone)
			phone.socket.terminate()
		},
		async 'start a song'() {
			const game = await server.game(player, device)
			await game.call(sendHeartbeat, { body: { chartId: chartIds[0] } })
		},
	}
	async function play(plays) {
		const game = await server.game(player, device)
		for (const body of plays) await game.call(submitPlay, { body })
		await game.call(signOutOfGame)
	}
	// A cabinet that is switched on says so whether or not anyone is playing.
	const keepCabinetsOn = () => Promise.all(cabinets.map((cabinet) => cabinet.call(sendHeartbeat)))
	async function frames() {
		const taken = await takeFrames(server, socket)
		// How plays fall into frames, and frames of different types into order, depends on timers.
		const parts = taken.flatMap((frame) => (frame.type === 'feed.plays' ? frame.rows : frame))
		return parts.map((part) => comparable(JSON.stringify(part))).sort()
	}
	return { server, player, socket, deeds, play, keepCabinetsOn, frames }
}

/**
 * Lives a story in both copies, and calls `look` at its end and again hours later. `secrets` overrides what is secret,
 * for the tests which show that a leak would be noticed.
 */
async function live({ settings, blocks, steps }, look, secrets = {}) {
	const role = roles.pop()
	const isPrivate = settings.profileVisibility !== 'everyone'
	const isHidden =
		isPrivate || blocks || settings.appearOffline || settings.onlineVisibility !== 'everyone'
	const { place = isPrivate, activity = isHidden, arcadeForGood = isPrivate } = secrets
	// Each story starts at noon, so that the two copies' plays fall on the same day.
	await passTime(DAY - ((original.clock.now().getTime() + DAY / 2) % DAY))
	const copies = [await enter(role, 0, false), await enter(role, 1, isPrivate)]
	for (const [copy, { player }] of copies.entries()) {
		await changeSettings(player, settings)
		await changeSettings(player, PLACES[place ? copy : 0])
		if (blocks) await player.call(blockPlayer, { body: { playerId: strangerId } })
	}

	async function pass(time) {
		await passTime(time)
		for (const { keepCabinetsOn } of copies) await keepCabinetsOn()
	}
	for (const deed of steps) {
		const plays = chartIds.map((chartId) => ({
			id: randomUUID(),
			chartId,
			score: (bestScore += 1000),
		}))
		role.playIds.push(plays[0].id)
		const [busy, still] = copies
		if (activity) await still.play(plays)
		await pass(10 * MINUTE)
		for (const copy of activity ? [busy] : copies) {
			await copy.play(plays)
			await copy.deeds[deed]()
		}
	}
	await pass(SECOND)
	await look(role, copies)
	await pass(arcadeForGood ? 31 * HOUR : 5 * HOUR)
	await look(role, copies)
	for (const { socket } of copies) socket.socket.terminate()
}

const visibility = fc.constantFrom(...VISIBILITIES)
const story = fc.record({
	settings: fc.record({
		profileVisibility: visibility,
		onlineVisibility: visibility,
		appearOffline: fc.boolean(),
		shareArcade: fc.boolean(),
	}),
	blocks: fc.boolean(),
	steps: fc.shuffledSubarray(['connect', 'read the chat', 'start a song'], {
		minLength: 2,
		maxLength: 2,
	}),
})
const OPEN = {
	profileVisibility: 'everyone',
	onlineVisibility: 'everyone',
	appearOffline: false,
	shareArcade: true,
}
const plainStory = (changes) => ({
	settings: { ...OPEN, ...changes },
	blocks: false,
	steps: ['read the chat', 'start a song'],
})

test("what a stranger reads and is sent does not depend on a player's secrets", async () => {
	const reached = new Set()
	const property = fc.asyncProperty(story, (told) =>
		live(told, async (role, [busy, still]) => {
			const answers = await readEverything(role)
			expect(differences(READS, answers)).toEqual([])
			expect(await busy.frames()).toEqual(await still.frames())
			READS.forEach(
				(read, index) => wasReached(read.route, answers[0][index]) && reached.add(read),
			)
		}),
	)
	const examples = [{}, { appearOffline: true }, { profileVisibility: 'friends' }].map(
		(changes) => [plainStory(changes)],
	)
	await fc.assert(property, { seed: 7, numRuns: STORIES, examples, endOnFailure: true })
	const missed = READS.filter((read) => !reached.has(read)).map(({ name }) => name)
	expect(missed, 'Each needs a sample in furnish.ts').toEqual([])
}, 300_000)

test("the answers to a stranger's writes do not depend on them either", async () => {
	let role
	await live(plainStory({ profileVisibility: 'nobody' }), (cast) => (role = cast))
	const [busy] = servers
	await comeOnline(new Client(busy.url, role.player.token))
	const samples = samplesAbout(role)

	async function writeEverything(server) {
		const answers = []
		for (const [index, { route }] of WRITES.entries()) {
			// A write may end its caller's session or game, so each route gets a stranger of its own.
			const caller = await server.player({
				email: `w${index}@example.com`,
				displayName: `Writer ${index}`,
			})
			const device = await server.device()
			const own = {
				session: caller.token,
				gameKey: server.gameKey.token,
				device: device.token,
			}
			const play = route.access.includes('play')
				? (await server.game(caller, device)).token
				: undefined
			answers.push(await probe(server.url, route, { ...own, play }, samples))
			server.clock.advance(SECOND)
		}
		return answers
	}
	const answers = await Promise.all(servers.map(writeEverything))
	expect(differences(WRITES, answers)).toEqual([])
	const missed = WRITES.filter(({ route }, index) => !wasReached(route, answers[0][index]))
	expect(
		missed.map(({ name }) => name),
		'Each needs a sample in furnish.ts',
	).toEqual([])
}, 300_000)

// This comes last, because the two copies differ afterwards.
test('the comparison notices a place, an arcade and activity that a player does show', async () => {
	const differing = new Set()
	await live(
		plainStory(),
		async (role) =>
			differences(READS, await readEverything(role)).forEach(({ name }) =>
				differing.add(name),
			),
		{ place: true, activity: true, arcadeForGood: true },
	)
	expect([...differing]).toEqual(
		expect.arrayContaining([
			'GET /rankings',
			'GET /rankings/search',
			'GET /charts/:id/leaderboard',
			'GET /arcades/:id/boards/:chartId',
			'GET /activity',
			'GET /conversations/:id',
		]),
	)
}, 300_000)
