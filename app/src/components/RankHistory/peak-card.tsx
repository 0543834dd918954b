import type { RankOnDay } from '@rhythm/core/contract/rank-history'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Icon, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

export function PeakCard({ peak }: { peak: RankOnDay }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	return (
		<Card testID='history-peak'>
			<XStack gap='$md'>
				<Icon name='crown' size='lg' tone='gold' />
				<YStack flex={1}>
					<Text variant='title'>
						{t('rankings.history.peak', { rank: format.number(peak.rank) })}
					</Text>
					<Text variant='quiet'>
						{t('rankings.history.peakDetail', {
							day: format.utcDay(peak.day),
							rating: format.rating(peak.rating),
						})}
					</Text>
				</YStack>
			</XStack>
		</Card>
	)
}
