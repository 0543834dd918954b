import { randomUUID } from 'node:crypto'
import * as api from '@rhythm/core/contract/arcades'
import {
	createSignInCode,
	listGameSessions,
	sendHeartbeat,
} from '@rhythm/core/contract/game-sign-in'
import { expect, test } from 'vitest'
import { after, DAY, MINUTE } from '#platform/clock'
import { useServer } from '#test/use-server'

const server = await useServer()
const { operator } = server
const viewer = await server.player()
const charts = await server.charts(5)
const chartId = charts[0].id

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
	const { me } = await viewer.call(api.getArcadeBoard, { params: { id, chartId } })
	expect(me.score).toBe(10)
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

test.each([api.getArcade, api.listArcadeBoards, api.getArcadeBoard])(
	'$path of an unknown arcade is 404',
	async (route) => {
		expect((await viewer.send(route, { params: { id: randomUUID(), chartId } })).status).toBe(
			404,
		)
	},
)
