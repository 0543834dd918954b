import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { approveSignInCode } from '@rhythm/core/contract/game-sign-in'
import { expect, test } from 'vitest'
import { zipOf } from '#test/pack-files'
import { publishedPack } from '#test/packs'
import { useServer } from '#test/use-server'

const server = await useServer()

/** As a game calls the server: with none of our contract's code. */
async function send(method, path, token, body?) {
	const response = await fetch(server.url + path, {
		method,
		headers: {
			authorization: `Bearer ${token}`,
			...(body && { 'content-type': 'application/json' }),
		},
		body: body && JSON.stringify(body),
	})
	return { ...(response.status === 204 ? {} : await response.json()), status: response.status }
}

test('a game that knows neither the hash nor the backlog signs in, plays and signs out', async () => {
	await server.charts(10)
	const player = await server.player()
	const setup = { name: 'Living room pad', gameType: 'pad', locationType: 'home' }
	const device = await send('POST', '/devices', server.gameKey.token, setup)
	const { code } = await send('POST', '/signin-codes', device.token)
	const claim = () => send('POST', `/signin-codes/${code}/claim`, device.token)
	expect((await claim()).status).toBe(202)
	await player.call(approveSignInCode, { params: { code } })
	const { token, player: greeted } = await claim()
	expect(greeted.displayName).toBe(player.displayName)

	const chartId = (await send('GET', '/charts', device.token)).rows[0].id
	expect((await send('POST', '/game/heartbeat', token, { chartId })).status).toBe(204)
	const play = { id: randomUUID(), chartId, score: 962_300 }
	expect(await send('POST', '/plays', token, play)).toEqual({
		status: 201,
		id: play.id,
		grade: 'AA',
	})
	expect((await send('POST', '/plays', token, play)).status).toBe(200)

	expect((await send('POST', '/game/sign-out', token)).status).toBe(204)
	expect((await send('POST', '/game/sign-out', token)).status).toBe(401)
	expect((await send('POST', '/game/heartbeat', token, {})).status).toBe(401)
	expect((await send('POST', '/plays', token, { ...play, id: randomUUID() })).status).toBe(401)
})

test("the guide's example file is found by the hash that the guide gives", async () => {
	const guide = readFileSync(new URL('../../../docs/game-makers.md', import.meta.url), 'utf8')
	const [file] = /#BPMS:[^`]+/.exec(guide)
	const [path] = /\/charts\?hash=\w+/.exec(guide)
	const archive = await zipOf({ 'Example/example.sm': file })
	await publishedPack(await server.player(), await server.moderator(), { archive })
	const { rows } = await send('GET', path, (await server.device()).token)
	expect(rows).toMatchObject([{ style: 'dance-single', name: 'Hard', difficulty: 8 }])
})
