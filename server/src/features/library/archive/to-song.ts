import { MAX_BPM, MAX_LENGTH_SEC, type NewSong } from '@rhythm/core/contract/library'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { isLights, type Simfile, type SimfileChart } from '../simfile/simfile'
import { Unreadable } from '../simfile/unreadable'

const PAD_STEPS = /^(dance|pump|techno|ez2|smx|ds3ddx|para|maniax)-/i
const MAX_TEXT = 200
const MAX_FIGURE = 1_000_000

type ReadChart = NewSong['charts'][number] & { label: string; clampedFrom: number | null }
export type ReadSong = Omit<NewSong, 'charts'> & { charts: ReadChart[] }

function clamp(value: number, min: number, max: number): number {
	return Math.min(max, Math.max(min, value))
}

/** One storable line, cut to length. */
export function tidyText(text: string): string {
	const line = text.slice(0, MAX_TEXT * 2).replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
	return [...line.normalize('NFC').trim()].slice(0, MAX_TEXT).join('').trim()
}

function toChart({ stepsType, difficultyName, meter, noteCount }: SimfileChart): ReadChart {
	if (noteCount > MAX_FIGURE) throw new Unreadable('too_large')
	const difficulty = clamp(meter, MIN_DIFFICULTY, MAX_DIFFICULTY)
	return {
		gameType: PAD_STEPS.test(stepsType) ? 'pad' : 'keyboard',
		difficulty,
		noteCount,
		label: tidyText(`${stepsType} ${difficultyName}`),
		clampedFrom: difficulty === meter ? null : clamp(meter, -MAX_FIGURE, MAX_FIGURE),
	}
}

/** Applies the library's rules to a chart file. A blank title takes the first usable other name. */
export function toSong(simfile: Simfile, otherNames: string[]): ReadSong {
	const playable = simfile.charts.filter(
		(chart) => chart.noteCount > 0 && !isLights(chart.stepsType),
	)
	if (playable.length === 0 || simfile.lengthSec === null) throw new Unreadable('no_charts')
	if (!(simfile.lengthSec <= MAX_LENGTH_SEC)) throw new Unreadable('too_long')
	return {
		title: [simfile.title, ...otherNames].map(tidyText).find(Boolean) ?? 'Untitled',
		artist: tidyText(simfile.artist),
		lengthSec: Math.max(0, Math.round(simfile.lengthSec)),
		bpmMin: Math.min(simfile.bpmMin, MAX_BPM),
		bpmMax: Math.min(simfile.bpmMax, MAX_BPM),
		charts: playable.map(toChart),
	}
}
