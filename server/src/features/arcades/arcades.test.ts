import { randomUUID } from 'node:crypto'
import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/arcades'
import {
	createSignInCode,
	listGameSessions,
	sendHeartbeat,
} from '@rhythm/core/contract/game-sign-in'
import { expect, test } from 'vitest'
import { hidePlay } from '#flows/hide-scores'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { after, DAY, MINUTE } from '#platform/clock'
import { befriend } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
const { operator } = server
const { transact } = server.platform
const viewer = await server.player()
const charts = await server.charts(5, 12, 12, 30)
const chartId = charts[0].id

async function visitor(arcadeId) {
	const player = await server.player()
	return { player, game: await server.game(player, await server.device({ arcadeId })) }
}

async function boardOf(id, reader = viewer) {
	const { rows } = await reader.call(api.getArcadeBoard, { params: { id, chartId } })
	return rows.map(({ player, score }) => [player?.displayName, score])
}

async function allPages(route, { params = {}, query = {} }) {
	const rows = []
	let cursor
	do {
		const page = await viewer.call(route, { params, query: { ...query, limit: 1, cursor } })
		rows.push(...page.rows)
		cursor = page.next
	} while (cursor)
	return rows
}

test('arcades are found by any words of the name, by country and by region', async () => {
	for (const [name, region] of [
		['Salón Norte', 'MX-NLE'],
		['salon sur', 'MX-CMX'],
		['100% Salon', 'FR-IDF'],
	]) {
		const body = { name, region, country: region.slice(0, 2), lat: 0, lng: 0 }
		await operator.call(api.createArcade, { body })
	}
	const find = async (query) =>
		(await allPages(api.listArcades, { query })).map(({ name }) => name)
	expect(await find({ search: ' SALON ' })).toEqual(['100% Salon', 'Salón Norte', 'salon sur'])
	expect(await find({ search: 'norte  sal' })).toEqual(['Salón Norte'])
	expect(await find({ search: '%' })).toEqual(['100% Salon'])
	expect(await find({ country: 'mx' })).toEqual(['Salón Norte', 'salon sur'])
	expect(await find({ country: 'MX', region: 'mx-cmx' })).toEqual(['salon sur'])
})

test('a machine is online for two minutes after a heartbeat', async () => {
	const id = await server.arcade()
	const machine = await server.device({ arcadeId: id })
	const isOnline = async () =>
		(await viewer.call(api.getArcade, { params: { id } })).machines[0].online
	expect(await isOnline()).toBe(false)
	await machine.call(sendHeartbeat)
	expect(await isOnline()).toBe(true)
	server.clock.advance(2 * MINUTE)
	expect(await isOnline()).toBe(false)
})

test('revoking a machine ends its token and the sign-in on it, and keeps its scores', async () => {
	const id = await server.arcade()
	const machine = await server.device({ arcadeId: id })
	const game = await server.game(viewer, machine)
	await game.play(chartId, 10)
	await operator.call(api.revokeMachine, { params: { id: machine.id } })
	expect((await machine.send(createSignInCode)).status).toBe(401)
	expect((await game.send(sendHeartbeat)).status).toBe(401)
	expect((await viewer.call(listGameSessions)).rows).toEqual([])
	expect((await viewer.call(api.getArcade, { params: { id } })).machines).toEqual([])
	expect(await boardOf(id)).toEqual([[viewer.displayName, 10]])
})

test('events show soonest first, until they start or are removed', async () => {
	const params = { id: await server.arcade() }
	const add = (title, days) =>
		operator.send(api.createArcadeEvent, {
			params,
			body: { title, startsAt: after(server.clock.now(), days * DAY) },
		})
	const titles = async () =>
		(await viewer.call(api.getArcade, { params })).events.map(({ title }) => title)
	const { body: later } = await add('Later', 3)
	await add('Sooner', 1)
	expect((await add('Past', -1)).body.field).toBe('startsAt')
	expect(await titles()).toEqual(['Sooner', 'Later'])
	server.clock.advance(2 * DAY)
	expect(await titles()).toEqual(['Later'])
	await operator.call(api.removeArcadeEvent, { params: later })
	expect(await titles()).toEqual([])
})

test("boards hold each player's best made at that arcade, hardest chart first", async () => {
	const id = await server.arcade()
	const [first, second] = [await visitor(id), await visitor(id)]
	for (const chart of charts) await first.game.play(chart.id, 800_000)
	await second.game.play(chartId, 900_000)
	await second.game.play(chartId, 100_000)
	await (await server.game(first.player)).play(chartId, 1_000_000)
	await (await visitor(await server.arcade())).game.play(chartId, 1_000_000)
	expect(await boardOf(id)).toEqual([
		[second.player.displayName, 900_000],
		[first.player.displayName, 800_000],
	])
	const records = await allPages(api.listArcadeBoards, { params: { id } })
	expect(records.map(({ chart, score }) => [chart.difficulty, score])).toEqual([
		[30, 800_000],
		[12, 800_000],
		[12, 800_000],
		[5, 900_000],
	])
})

test('a board names only players whose profile the viewer may see', async () => {
	const id = await server.arcade()
	const { player, game } = await visitor(id)
	await game.play(chartId, 7)
	await player.call(updateMe, { body: { profileVisibility: 'friends' } })
	expect(await boardOf(id)).toEqual([[undefined, 7]])
	expect((await allPages(api.listArcadeBoards, { params: { id } }))[0]).not.toHaveProperty(
		'player',
	)
	expect(await boardOf(id, player)).toEqual([[player.displayName, 7]])
	await befriend(player, viewer)
	expect(await boardOf(id)).toEqual([[player.displayName, 7]])
})

test('a board follows a hidden play, a suspension and a deletion', async () => {
	const id = await server.arcade()
	const [banned, leaver] = [await visitor(id), await visitor(id)]
	await leaver.game.play(chartId, 5)
	await banned.game.play(chartId, 6)
	const cheat = await banned.game.play(chartId, 1_000_000)
	await leaver.player.call(deleteMe)
	await transact((tx) => suspendPlayer(tx, banned.player.id))
	await transact((tx) => hidePlay(tx, cheat))
	expect(await boardOf(id)).toEqual([['Deleted player', 5]])
	await transact((tx) => liftSuspension(tx, banned.player.id))
	expect(await boardOf(id)).toEqual([
		[banned.player.displayName, 6],
		['Deleted player', 5],
	])
})

test.each([api.getArcade, api.listArcadeBoards, api.getArcadeBoard])(
	'$path of an unknown arcade is 404',
	async (route) => {
		expect((await viewer.send(route, { params: { id: randomUUID(), chartId } })).status).toBe(
			404,
		)
	},
)
