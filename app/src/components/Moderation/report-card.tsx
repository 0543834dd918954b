import type { OpenReport } from '@rhythm/core/contract/reports'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Chip, Text, XStack, YStack } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { useFormat } from '@/locales/format'
import { ReportActions } from './report-actions'
import { ReportedContent } from './reported-content'
import { useByline } from './use-byline'

export function ReportCard({ report }: { report: OpenReport }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { author, fastPlays, openCount } = report
	const byline = useByline(fastPlays ? 'reportedByServer' : 'reportedBy')
	const note = fastPlays
		? t('moderation.fastPlays', {
				plays: fastPlays.plays,
				seconds: format.number(Math.max(1, Math.ceil(fastPlays.seconds))),
				songs: format.duration(fastPlays.songSeconds),
			})
		: report.note
	return (
		<Card testID='report' marginHorizontal='$lg' marginTop='$md' padding='$md'>
			<XStack gap='$sm' justifyContent='space-between'>
				<Text variant='title' flexShrink={1}>
					{t(`reports.reasons.${report.reason}`)}
				</Text>
				<Chip label={t(`moderation.targets.${report.targetType}`)} tone='primary' />
			</XStack>
			<YStack borderRadius='$md' overflow='hidden' backgroundColor='$background'>
				{author && <PlayerRow wrap testID='report-author' player={author} />}
				<ReportedContent report={report} />
			</YStack>
			<YStack gap='$xxs'>
				<Text variant='quiet'>{byline(report.reporter, report.createdAt)}</Text>
				{note !== null && <Text testID='reporter-note'>{note}</Text>}
				{report.editedSince && (
					<Text testID='edited-since' variant='label' color='$warning'>
						{t('moderation.editedSince')}
					</Text>
				)}
				{openCount > 1 && (
					<Text variant='label' color='$warning'>
						{t('moderation.openCount', { total: openCount })}
					</Text>
				)}
			</YStack>
			<ReportActions report={report} />
		</Card>
	)
}
