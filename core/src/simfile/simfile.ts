import { chartHash, plainBpms } from './hash'
import { readNotes } from './notes'
import { readTags } from './tags'
import { limitChanges, readTiming, secondsAt, type Timing } from './timing'
import { Unreadable } from './unreadable'

const MAX_CHARTS = 200
/** Far above any real file. It bounds the time that hashing takes. */
const MAX_MEASURES = 100_000
const SM_CHART_PARTS = ['STEPSTYPE', 'DESCRIPTION', 'DIFFICULTY', 'METER', 'RADARVALUES']
const TRANSLITERATION_TAGS = ['TITLETRANSLIT', 'SUBTITLETRANSLIT', 'ARTISTTRANSLIT']
const FIRST_VERSION_WITH_CHART_TIMING = 0.7
/** Nobody steps this fast. Old files use such a tempo to skip beats, in place of `#WARPS`. */
const WARP_BPM = 3000
/** Any one of these gives a chart timing of its own. */
const TIMING_TAGS =
	'BPMS STOPS DELAYS WARPS TIMESIGNATURES TICKCOUNTS COMBOS SPEEDS SCROLLS FAKES LABELS'.split(
		' ',
	)

type Section = Map<string, string>

interface BpmRange {
	bpmMin: number
	bpmMax: number
}

/** Its BPM range is its own where the file gives it one, else its song's. */
export interface SimfileChart extends BpmRange {
	hash: string
	/** The steps type in lower case, such as `dance-single`. */
	style: string
	/** The difficulty name as written, such as `Hard`. */
	name: string
	/** What its author calls it, if anything. */
	description: string
	meter: number
	noteCount: number
}

/** What a `.sm` or `.ssc` file says, before any of the library's rules. */
export interface Simfile extends BpmRange {
	title: string
	subtitle: string
	artist: string
	/** Those of the title, subtitle and artist that the file gives. */
	transliterations: string[]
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

export function isLights(style: string): boolean {
	return style.startsWith('lights-')
}

function rangeOf(bpms: number[]): BpmRange | undefined {
	if (bpms.length === 0) return undefined
	return {
		bpmMin: Math.round(bpms.reduce((a, b) => Math.min(a, b))),
		bpmMax: Math.round(bpms.reduce((a, b) => Math.max(a, b))),
	}
}

function displayedRange(section: Section): BpmRange | undefined {
	const ends = (section.get('DISPLAYBPM') ?? '')
		.split(':', 2)
		.filter((end) => end.trim() !== '')
		.map(Number)
	return ends.every((bpm) => bpm >= 0 && bpm < Infinity) ? rangeOf(ends) : undefined
}

function playedRange({ bpms }: Timing): BpmRange | undefined {
	const forward = bpms.map(({ value }) => value).filter((bpm) => bpm > 0)
	return rangeOf(forward.filter((bpm) => bpm < WARP_BPM)) ?? rangeOf(forward)
}

/** Reads the text of an `.sm` or an `.ssc` file, whichever it is. Throws only `Unreadable`. */
export function readSimfile(text: string): Simfile {
	const { song, charts: sections } = readSections(text)
	limitChanges(song, sections)
	const songTiming = readTiming(song)
	if (sections.length === 0 && songTiming.bpms.length === 0) throw new Unreadable('no_charts')
	const allowsChartTiming = !(
		parseFloat(song.get('VERSION') ?? '') < FIRST_VERSION_WITH_CHART_TIMING
	)
	const songBpms = plainBpms(song.get('BPMS') ?? '')
	const ends: number[] = []
	let measuresRead = 0

	const charts = sections.map((section) => {
		const style = (section.get('STEPSTYPE') ?? '').toLowerCase()
		const notes = section.get('NOTES') ?? ''
		const { count, lastBeat, measures } = readNotes(notes)
		if ((measuresRead += measures) > MAX_MEASURES) throw new Unreadable('too_large')
		const hasOwnTiming = allowsChartTiming && TIMING_TAGS.some((tag) => section.get(tag))
		const timing = hasOwnTiming ? readTiming(section, songTiming) : songTiming
		if (lastBeat !== undefined && !isLights(style)) ends.push(secondsAt(timing, lastBeat))
		const hasOwnTempo = timing.bpms !== songTiming.bpms
		const ownBpms = section.get('BPMS')
		return {
			hash: chartHash(notes, ownBpms ? plainBpms(ownBpms) : songBpms),
			style,
			name: section.get('DIFFICULTY') ?? '',
			description: section.get('CHARTNAME') || (section.get('DESCRIPTION') ?? ''),
			meter: parseInt(section.get('METER') ?? '', 10) || 0,
			noteCount: count,
			ownRange: displayedRange(section) ?? (hasOwnTempo ? playedRange(timing) : undefined),
		}
	})
	const songRange =
		displayedRange(song) ??
		playedRange(songTiming) ??
		charts.find(({ ownRange }) => ownRange)?.ownRange
	if (!songRange) throw new Unreadable('no_tempo')
	return {
		title: song.get('TITLE') ?? '',
		subtitle: song.get('SUBTITLE') ?? '',
		artist: song.get('ARTIST') ?? '',
		transliterations: TRANSLITERATION_TAGS.flatMap((tag) => song.get(tag) || []),
		...songRange,
		lengthSec: ends.length > 0 ? Math.max(...ends) : null,
		charts: charts.map(({ ownRange, ...chart }) => ({ ...chart, ...(ownRange ?? songRange) })),
	}
}
