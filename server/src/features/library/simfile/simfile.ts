import { decodeText } from '#platform/decode-text'
import { readNotes } from './notes'
import { readTags } from './tags'
import { limitChanges, readTiming, secondsAt, type Timing } from './timing'
import { Unreadable } from './unreadable'

const MAX_CHARTS = 200
const SM_CHART_PARTS = ['STEPSTYPE', 'DESCRIPTION', 'DIFFICULTY', 'METER', 'RADARVALUES']
const FIRST_VERSION_WITH_CHART_TIMING = 0.7
/** Any one of these gives a chart timing of its own. */
const TIMING_TAGS =
	'BPMS STOPS DELAYS WARPS TIMESIGNATURES TICKCOUNTS COMBOS SPEEDS SCROLLS FAKES LABELS'.split(
		' ',
	)

type Section = Map<string, string>

export interface SimfileChart {
	stepsType: string
	difficultyName: string
	meter: number
	noteCount: number
}

/** What a `.sm` or `.ssc` file says, before any of the library's rules. */
export interface Simfile {
	title: string
	artist: string
	bpmMin: number
	bpmMax: number
	/** From the start of the audio to the last note; null when there are no notes. */
	lengthSec: number | null
	charts: SimfileChart[]
}

/** An `.ssc` chart is the tags after a `#NOTEDATA`; an `.sm` chart is the parts of one `#NOTES`. */
function readSections(text: string): { song: Section; charts: Section[] } {
	const song: Section = new Map()
	const charts: Section[] = []
	let section = song
	for (const { name, values } of readTags(text)) {
		const isNotes = name === 'NOTES' || name === 'NOTES2'
		if (name === 'NOTEDATA') charts.push((section = new Map<string, string>()))
		else if (isNotes && section === song) {
			const chart = new Map(
				SM_CHART_PARTS.map((part) => [part, values.shift()?.trim() ?? '']),
			)
			charts.push(chart.set('NOTES', values.join(':')))
		} else section.set(isNotes ? 'NOTES' : name, values.join(':').trim())
		if (charts.length > MAX_CHARTS) throw new Unreadable('too_large')
	}
	return { song, charts }
}

export function isLights(stepsType: string): boolean {
	return /^lights-/i.test(stepsType)
}

function bpmRange(displayed = '', { bpms }: Timing): { bpmMin: number; bpmMax: number } {
	const shown = displayed
		.split(':', 2)
		.filter((end) => end.trim() !== '')
		.map(Number)
	const isNumeric = shown.length > 0 && shown.every((bpm) => bpm >= 0 && bpm < Infinity)
	const values = isNumeric ? shown : bpms.map(({ value }) => value).filter((bpm) => bpm > 0)
	if (values.length === 0) throw new Unreadable('no_tempo')
	return {
		bpmMin: Math.round(values.reduce((a, b) => Math.min(a, b))),
		bpmMax: Math.round(values.reduce((a, b) => Math.max(a, b))),
	}
}

/** Reads either format, whatever the file's extension. Throws only `Unreadable`. */
export function readSimfile(bytes: Buffer): Simfile {
	const { song, charts: sections } = readSections(decodeText(bytes))
	limitChanges(song, sections)
	const songTiming = readTiming(song)
	const allowsChartTiming = !(
		parseFloat(song.get('VERSION') ?? '') < FIRST_VERSION_WITH_CHART_TIMING
	)
	const ends: number[] = []
	let shownTiming = songTiming

	const charts = sections.map((section): SimfileChart => {
		const stepsType = section.get('STEPSTYPE') ?? ''
		const { count, lastBeat } = readNotes(section.get('NOTES') ?? '')
		if (lastBeat !== undefined && !isLights(stepsType)) {
			const hasOwn = allowsChartTiming && TIMING_TAGS.some((tag) => section.get(tag))
			const timing = hasOwn ? readTiming(section, songTiming) : songTiming
			ends.push(secondsAt(timing, lastBeat))
			if (shownTiming.bpms.length === 0) shownTiming = timing
		}
		return {
			stepsType,
			difficultyName: section.get('DIFFICULTY') ?? '',
			meter: parseInt(section.get('METER') ?? '', 10) || 0,
			noteCount: count,
		}
	})
	if (sections.length === 0 && songTiming.bpms.length === 0) throw new Unreadable('no_charts')
	return {
		title: song.get('TITLE') ?? '',
		artist: song.get('ARTIST') ?? '',
		...bpmRange(song.get('DISPLAYBPM'), shownTiming),
		lengthSec: ends.length > 0 ? Math.max(...ends) : null,
		charts,
	}
}
