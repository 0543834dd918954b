import * as api from '@rhythm/core/contract/tournaments'
import { expect, test } from 'vitest'
import { TestTournament } from '#test/tournaments'
import { useServer } from '#test/use-server'

const server = await useServer()
const { operator } = server
const [one, two] = (await server.charts(8, 9)).map(({ id }) => id)

test('of two advances from one status, one is refused', async () => {
	const cup = await TestTournament.announce(server, [one])
	await cup.advance()
	const input = { params: cup.params, body: { from: 'registration' } }
	const outcomes = await Promise.all(
		[1, 2].map(() => operator.send(api.advanceTournament, input)),
	)
	expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409])
	expect((await cup.read()).status).toBe('qualifiers')
})

test('a pad-only qualifier ignores a keyboard, and an entrant sees what counted', async () => {
	const player = await server.player()
	const cup = await TestTournament.announce(server, [one, two])
	const { params } = cup
	await operator.call(api.editTournament, {
		params,
		body: { padOnly: true, description: 'No bar' },
	})
	await cup.advance()
	await player.call(api.enterTournament, { params })
	const pad = await server.game(player)
	await pad.play(two, 999_000)
	await cup.advance()
	await pad.play(one, 700_000)
	await pad.play(one, 600_000)
	await (await server.game(player, await server.device({ gameType: 'keyboard' }))).play(one, 1e6)

	expect(await cup.read()).toMatchObject({
		description: 'No bar',
		padOnly: true,
		entries: [{ qualifierScore: 700_000 }],
	})
	expect((await player.call(api.listQualifierScores, { params })).rows).toEqual([
		{ chartId: one, score: 700_000 },
	])
	expect((await (await server.player()).call(api.listQualifierScores, { params })).rows).toEqual(
		[],
	)
	const reopened = await operator.send(api.editTournament, { params, body: { padOnly: false } })
	expect(reopened.body.code).toBe('charts_fixed')
})

test('a tournament can be cancelled until it has final results', async () => {
	const players = [await server.player(), await server.player()]
	const [running, finished] = [
		await TestTournament.inQualifiers(server, [one], players),
		await TestTournament.inQualifiers(server, [one], players),
	]
	for (const player of players) await (await server.game(player)).play(one, 5)
	await running.advance()
	await finished.advance()
	await finished.win(players[0], 1)
	await finished.advance()

	await operator.call(api.cancelTournament, running)
	expect((await players[0].send(api.getTournament, running)).status).toBe(404)
	expect((await operator.send(api.cancelTournament, finished)).status).toBe(409)
	expect((await finished.read()).matches).toHaveLength(1)
})
