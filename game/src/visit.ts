import type { TitledChart } from '@rhythm/core/contract/chart'
import { signOutOfGame } from '@rhythm/core/contract/game-sign-in'
import { submitPlay } from '@rhythm/core/contract/plays'
import { v4 as uuid } from 'uuid'
import { call, isRefusal, Refusal } from './api'
import { describeChart, openChartList } from './chart-list'
import type { Device } from './device'
import { startHeartbeat, type Heartbeat } from './heartbeat'
import { ask, element, setText } from './page'
import type { Seat } from './sign-in'

/** One player's turn at the game, until they sign out here or the server ends their token. */
export async function hostVisit(device: Device, seat: Seat): Promise<void> {
	const heartbeat = startHeartbeat(seat.token)
	setText('greeting', `Welcome, ${seat.player.displayName}`)
	setText('result', 'Pick a chart.')
	try {
		const charts = await openChartList(device)
		for (;;) {
			const choice = await ask('select', heartbeat.refused)
			if (choice === 'sign-out') break
			const chart = charts.find(choice)
			await (chart ? playSong(chart, seat, heartbeat) : charts.loadMore())
		}
		await call(signOutOfGame, seat.token, {})
	} catch (error) {
		if (!(error instanceof Refusal)) throw error
		const signedOut = `${seat.player.displayName} was signed out.`
		setText('notice', error.status === 401 ? signedOut : error.message)
	} finally {
		heartbeat.stop()
	}
}

async function playSong(chart: TitledChart, seat: Seat, heartbeat: Heartbeat): Promise<void> {
	await heartbeat.setChart(chart.id)
	setText('song-title', chart.title)
	setText('song-details', `Difficulty ${chart.difficulty} · ${describeChart(chart)}`)
	if ((await ask('song', heartbeat.refused)) === 'submit') {
		await submitScore(chart, seat, element<HTMLInputElement>('score').valueAsNumber)
	}
	await heartbeat.setChart(null)
}

async function submitScore(chart: TitledChart, seat: Seat, score: number): Promise<void> {
	// The id is made once, before the first try, so that a retry counts once.
	const body = { id: uuid(), chartId: chart.id, score }
	try {
		const { grade } = await call(submitPlay, seat.token, { body })
		setText('result', `Grade ${grade}: ${score.toLocaleString('en')} on ${chart.title}.`)
	} catch (error) {
		if (!(error instanceof Refusal) || isRefusal(error, 401)) throw error
		setText('notice', error.message)
	}
}
