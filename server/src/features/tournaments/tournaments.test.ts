import { randomUUID } from 'node:crypto'
import { deleteMe, updateMe } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/tournaments'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { hidePack, hidePlay } from '#flows/hide-scores'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { TestTournament } from '#test/tournaments'
import { useServer } from '#test/use-server'

const server = await useServer()
const { operator } = server
const { db, transact } = server.platform
// Every play and every change of status shares one millisecond.
server.clock.freeze()
const [one, two, other] = (await server.charts(8, 9, 10)).map(({ id }) => id)

async function entrant() {
	const player = await server.player()
	const game = await server.game(player)
	return Object.assign(player, { play: (chartId, score) => game.play(chartId, score) })
}
const entrants = (count) => Promise.all(Array.from({ length: count }, entrant))
const standings = async (cup) =>
	(await cup.read()).entries.map(({ player, qualifierScore, seed }) => [
		player.id,
		qualifierScore,
		seed,
	])
const placings = async (cup) => (await cup.read()).entries.map(({ placing }) => placing)

/** The players are in seed order. */
async function bracketOf(count) {
	const players = await entrants(count)
	const cup = await TestTournament.inQualifiers(server, [one], players)
	const playIds = []
	for (const [index, player] of players.entries())
		playIds.push(await player.play(one, 900_000 - index))
	await cup.advance()
	return { cup, players, playIds }
}

test('registering and withdrawing work only during registration', async () => {
	const player = await server.player()
	const cup = await TestTournament.announce(server, [one])
	const statusOf = async (route) => (await player.send(route, cup)).status
	expect(await statusOf(api.enterTournament)).toBe(409)
	await cup.advance()
	expect([await statusOf(api.enterTournament), await statusOf(api.enterTournament)]).toEqual([
		201, 201,
	])
	expect((await player.call(api.listTournaments)).rows[0]).toMatchObject({
		entered: true,
		entrantCount: 1,
	})
	expect(await statusOf(api.withdrawFromTournament)).toBe(204)
	expect(await cup.read()).toMatchObject({ entries: [], entrantCount: 0 })
	await cup.advance()
	expect([
		await statusOf(api.enterTournament),
		await statusOf(api.withdrawFromTournament),
	]).toEqual([409, 409])
})

test('of those who race for the last place, one gets it, and 1,024 make a bracket', async () => {
	const cup = await TestTournament.announce(server, [one])
	await cup.advance()
	await db.rows(sql`
		insert into entries (tournament_id, qualifier_score, reached)
		select ${cup.params.id}, n, 0 from generate_series(1, 1023) as n`)
	const racers = await entrants(3)
	const outcomes = await Promise.all(racers.map((racer) => racer.send(api.enterTournament, cup)))
	expect(outcomes.map(({ status }) => status).sort()).toEqual([201, 409, 409])
	await cup.advance()
	for (const racer of racers) await racer.play(one, 5000)
	await cup.advance()
	expect(
		(await cup.read()).matches.filter(({ round, seedB }) => round === 1 && seedB),
	).toHaveLength(512)
})

test('standings sum the bests made during qualifiers; the first to a sum seeds higher', async () => {
	const [late, early, idle] = await entrants(3)
	await late.play(one, 1_000_000)
	await idle.play(one, 1_000_000)
	const cup = await TestTournament.inQualifiers(server, [one, two], [late, early, idle])
	await late.play(one, 400_000)
	await early.play(one, 900_000)
	await late.play(two, 500_000)
	await late.play(two, 100_000)
	await early.play(one, 900_000)
	await early.play(two, 0)
	await idle.play(other, 999_999)
	await cup.advance()
	await late.play(two, 1_000_000)
	expect(await standings(cup)).toEqual([
		[early.id, 900_000, 1],
		[late.id, 900_000, 2],
		[idle.id, null, null],
	])
})

test('a bracket with a bye runs to a champion, and finishes only then', async () => {
	const {
		cup,
		players: [a, b, c],
	} = await bracketOf(3)
	const { matches } = await cup.read()
	expect(
		matches.map(({ round, playerA, playerB, winner }) => [round, playerA, playerB, winner]),
	).toEqual([
		[1, a.id, null, a.id],
		[1, b.id, c.id, null],
		[2, a.id, null, null],
	])
	const refusal = async (match, { id }) =>
		(await operator.send(api.setMatchWinner, { params: match, body: { playerId: id } })).body
			.code
	expect(await refusal(matches[2], a)).toBe('match_not_ready')
	expect(await refusal(matches[1], a)).toBe('not_in_match')
	expect((await operator.send(api.advanceTournament, cup)).body.code).toBe('matches_undecided')
	await cup.win(c, 1)
	await cup.win(c, 2)
	await cup.advance()
	expect(await placings(cup)).toEqual([2, 3, 1])
	expect((await operator.send(api.advanceTournament, cup)).body.code).toBe('tournament_finished')
})

test('a wrong winner can be corrected, even after the finish', async () => {
	const {
		cup,
		players: [a, b, , d],
	} = await bracketOf(4)
	for (const [player, round] of [
		[a, 1],
		[b, 1],
		[a, 2],
	] as const)
		await cup.win(player, round)
	await cup.advance()
	expect(await cup.win(a, 1)).toMatchObject({ clearedResults: 0 })
	expect(await cup.win(d, 1)).toMatchObject({ clearedResults: 1 })
	const { status, matches } = await cup.read()
	expect(status).toBe('bracket')
	expect(matches[2]).toMatchObject({ playerA: d.id, playerB: b.id, winner: null })
})

