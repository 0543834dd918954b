import { useNavigation } from '@react-navigation/native'
import type { OpenReport } from '@rhythm/core/contract/reports'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Cover, GradeBadge, Row, Text, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { chartName } from '@/utils/chart-name'
import { ReportedPicture } from './reported-picture'

type Play = Extract<OpenReport['content'], { type: 'play' }>

function ReportedPlay({ play: { chart, ...play } }: { play: Play }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const place = t(`common.locationType.${play.locationType}`)
	const score = format.number(play.score)
	const grade = <GradeBadge grade={play.grade} />
	if (!chart) {
		const subtitle = `${t('moderation.hiddenChart')} · ${place}`
		return (
			<Row wrap testID='reported-play' title={score} subtitle={subtitle} trailing={grade} />
		)
	}
	const kind = chartName(t, chart)
	return (
		<Row
			wrap
			testID='reported-play'
			title={score}
			subtitle={`${songTitle(chart)} · ${kind} · ${place}`}
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			trailing={grade}
			onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
		/>
	)
}

/** It goes under the author's row, which is all that there is to show of an unchanged profile. */
export function ReportedContent({ report }: { report: OpenReport }): ReactElement | null {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const { id, content, targetId, editedSince } = report
	if (!content) {
		return (
			<Text variant='quiet' padding='$lg'>
				{t('moderation.contentGone')}
			</Text>
		)
	}
	switch (content.type) {
		case 'user':
			return editedSince ? (
				<Row
					wrap
					testID='reported-profile'
					title={content.displayName}
					subtitle={t('moderation.asReported')}
					leading={
						content.avatarUrl && (
							<ReportedPicture reportId={id} url={content.avatarUrl} />
						)
					}
				/>
			) : null
		case 'message':
			return (
				<YStack gap='$xs' paddingHorizontal='$lg' paddingBottom='$md'>
					<Text testID='reported-message'>{content.text}</Text>
					<Text variant='caption'>{format.dateTime(content.sentAt)}</Text>
				</YStack>
			)
		case 'pack':
			return (
				<Row
					wrap
					testID='reported-pack'
					title={content.title}
					subtitle={content.description || undefined}
					leading={
						content.coverUrl ? (
							<ReportedPicture reportId={id} url={content.coverUrl} />
						) : (
							<Cover id={targetId} url={null} size='md' />
						)
					}
					onPress={() => navigation.navigate('Pack', { packId: targetId })}
				/>
			)
		case 'play':
			return <ReportedPlay play={content} />
	}
}
