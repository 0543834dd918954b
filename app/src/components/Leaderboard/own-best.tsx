import type { LeaderboardRow } from '@rhythm/core/contract/plays'
import { MAX_SCORE } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { GradeBadge, Row, Text, YStack } from '@/components/common'
import { Dock } from '@/components/Rankings/dock'
import { useFormat } from '@/locales/format'

interface OwnBestProps {
	best: LeaderboardRow | null
	/** Given where the list holds your row. */
	onPress?: () => void
}

export function OwnBest({ best, onPress }: OwnBestProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	return (
		<Dock testID='own-best' share={(best?.score ?? 0) / MAX_SCORE}>
			{best ? (
				<Row
					wrap
					testID='go-to-my-best'
					tone='primary'
					title={t('rankings.leaderboard.yours', { rank: format.number(best.rank) })}
					subtitle={format.utcDay(best.playedAt)}
					trailing={
						<YStack alignItems='flex-end'>
							<Text variant='strong'>{format.number(best.score)}</Text>
							<GradeBadge grade={best.grade} />
						</YStack>
					}
					onPress={onPress}
				/>
			) : (
				<Row
					wrap
					testID='no-best'
					title={t('rankings.leaderboard.unplayed')}
					subtitle={t('rankings.leaderboard.unplayedHint')}
				/>
			)}
		</Dock>
	)
}
