import { Unreadable } from './unreadable'

/** The game snaps each timing change to this grid, so 1.333 means a third. */
const TICKS_PER_BEAT = 48
const MAX_CHANGES_READ = 100_000
const MAX_CHANGES_WALKED = 1_000_000
const CHANGE_TAGS = ['BPMS', 'STOPS', 'FREEZES', 'DELAYS', 'WARPS']

type Tags = ReadonlyMap<string, string>

interface Change {
	beat: number
	value: number
}

export interface Timing {
	/** Seconds from beat 0 to the start of the audio. */
	offset: number
	bpms: Change[]
	stops: Change[]
	delays: Change[]
	warps: Change[]
}

function snap(beat: number): number {
	return Math.round(beat * TICKS_PER_BEAT) / TICKS_PER_BEAT
}

/** Reads `beat=value,…` in beat order. Like the game, it passes over pairs that make no sense. */
function readChanges(text = ''): Change[] {
	return text
		.split(',')
		.map((pair) => {
			const [beat = NaN, value = NaN] = pair.split('=', 2).map(parseFloat)
			return { beat: snap(beat), value }
		})
		.filter(({ beat, value }) => Number.isFinite(beat + value) && value !== 0)
		.sort((a, b) => a.beat - b.beat)
}

function countChanges(sections: Tags[]): number {
	const changes = sections.flatMap((tags) => CHANGE_TAGS.map((tag) => tags.get(tag))).join('')
	return changes.split(',', MAX_CHANGES_READ + 1).length
}

/** Changes are the slowest part of a file, and a song's are walked again for each of its charts. */
export function limitChanges(song: Tags, charts: Tags[]): void {
	if (
		countChanges([song, ...charts]) > MAX_CHANGES_READ ||
		countChanges([song]) * charts.length > MAX_CHANGES_WALKED
	)
		throw new Unreadable('too_large')
}

/** A chart's own timing replaces its song's, except for an offset or a tempo that it leaves out. */
export function readTiming(tags: Tags, song?: Timing): Timing {
	const offset = parseFloat(tags.get('OFFSET') ?? '')
	const bpms = readChanges(tags.get('BPMS'))
	return {
		offset: Number.isFinite(offset) ? offset : (song?.offset ?? 0),
		bpms: bpms.length === 0 && song ? song.bpms : bpms,
		stops: readChanges(tags.get('STOPS') || tags.get('FREEZES')),
		delays: readChanges(tags.get('DELAYS')),
		warps: readChanges(tags.get('WARPS')).filter(({ value }) => value > 0),
	}
}

/** Seconds from the start of the audio to a note. A negative tempo or stop winds the clock back. */
export function secondsAt(
	{ offset, bpms, stops, delays, warps }: Timing,
	noteBeat: number,
): number {
	const [first] = bpms
	if (!first) throw new Unreadable('no_tempo')
	let seconds = 0
	let beat = 0
	let bpm = first.value
	let nextBpm = 1

	function moveTo(target: number, takesTime: boolean): void {
		const end = Math.min(target, noteBeat)
		while (beat < end) {
			const change = bpms[nextBpm]
			const reached = Math.max(beat, Math.min(end, change?.beat ?? end))
			if (takesTime) seconds += ((reached - beat) * 60) / bpm
			beat = reached
			if (change && change.beat <= beat) {
				bpm = change.value
				nextBpm++
			}
		}
	}

	for (const warp of warps) {
		moveTo(warp.beat, true)
		moveTo(warp.beat + snap(warp.value), false)
	}
	moveTo(noteBeat, true)
	// A note on a stop is hit before the pause, and a note on a delay after it.
	for (const stop of stops) if (stop.beat < noteBeat - 1e-9) seconds += stop.value
	for (const delay of delays) if (delay.beat < noteBeat + 1e-9) seconds += delay.value
	return seconds - offset
}
