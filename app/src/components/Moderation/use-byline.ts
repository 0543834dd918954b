import type { PlayerCard } from '@rhythm/core/contract/player'
import { useTranslation } from 'react-i18next'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'

/** Says who did something, and how long ago. */
export function useByline(
	key: 'reportedBy' | 'reportedByServer' | 'takenBy',
): (who: PlayerCard | null, at: string) => string {
	const { t } = useTranslation()
	const format = useFormat()
	const now = useNow()
	return (who, at) =>
		t(`moderation.${key}`, {
			name: who?.displayName ?? t('rankings.deletedPlayer'),
			// The server's clock may run ahead of the phone's.
			when: format.relative(Math.min(Date.parse(at), now - 1), now),
		})
}
