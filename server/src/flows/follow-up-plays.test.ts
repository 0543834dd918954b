import { getMe } from '@rhythm/core/contract/accounts'
import { listAlerts } from '@rhythm/core/contract/alerts'
import { describe, expect, onTestFinished, test } from 'vitest'
import { MINUTE, SECOND } from '#platform/clock'
import { befriend, changeSettings, comeOnline, takeAlerts } from '#test/friends'
import { playerWithScore } from '#test/rankings'
import { queuedOn, resolve } from '#test/reports'
import { TestServer } from '#test/server'
import { useServer } from '#test/use-server'

const server = await useServer()

describe('a friend who beats a score', async () => {
	const charts = await server.charts(...Array(30).fill(10), 1)
	const isBeaten = ({ kind }) => kind === 'beaten'

	async function rivals(played = charts.slice(0, 5)) {
		const holder = await playerWithScore(server, played, 900_000)
		const rival = await playerWithScore(server, [], 0)
		await befriend(holder, rival)
		const socket = await comeOnline(holder)
		const told = async () => (await takeAlerts(server, socket)).filter(isBeaten)
		const waiting = async () =>
			(await holder.call(listAlerts)).rows.map(({ alert }) => alert).filter(isBeaten)
		return { holder, rival, told, waiting }
	}

	test('is told of once, until the score is taken back', async () => {
		const { holder, rival, told, waiting } = await rivals()
		const chartId = charts[0].id
		for (const score of [800_000, 900_000]) await rival.game.play(chartId, score)
		expect(await told()).toEqual([])
		for (const score of [900_001, 950_000]) await rival.game.play(chartId, score)
		const alert = { chartId, title: 'Song 1', player: { id: rival.id } }
		expect([await told(), await waiting()]).toMatchObject([[alert], [alert]])
		await holder.game.play(chartId, 960_000)
		expect(await waiting()).toEqual([])
	})

	test('is told of on a crowded chart too', async () => {
		const [crowded] = await server.charts(10)
		const { rival, told } = await rivals([crowded, ...charts.slice(0, 4)])
		await server.platform.db.execute(`
			insert into bests (player_id, chart_id, play_id, arrived_at, score, points, game_type, pad_only)
			select gen_random_uuid(), '${crowded.id}', gen_random_uuid(), now(), 950000, 0, 'pad', false
			from generate_series(1, 600)`)
		await rival.game.play(crowded.id, 960_000)
		expect(await told()).toMatchObject([{ chartId: crowded.id }])
	})

	test('is told of only if the score counts in a rating', async () => {
		const full = await rivals(charts)
		await full.rival.game.play(charts[30].id, 1_000_000)
		await full.rival.game.play(charts[29].id, 1_000_000)
		expect(await full.told()).toMatchObject([{ chartId: charts[29].id }])

		const unranked = await rivals(charts.slice(0, 4))
		await unranked.rival.game.play(charts[0].id, 1_000_000)
		const stranger = await playerWithScore(server, [], 0)
		await stranger.game.play(charts[0].id, 1_000_000)
		expect([await unranked.told(), await full.told()]).toEqual([[], []])
	})

	test.each([
		['holder', { alerts: { scoreBeaten: false } }],
		['rival', { appearOffline: true }],
	])('is not told of after the %s sets %o', async (who, settings) => {
		const pair = await rivals()
		await changeSettings(pair[who], settings)
		await pair.rival.game.play(charts[0].id, 1_000_000)
		expect([await pair.told(), await pair.waiting()]).toEqual([[], []])
	})
})

describe('impossible plays', () => {
	/** Its songs last 100 seconds. */
	async function guardedServer() {
		const guarded = await TestServer.start({ env: { FLOOD_LIMITS: 'on' } })
		onTestFinished(() => guarded.stop())
		guarded.clock.freeze()
		const [moderator, player] = [await guarded.moderator(), await guarded.player()]
		const [chart] = await guarded.charts(30)
		const game = await guarded.game(player)
		const playEvery = async (pause, count, score = 1_000_000) => {
			for (let played = 0; played < count; played++) {
				guarded.clock.advance(pause)
				await game.play(chart.id, score)
			}
		}
		const queued = () => queuedOn(moderator, player.id)
		return { guarded, moderator, player, game, chart, playEvery, queued }
	}

	test('all count, and make one report that says what was seen', async () => {
		const { moderator, player, playEvery, queued } = await guardedServer()
		await playEvery(50, 5)
		expect((await player.call(getMe)).xp).toBe(5 * 3000)
		const reports = await queued()
		expect(reports).toMatchObject([
			{
				targetType: 'user',
				reason: 'cheating_score',
				reporter: null,
				fastPlays: { plays: 5, seconds: 0.2, songSeconds: 500 },
				note: 'The server saw 5 plays end within 0.2 seconds. Their songs last 500 seconds in all.',
			},
		])

		await resolve(moderator, reports[0].id, 'dismiss')
		await playEvery(MINUTE, 2)
		expect(await queued()).toEqual([])
		await playEvery(50, 3)
		expect(await queued()).toMatchObject([{ fastPlays: { plays: 4 } }])
	})

	test('are not double speed, failed songs, two devices or a backlog', async () => {
		const { guarded, player, game, chart, playEvery, queued } = await guardedServer()
		await playEvery(50 * SECOND, 6)
		await playEvery(3 * SECOND, 10, 50_000)
		const second = await guarded.game(player)
		for (let round = 0; round < 6; round++) {
			await playEvery(50 * SECOND, 1)
			await second.play(chart.id, 1_000_000)
		}
		guarded.clock.advance(20 * MINUTE)
		for (const minutesAgo of [15, 13, 11, 9, 7]) await game.play(chart.id, 1e6, minutesAgo * 60)
		expect(await queued()).toEqual([])

		for (const secondsAgo of [200, 201, 202]) await game.play(chart.id, 1e6, secondsAgo)
		expect(await queued()).toMatchObject([{ fastPlays: { plays: 3, seconds: 2 } }])
	})

	test('are not reported with FLOOD_LIMITS off', async () => {
		const player = await playerWithScore(server, await server.charts(9, 9, 9, 9, 9), 1_000_000)
		expect(await queuedOn(await server.moderator(), player.id)).toEqual([])
	})
})
