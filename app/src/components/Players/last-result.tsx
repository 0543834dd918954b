import { useNavigation } from '@react-navigation/native'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useOwnBest } from '@/api/queries/friends/own-best'
import { ChartName, GradeBadge, RowText, Touchable } from '@/components/common'
import { RADIUS, SIZE, SPACE } from '@/configs/styling/tokens'
import { useFormat } from '@/locales/format'
import { usePalette } from '@/stores/theme'

const styles = StyleSheet.create({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.sm,
		minHeight: SIZE.touch,
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.md,
	},
	song: { flex: 1 },
	figures: { alignItems: 'flex-end', gap: SPACE.xxs },
})

type LastPlay = NonNullable<NonNullable<PlayerStatus['playing']>['lastPlay']>

/** It keeps its line while your best loads, so that the rows below do not jump. */
function AgainstYourBest({ chart, score }: LastPlay): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const best = useOwnBest(chart.id)
	if (best === undefined || best === null || best === score) {
		const key = best === null ? 'friends.result.unplayed' : 'friends.result.tied'
		return <RowText variant='caption'>{best === undefined ? ' ' : t(key)}</RowText>
	}
	const gap = format.number(Math.abs(score - best))
	return (
		<RowText variant='tag' tone={score > best ? 'warning' : 'success'}>
			{t(score > best ? 'friends.result.beatsYou' : 'friends.result.youLead', { gap })}
		</RowText>
	)
}

/** A friend's last result beside your best. It opens the chart's leaderboard among friends. */
export function LastResult({ play, testID }: { play: LastPlay; testID: string }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const { surface } = usePalette()
	const { chart, score, grade } = play
	const title = songTitle(chart)
	return (
		<Touchable
			testID={testID}
			accessibilityHint={t('friends.openLeaderboard', { title })}
			style={[styles.card, { backgroundColor: surface }]}
			onPress={() =>
				navigation.navigate('Leaderboard', { chartId: chart.id, scope: 'friends' })
			}
		>
			<View style={styles.song}>
				<RowText variant='label'>{t('friends.status.played', { title })}</RowText>
				<ChartName wrap variant='caption' chart={chart} />
				<AgainstYourBest {...play} />
			</View>
			<View style={styles.figures}>
				<RowText variant='label'>{format.number(score)}</RowText>
				<GradeBadge grade={grade} />
			</View>
		</Touchable>
	)
}