test.each([0, 1])('with %i seeded, a tournament finishes without matches', async (count) => {
	const { cup } = await bracketOf(count)
	await cup.advance()
	expect(await cup.read()).toMatchObject({ status: 'finished', matches: [] })
	expect(await placings(cup)).toEqual(Array(count).fill(1))
})

test('a deleted entrant keeps their results without their id, and forfeits the rest', async () => {
	const {
		cup,
		players: [a, b],
	} = await bracketOf(4)
	await cup.win(a, 1)
	await a.call(deleteMe)
	await cup.win(b, 1)
	await cup.advance()
	const detail = await cup.read()
	expect(JSON.stringify(detail)).not.toContain(a.id)
	expect(detail.entries[0]).toMatchObject({
		player: { id: null, displayName: 'Deleted player' },
		qualifierScore: 900_000,
		placing: 2,
	})
	expect(detail.matches[2]).toMatchObject({ winner: b.id, walkover: true })
})

test('before seeding, deleted and suspended entrants leave the standings', async () => {
	const players = await entrants(4)
	const [gone, banned, pardoned, last] = players
	const cup = await TestTournament.inQualifiers(server, [one], players)
	for (const player of players) await player.play(one, 5)
	await gone.call(deleteMe)
	for (const { id } of [banned, pardoned]) await transact((tx) => suspendPlayer(tx, id))
	expect(await cup.read()).toMatchObject({
		entrantCount: 1,
		entries: [{ player: { id: last.id } }],
	})
	await transact((tx) => liftSuspension(tx, pardoned.id))
	await cup.advance()
	expect(await standings(cup)).toEqual([
		[pardoned.id, 5, 1],
		[last.id, 5, 2],
	])
})

test('a suspension forfeits a match, which can be given back once it is lifted', async () => {
	const {
		cup,
		players: [a, b],
	} = await bracketOf(2)
	await transact((tx) => suspendPlayer(tx, a.id))
	expect((await cup.read()).matches[0]).toMatchObject({ winner: b.id, walkover: true })
	await expect(cup.win(a, 1)).rejects.toThrow('entrant_suspended')
	await transact((tx) => liftSuspension(tx, a.id))
	await cup.win(a, 1)
	expect((await cup.read()).matches[0]).toMatchObject({ winner: a.id, walkover: false })
})

test('a hidden play or pack leaves the score that the other plays give', async () => {
	const [player] = await entrants(1)
	const [doomed] = await server.charts(5)
	const cup = await TestTournament.inQualifiers(server, [one, doomed.id], [player])
	await player.play(one, 700_000)
	await player.play(doomed.id, 50)
	const cheat = await player.play(one, 1_000_000)
	await transact((tx) => hidePlay(tx, cheat))
	expect(await standings(cup)).toEqual([[player.id, 700_050, null]])
	await transact((tx) => hidePack(tx, doomed.packId))
	await server.passTime(0)
	expect(await cup.read()).toMatchObject({
		charts: [{ id: one }],
		entries: [{ qualifierScore: 700_000 }],
	})
})

test('a play hidden after seeding loses its score, and the draw stands', async () => {
	const {
		cup,
		players: [a, b],
		playIds,
	} = await bracketOf(2)
	await transact((tx) => hidePlay(tx, playIds[0]))
	expect(await standings(cup)).toEqual([
		[a.id, null, 1],
		[b.id, 899_999, 2],
	])
})

test('a new name shows at once', async () => {
	const { cup, players } = await bracketOf(1)
	await cup.read()
	await players[0].call(updateMe, { body: { displayName: 'Renamed' } })
	expect((await cup.read()).entries[0].player.displayName).toBe('Renamed')
})

test('an edit names an unknown chart, and cannot change charts once qualifiers open', async () => {
	const cup = await TestTournament.announce(server, [one])
	const edit = async (body) =>
		(await operator.send(api.editTournament, { params: cup.params, body })).body
	const unknown = randomUUID()
	expect((await edit({ chartIds: [unknown] })).message).toContain(unknown)
	await edit({ chartIds: [two, one, two] })
	expect(await edit({})).toMatchObject({ name: 'Test Open' })
	await cup.advance()
	await cup.advance()
	expect((await edit({ chartIds: [one] })).code).toBe('charts_fixed')
	await edit({ name: 'Spring Open' })
	expect(await cup.read()).toMatchObject({
		name: 'Spring Open',
		charts: [{ id: two }, { id: one }],
	})
})

test('the list pages through every tournament once, finished ones last', async () => {
	const { rows: all } = await operator.call(api.listTournaments)
	const paged = []
	let cursor
	do {
		const page = await operator.call(api.listTournaments, { query: { limit: 2, cursor } })
		paged.push(...page.rows)
		cursor = page.next
	} while (cursor)
	expect(paged).toEqual(all)
	expect(all.at(-1).status).toBe('finished')
	expect((await operator.send(api.getTournament, { params: { id: randomUUID() } })).status).toBe(
		404,
	)
})
