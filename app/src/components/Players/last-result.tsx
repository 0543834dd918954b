import { useNavigation } from '@react-navigation/native'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useOwnBest } from '@/api/queries/friends/own-best'
import { ChartName, GradeBadge, Text, Touchable, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'

type LastPlay = NonNullable<NonNullable<PlayerStatus['playing']>['lastPlay']>

/** It keeps its line while your best loads, so that the rows below do not jump. */
function AgainstYourBest({ chart, score }: LastPlay): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const best = useOwnBest(chart.id)
	if (best === undefined || best === null || best === score) {
		const key = best === null ? 'friends.result.unplayed' : 'friends.result.tied'
		return <Text variant='caption'>{best === undefined ? ' ' : t(key)}</Text>
	}
	const gap = format.number(Math.abs(score - best))
	return (
		<Text variant='tag' color={score > best ? '$warning' : '$success'}>
			{t(score > best ? 'friends.result.beatsYou' : 'friends.result.youLead', { gap })}
		</Text>
	)
}

/** A friend's last result beside your best. It opens the chart's leaderboard among friends. */
export function LastResult({ play, testID }: { play: LastPlay; testID: string }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const { chart, score, grade } = play
	const title = songTitle(chart)
	return (
		<Touchable
			testID={testID}
			accessibilityHint={t('friends.openLeaderboard', { title })}
			flexDirection='row'
			alignItems='center'
			gap='$sm'
			paddingHorizontal='$md'
			paddingVertical='$sm'
			borderRadius='$md'
			backgroundColor='$surface'
			onPress={() =>
				navigation.navigate('Leaderboard', { chartId: chart.id, scope: 'friends' })
			}
		>
			<YStack flex={1}>
				<Text variant='label'>{t('friends.status.played', { title })}</Text>
				<ChartName wrap variant='caption' chart={chart} />
				<AgainstYourBest {...play} />
			</YStack>
			<YStack alignItems='flex-end' gap='$xxs'>
				<Text variant='label'>{format.number(score)}</Text>
				<GradeBadge grade={grade} />
			</YStack>
		</Touchable>
	)
}
