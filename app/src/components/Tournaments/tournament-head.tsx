import type { Tournament } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, Rail, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { ChartCard } from './chart-card'
import { EntryButton } from './entry-button'
import { StatusChip } from './status-chip'

export function TournamentHead({ tournament }: { tournament: Tournament }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { name, status, startsAt, entrantCount: count, charts, description, padOnly } = tournament
	const entrants = t('compete.tournaments.entrants', { count, number: format.number(count) })
	return (
		<YStack gap='$xs' paddingBottom='$md'>
			<YStack gap='$sm' paddingHorizontal='$lg' paddingTop='$sm'>
				<Text variant='heading' role='heading' aria-level={2}>
					{name}
				</Text>
				<XStack flexWrap='wrap' gap='$sm'>
					<StatusChip status={status} />
					{padOnly && <Chip label={t('compete.tournaments.padOnly')} tone='primary' />}
					<Text variant='quiet' flexShrink={1}>
						{`${format.dateTime(startsAt)} · ${entrants}`}
					</Text>
				</XStack>
				{description !== '' && <Text testID='tournament-description'>{description}</Text>}
				{status === 'registration' && <EntryButton tournament={tournament} />}
			</YStack>
			{charts.length > 0 && (
				<Rail testID='tournament-charts' title={t('compete.tournaments.charts')}>
					{charts.map((chart) => (
						<ChartCard key={chart.id} chart={chart} />
					))}
				</Rail>
			)}
			{status !== 'bracket' && status !== 'finished' && (
				<Text variant='quiet' paddingHorizontal='$lg'>
					{t(
						padOnly
							? 'compete.tournaments.howToQualifyOnPad'
							: 'compete.tournaments.howToQualify',
					)}
				</Text>
			)}
		</YStack>
	)
}
