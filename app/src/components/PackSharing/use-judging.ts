import type { Chart } from '@rhythm/core/contract/chart'
import type { PublishedTwin, ReviewNotes, SharedPack } from '@rhythm/core/contract/pack-sharing'
import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useMe } from '@/api/queries/account'
import { useReviewNotes } from '@/api/queries/library'

export interface Judging {
	notes: UseQueryResult<ReviewNotes>
	twinOf: (chart: Chart) => PublishedTwin | undefined
	/** What the chart would get if the pack were published now. */
	difficultyOf: (chart: Chart) => number
	/** Undefined while the moderator cannot decide on the pack. */
	correct: ((chartId: string, difficulty: number) => void) | undefined
	corrections: { chartId: string; difficulty: number }[]
}

function keyOf({ hash, style }: Pick<Chart, 'hash' | 'style'>): string {
	return `${hash} ${style}`
}

/** A moderator's side of a pending pack. Undefined for anyone else, and for any other pack. */
export function useJudging(packId: string, pack: SharedPack | undefined): Judging | undefined {
	const isJudged = useMe().data?.role === 'moderator' && pack?.status === 'pending'
	const notes = useReviewNotes(packId, isJudged)
	const [meters, setMeters] = useState<Record<string, number | undefined>>({})
	if (!isJudged) return undefined

	const twins = new Map(notes.data?.twins.map((twin) => [keyOf(twin), twin]))
	const twinOf = (chart: Chart): PublishedTwin | undefined => twins.get(keyOf(chart))

	function uncorrected(chart: Chart): number {
		const twin = twinOf(chart)
		return twin?.keepsDifficulty ? twin.difficulty : chart.difficulty
	}

	const difficultyOf = (chart: Chart): number => meters[chart.id] ?? uncorrected(chart)
	const correct = (chartId: string, difficulty: number): void =>
		setMeters((before) => ({ ...before, [chartId]: difficulty }))

	return {
		notes,
		twinOf,
		difficultyOf,
		correct: notes.data?.blockedBy === null ? correct : undefined,
		corrections: pack.songs
			.flatMap((song) => song.charts)
			.filter((chart) => difficultyOf(chart) !== uncorrected(chart))
			.map((chart) => ({ chartId: chart.id, difficulty: difficultyOf(chart) })),
	}
}
