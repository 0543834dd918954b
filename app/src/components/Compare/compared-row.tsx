import { useNavigation } from '@react-navigation/native'
import type { ComparedChart } from '@rhythm/core/contract/players'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
	ChartName,
	Divider,
	GradeBadge,
	Icon,
	Text,
	Touchable,
	XStack,
	YStack,
} from '@/components/common'
import { useFormat } from '@/locales/format'
import { SIDE_TONES } from './head-to-head'

interface ResultProps {
	side: keyof typeof SIDE_TONES
	result: ComparedChart['mine']
	leads: boolean
}

function Result({ side, result, leads }: ResultProps): ReactElement {
	const format = useFormat()
	return (
		<XStack gap='$xs' flexDirection={side === 'me' ? 'row' : 'row-reverse'}>
			<GradeBadge grade={result.grade} />
			<Text variant={leads ? 'strong' : 'body'} color={leads ? SIDE_TONES[side] : '$muted'}>
				{format.number(result.score)}
			</Text>
			{leads && <Icon name='crown' size='xs' tone='gold' />}
		</XStack>
	)
}

export function ComparedRow({
	row: { chart, mine, theirs },
}: {
	row: ComparedChart
}): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const lead = mine.score - theirs.score
	const outcome = lead > 0 ? 'ahead' : 'behind'
	const verdict = t(`players.compare.${lead === 0 ? 'tied' : outcome}`, {
		gap: format.number(Math.abs(lead)),
	})
	return (
		<Touchable
			testID={`compared-${chart.id}`}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		>
			<YStack gap='$xs' paddingHorizontal='$lg' paddingTop='$md'>
				<YStack alignItems='center'>
					<Text variant='strong' numberOfLines={1} maxWidth='100%'>
						{songTitle(chart)}
					</Text>
					<ChartName wrap variant='caption' chart={chart} detail={verdict} />
				</YStack>
				<XStack justifyContent='space-between' flexWrap='wrap' paddingBottom='$sm'>
					<Result side='me' result={mine} leads={lead > 0} />
					<Result side='them' result={theirs} leads={lead < 0} />
				</XStack>
				<Divider />
			</YStack>
		</Touchable>
	)
}
