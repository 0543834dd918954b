import type { Tournament } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useQualifierScores } from '@/api/queries/tournaments'
import { Divider, Text, XStack, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'
import { EntrantRow } from './entrant-row'
import { standings } from './tab-rows'

function CountedScores({ tournament }: { tournament: Tournament }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const scores = useQualifierScores(tournament.id).data?.rows
	return (
		<ScrollView
			horizontal
			focusable
			testID='counted-scores'
			aria-label={t('compete.tournaments.counted')}
		>
			<XStack gap='$lg' paddingHorizontal='$lg' paddingVertical='$xs'>
				{tournament.charts.map(({ id, title }) => {
					const score = scores?.find(({ chartId }) => chartId === id)?.score
					const missing = scores ? t('compete.tournaments.notPlayed') : '…'
					return (
						<YStack key={id} maxWidth='$textArea'>
							<Text variant='caption' numberOfLines={1}>
								{title}
							</Text>
							<Text variant='label' color={score === undefined ? '$muted' : '$color'}>
								{score === undefined ? missing : format.number(score)}
							</Text>
						</YStack>
					)
				})}
			</XStack>
		</ScrollView>
	)
}

/** Stays under the standings while the qualifiers are open. */
export function OwnEntry({ tournament }: { tournament: Tournament }): ReactElement {
	const { t } = useTranslation()
	const myId = useMyId()
	const own = standings(tournament).find(({ entry }) => entry.player.id === myId)
	return (
		<YStack testID='own-entry' backgroundColor='$surface'>
			<Divider />
			{own ? (
				<>
					<EntrantRow
						testID='own-entrant'
						tournament={tournament}
						entry={own.entry}
						rank={own.rank}
						placed={false}
					/>
					<CountedScores tournament={tournament} />
				</>
			) : (
				<Text variant='quiet' padding='$lg'>
					{t('compete.tournaments.notRegistered')}
				</Text>
			)}
		</YStack>
	)
}
