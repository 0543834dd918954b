import { MAX_SCORE } from './scoring'

/** The fastest rate modifier that a song is taken to have been played at. */
const TOP_RATE = 2
/** How many devices one player may be on at once, as on both sides of a cabinet. */
const DEVICES_AT_ONCE = 2
/** A slow network can bunch two plays that were sent without `secondsAgo`. */
const FEWEST_PLAYS = 3
const SLACK_SECONDS = 60

export interface TimedPlay {
	deviceId: string | null
	/** In milliseconds. */
	endedAt: number
	score: number
	songSeconds: number
}

/** Plays that followed each other too fast to have been played. */
export interface FastPlays {
	plays: number
	/** From the end of the first to the end of the last. */
	seconds: number
	/** The lengths of their songs, added up. */
	songSeconds: number
}

function sum(values: number[]): number {
	return values.reduce((total, value) => total + value, 0)
}

/** A failed song ends early, but a score takes at least its share of the song. */
function leastSecondsOf({ score, songSeconds }: TimedPlay): number {
	return (songSeconds * score) / MAX_SCORE / TOP_RATE
}

function secondsOf(run: TimedPlay[]): number {
	return (run.at(-1)!.endedAt - run[0]!.endedAt) / 1000
}

/** By how many seconds a run falls short. Each device's first song may have begun long before it. */
function missingSeconds(run: TimedPlay[], devices: number): number {
	const needs = run.slice(1).map(leastSecondsOf)
	const begunInRun = needs.sort((a, b) => b - a).slice(devices - 1)
	return sum(begunInRun) / devices - secondsOf(run)
}

/** Every run of consecutive plays that holds the given one. */
function runsAround(plays: TimedPlay[], play: TimedPlay): TimedPlay[][] {
	const at = plays.indexOf(play)
	const runs = []
	for (let start = 0; start <= at; start++) {
		for (let end = Math.max(at + 1, start + FEWEST_PLAYS); end <= plays.length; end++)
			runs.push(plays.slice(start, end))
	}
	return runs
}

/**
 * Of the impossible runs that `play` is part of, gives the one that lacks most time. `plays` are one
 * player's, `play` among them, in the order in which they ended.
 */
export function findFastPlays(plays: TimedPlay[], play: TimedPlay): FastPlays | undefined {
	const onItsDevice = plays.filter(({ deviceId }) => deviceId === play.deviceId)
	let worst: TimedPlay[] | undefined
	let mostMissing = SLACK_SECONDS
	for (const [candidates, devices] of [
		[onItsDevice, 1],
		[plays, DEVICES_AT_ONCE],
	] as const) {
		for (const run of runsAround(candidates, play)) {
			const missing = missingSeconds(run, devices)
			if (missing > mostMissing) [worst, mostMissing] = [run, missing]
		}
	}
	return (
		worst && {
			plays: worst.length,
			seconds: secondsOf(worst),
			songSeconds: sum(worst.map(({ songSeconds }) => songSeconds)),
		}
	)
}
