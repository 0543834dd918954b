import type { Board } from '@rhythm/core/contract/rankings'
import type { TFunction } from 'i18next'

/** "Keyboard charts", or "All charts, played on a pad". */
export function boardName(t: TFunction, { type, padOnly }: Board): string {
	const charts = t(`rankings.board.${type}`)
	return padOnly ? t('rankings.board.onPad', { charts }) : charts
}
