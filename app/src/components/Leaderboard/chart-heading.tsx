import { useNavigation } from '@react-navigation/native'
import type { TitledChart } from '@rhythm/core/contract/chart'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
	Chip,
	Cover,
	GAME_TYPE_ICONS,
	Icon,
	Text,
	Touchable,
	XStack,
	YStack,
} from '@/components/common'
import { chartName } from '@/utils/chart-name'

export function ChartHeading({ chart }: { chart: TitledChart }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { gameType, difficulty } = chart
	return (
		<Touchable
			testID='chart-heading'
			onPress={() => navigation.navigate('Song', { songId: chart.songId })}
		>
			<XStack gap='$md' paddingHorizontal='$lg' paddingVertical='$sm'>
				<Cover id={chart.songId} url={chart.coverUrl} size='lg' />
				<YStack flex={1} alignItems='flex-start' gap='$xxs'>
					<Text variant='title' numberOfLines={2}>
						{chart.title}
					</Text>
					{chart.artist !== '' && (
						<Text variant='quiet' numberOfLines={1}>
							{chart.artist}
						</Text>
					)}
					<Chip
						tone='primary'
						icon={GAME_TYPE_ICONS[gameType]}
						label={chartName(t, { gameType, difficulty })}
					/>
				</YStack>
				<Icon name='chevron-right' tone='muted' />
			</XStack>
		</Touchable>
	)
}
