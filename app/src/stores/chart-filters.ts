import type { GameType } from '@rhythm/core/contract/fields'
import { MAX_BPM, MAX_LENGTH_SEC, type Source } from '@rhythm/core/contract/library'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { createAccountStore } from './account-store'

export interface Range {
	min: number
	max: number
}

/** The widest range of each kind, which filters nothing. */
export const FULL_RANGES = {
	difficulty: { min: MIN_DIFFICULTY, max: MAX_DIFFICULTY },
	length: { min: 0, max: MAX_LENGTH_SEC },
	bpm: { min: 0, max: MAX_BPM },
}
export type RangeKind = keyof typeof FULL_RANGES

type ChartFilters = Partial<Record<RangeKind, Range>> & { source?: Source; gameType?: GameType }

export const useChartFilters = createAccountStore<ChartFilters>('chart-filters', {})

export function setSource(source: Source | undefined): void {
	useChartFilters.setState({ source })
}

export function setGameType(gameType: GameType | undefined): void {
	useChartFilters.setState({ gameType })
}

export function setRange(kind: RangeKind, range: Range): void {
	const { min, max } = FULL_RANGES[kind]
	useChartFilters.setState({ [kind]: range.min === min && range.max === max ? undefined : range })
}

export function clearChartFilters(): void {
	useChartFilters.setState({}, true)
}
