import { useNavigation } from '@react-navigation/native'
import type { Board } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK, COUNTED_BESTS } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, Chip, Text, XStack } from '@/components/common'
import { useFormat } from '@/locales/format'

interface RatingSummaryProps {
	playerId: string
	board: Board
	rating: number | null
	counted: number
}

export function RatingSummary({
	playerId,
	board,
	rating,
	counted,
}: RatingSummaryProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const few = counted < COUNTED_BESTS
	return (
		<Card testID='rating-summary' margin='$lg' marginTop='$sm' gap='$sm'>
			<XStack flexWrap='wrap' columnGap='$md'>
				<Text variant={rating === null ? 'heading' : 'display'} color='$primary'>
					{rating === null
						? t('rankings.own.progress', { done: counted, needed: BESTS_TO_RANK })
						: format.rating(rating)}
				</Text>
				{few && rating !== null && (
					<Chip
						label={t('rankings.provisional', { done: counted, most: COUNTED_BESTS })}
					/>
				)}
			</XStack>
			<Text variant='quiet'>{t('rankings.why.formula', { most: COUNTED_BESTS })}</Text>
			{few && (
				<Text testID='few-scores' variant='quiet'>
					{t('rankings.why.few', { most: COUNTED_BESTS })}
				</Text>
			)}
			<Button
				compact
				testID='rating-history'
				icon='chart-line'
				label={t('rankings.history.title')}
				onPress={() => navigation.navigate('RankHistory', { playerId, board })}
			/>
		</Card>
	)
}
