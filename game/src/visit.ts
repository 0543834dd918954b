import { IDLE_LIMITS } from '@rhythm/core/rules/late-plays'
import { v4 as uuid } from 'uuid'
import { Refusal } from './api'
import { addToBacklog, answers } from './backlog'
import { idOfChart, type Playable } from './charts'
import type { Device } from './device'
import { startHeartbeat, type Heartbeat } from './heartbeat'
import { Idle, markActive, watchIdle } from './idle'
import { showLeaderboard } from './leaderboard'
import { ask, element, setText } from './page'
import type { Seat } from './sign-in'

interface Visit {
	device: Device
	seat: Seat
	heartbeat: Heartbeat
	idled: AbortSignal
}

/** Aborts when another result, or another player, takes the line that shows a result. */
let shownResult = new AbortController()

function showResult(text: string): void {
	shownResult.abort()
	shownResult = new AbortController()
	setText('result', text)
}

function submitScore({ device, seat }: Visit, { key, title }: Playable, score: number): void {
	const id = uuid()
	const shownScore = score.toLocaleString('en')
	showResult(`Saved ${shownScore} for ${title}.`)
	answers.addEventListener(
		id,
		(event) => {
			const grade = (event as CustomEvent<string | null>).detail
			showResult(grade ? `Grade ${grade}: ${shownScore} on ${title}.` : 'Pick a chart.')
		},
		{ signal: shownResult.signal },
	)
	addToBacklog({
		kind: 'play',
		id,
		playToken: seat.token,
		playerName: seat.player.displayName,
		deviceToken: device.token,
		chart: key,
		title,
		score,
		endedAt: Date.now(),
	})
}

async function playSong(visit: Visit, chart: Playable): Promise<void> {
	const { device, seat, heartbeat, idled } = visit
	markActive()
	const chartId = await idOfChart(device.token, chart.key).catch(() => null)
	await heartbeat.setChart(chartId)
	heartbeat.refused.throwIfAborted()
	setText('song-title', chart.title)
	setText('song-details', chart.details)
	void showLeaderboard(seat.token, chartId)

	// A song that has begun is played to its end even if a heartbeat is refused. After a long outage
	// the token has idled out at the server, which may still take the play.
	const choice = await ask('song', idled)
	markActive()
	if (choice === 'submit')
		submitScore(visit, chart, element<HTMLInputElement>('score').valueAsNumber)
	void heartbeat.setChart(null)
}

/** One player's turn at the game, until they sign out, go idle, or the server ends their token. */
export async function hostVisit(device: Device, seat: Seat): Promise<void> {
	const { displayName } = seat.player
	const heartbeat = startHeartbeat(seat.token)
	const { idled, stop: stopWatching } = watchIdle(IDLE_LIMITS[device.locationType])
	const ended = AbortSignal.any([heartbeat.refused, idled])
	setText('greeting', `Welcome, ${displayName}`)
	showResult('Pick a chart.')
	try {
		for (;;) {
			const choice = await ask('select', ended)
			if (choice === 'sign-out') break
			await playSong({ device, seat, heartbeat, idled }, JSON.parse(choice) as Playable)
		}
	} catch (error) {
		if (error instanceof Idle) setText('notice', `${displayName} was idle, and was signed out.`)
		else if (error instanceof Refusal) setText('notice', `${displayName} was signed out.`)
		else throw error
	} finally {
		heartbeat.stop()
		stopWatching()
	}
	addToBacklog({ kind: 'sign-out', id: uuid(), playToken: seat.token })
}
