import type { Chart } from '@rhythm/core/contract/chart'
import type { TFunction } from 'i18next'

/** What tells a song's charts apart, such as "Pad 12". */
export function chartName(
	t: TFunction,
	{ gameType, difficulty }: Pick<Chart, 'gameType' | 'difficulty'>,
): string {
	return t('common.chart', { gameType: t(`common.gameType.${gameType}`), difficulty })
}
