import type { Board } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK, COUNTED_BESTS } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Icon, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

interface RatingSummaryProps {
	board: Board
	rating: number | null
	counted: number
}

export function RatingSummary({ board, rating, counted }: RatingSummaryProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const name = [t(`rankings.board.${board.type}`), board.padOnly && t('rankings.padOnly')]
	return (
		<Card testID='rating-summary' margin='$lg' marginTop='$sm' gap='$sm'>
			<YStack>
				<Text variant='label' color='$muted'>
					{name.filter(Boolean).join(' · ')}
				</Text>
				<Text variant={rating === null ? 'heading' : 'display'} color='$primary'>
					{rating === null
						? t('rankings.own.progress', { done: counted, needed: BESTS_TO_RANK })
						: format.rating(rating)}
				</Text>
			</YStack>
			<Text variant='quiet'>{t('rankings.why.formula', { most: COUNTED_BESTS })}</Text>
			{counted < COUNTED_BESTS && (
				<XStack testID='few-scores' gap='$sm' alignItems='flex-start'>
					<Icon name='information-outline' size='sm' tone='warning' />
					<Text variant='quiet' flex={1}>
						{t('rankings.why.few', { most: COUNTED_BESTS })}
					</Text>
				</XStack>
			)}
		</Card>
	)
}
