import type { Chart } from '@rhythm/core/contract/chart'
import { MAX_BPM, MAX_LENGTH_SEC, type Song } from '@rhythm/core/contract/library'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { isLights, type Simfile, type SimfileChart } from '@rhythm/core/simfile/simfile'
import { Unreadable } from '@rhythm/core/simfile/unreadable'

const PAD_STEPS = /^(dance|pump|techno|ez2|smx|ds3ddx|para|maniax)-/
const MAX_TEXT = 200
const MAX_FIGURE = 1_000_000

type BpmRange = Pick<Song, 'bpmMin' | 'bpmMax'>
type ReadChart = Omit<Chart, 'id'> & BpmRange & { clampedFrom: number | null }
export type ReadSong = Omit<Song, 'id' | 'charts'> & {
	transliterations: string[]
	charts: ReadChart[]
}

function clamp(value: number, min: number, max: number): number {
	return Math.min(max, Math.max(min, value))
}

/** One storable line, cut to length. */
export function tidyText(text: string): string {
	const line = text.slice(0, MAX_TEXT * 2).replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
	return [...line.normalize('NFC').trim()].slice(0, MAX_TEXT).join('').trim()
}

function storableRange({ bpmMin, bpmMax }: BpmRange): BpmRange {
	return { bpmMin: Math.min(bpmMin, MAX_BPM), bpmMax: Math.min(bpmMax, MAX_BPM) }
}

function storableMeter({ meter }: SimfileChart): number {
	return clamp(meter, MIN_DIFFICULTY, MAX_DIFFICULTY)
}

/** Charts that would share a name go by their descriptions, or by number where those do not help. */
function variantOf(chart: SimfileChart, siblings: SimfileChart[]): string | null {
	const namesakes = siblings.filter(
		(other) =>
			other.style === chart.style &&
			other.name === chart.name &&
			storableMeter(other) === storableMeter(chart),
	)
	if (namesakes.length === 1) return null
	const isOwn = namesakes.every(
		(other) => other === chart || other.description !== chart.description,
	)
	return (isOwn && tidyText(chart.description)) || `#${namesakes.indexOf(chart) + 1}`
}

function toChart(chart: SimfileChart, siblings: SimfileChart[]): ReadChart {
	const { hash, style, name, meter, noteCount } = chart
	if (noteCount > MAX_FIGURE) throw new Unreadable('too_large')
	const difficulty = storableMeter(chart)
	return {
		gameType: PAD_STEPS.test(style) ? 'pad' : 'keyboard',
		difficulty,
		noteCount,
		hash,
		style: tidyText(style) || null,
		name: tidyText(name) || null,
		variant: variantOf(chart, siblings),
		...storableRange(chart),
		clampedFrom: difficulty === meter ? null : clamp(meter, -MAX_FIGURE, MAX_FIGURE),
	}
}

/** Applies the library's rules to a chart file. A blank title takes the first usable other name. */
export function toSong(simfile: Simfile, otherNames: string[]): ReadSong {
	const playable = simfile.charts.filter((chart) => chart.noteCount > 0 && !isLights(chart.style))
	if (playable.length === 0 || simfile.lengthSec === null) throw new Unreadable('no_charts')
	if (!(simfile.lengthSec <= MAX_LENGTH_SEC)) throw new Unreadable('too_long')
	return {
		title: [simfile.title, ...otherNames].map(tidyText).find(Boolean) ?? 'Untitled',
		subtitle: tidyText(simfile.subtitle),
		artist: tidyText(simfile.artist),
		transliterations: simfile.transliterations.map(tidyText),
		lengthSec: Math.max(0, Math.round(simfile.lengthSec)),
		...storableRange(simfile),
		charts: playable.map((chart) => toChart(chart, playable)),
	}
}
