import type { Chart } from '@rhythm/core/contract/chart'
import { chartNameParts, type NamedChart } from '@rhythm/core/rules/chart-name'
import type { TFunction } from 'i18next'

export type ChartWithName = NamedChart & Pick<Chart, 'gameType'>

/** What tells a song's charts apart, such as "Single · Hard 12". `ChartName` shows it in colour. */
export function chartName(t: TFunction, chart: ChartWithName): string {
	return chartNameParts(chart, t(`common.gameType.${chart.gameType}`)).join('')
}
