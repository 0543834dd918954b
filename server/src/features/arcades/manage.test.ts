import { getMe } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/arcades'
import { createSignInCode, listGameSessions } from '@rhythm/core/contract/game-sign-in'
import { expect, test } from 'vitest'
import { useServer } from '#test/use-server'

const server = await useServer()
const { operator } = server

test('an arcade can be corrected, and a smaller subdivision stands for its region', async () => {
	const body = { name: 'The Peir', country: 'GB', region: 'gb-lnd', lat: 51, lng: 0 }
	const params = await operator.call(api.createArcade, { body })
	const edit = (body) => operator.send(api.editArcade, { params, body })

	expect((await edit({ name: 'The Pier', address: '1 Quay Road' })).body).toMatchObject({
		name: 'The Pier',
		address: '1 Quay Road',
		region: 'GB-ENG',
	})
	expect((await operator.call(api.listArcades, { query: { search: 'pier' } })).rows).toHaveLength(
		1,
	)
	expect((await edit({ country: 'FR' })).body.field).toBe('region')
	expect((await edit({ country: 'FR', region: 'FR-75' })).body.region).toBe('FR-IDF')
	expect((await edit({ country: 'HK' })).body).toMatchObject({ region: '', name: 'The Pier' })
})

test('removing an arcade revokes its machines and keeps the plays made there', async () => {
	const params = { id: await server.arcade('Closing Down') }
	const machine = await server.device({ arcadeId: params.id })
	const [player, [chart]] = [await server.player(), await server.charts(10)]
	await (await server.game(player, machine)).play(chart.id, 900_000)
	await operator.call(api.createArcadeEvent, {
		params,
		body: { title: 'Farewell', startsAt: '2999-01-01T00:00:00Z' },
	})
	await operator.call(api.removeArcade, { params })

	expect((await player.call(api.listArcades, { query: { search: 'closing' } })).rows).toEqual([])
	for (const route of [api.getArcade, api.listArcadeBoards, api.getArcadeBoard])
		expect(
			(await player.send(route, { params: { ...params, chartId: chart.id } })).status,
		).toBe(404)
	expect((await machine.send(createSignInCode)).status).toBe(401)
	expect((await player.call(listGameSessions)).rows).toEqual([])
	expect((await player.call(getMe)).xp).toBe(900)
})
