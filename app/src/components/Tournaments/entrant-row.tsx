import type { Entry, Tournament } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, Row, YStack } from '@/components/common'
import { usePlayerPress } from '@/components/Players/use-player-press'
import { RankedRow } from '@/components/Rankings/ranked-row'
import { useRowLayout } from '@/components/Rankings/use-row-layout'
import { useFormat } from '@/locales/format'
import { useMyId } from '@/stores/session'
import { isDrawn } from './tab-rows'

interface EntrantRowProps {
	testID?: string
	tournament: Tournament
	entry: Entry
	rank: number | null
	/** The rank is a final placing, and not a qualifier standing. */
	placed: boolean
}

export function EntrantRow({
	testID = 'entrant',
	tournament,
	entry,
	rank,
	placed,
}: EntrantRowProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { player, qualifierScore, seed } = entry
	const press = usePlayerPress(player)
	const mine = useMyId() === player.id
	const layout = useRowLayout(tournament.entries.length)

	if (rank === null) {
		const why = t(`compete.tournaments.${isDrawn(tournament) ? 'notSeeded' : 'noScore'}`)
		const someRanked = tournament.entries[0]?.qualifierScore !== null
		return (
			<Row
				testID={testID}
				leading={
					<YStack marginLeft={someRanked ? layout.rankWidth : 0}>
						<Avatar player={player} />
					</YStack>
				}
				title={player.displayName}
				subtitle={tournament.status === 'registration' ? undefined : why}
				highlighted={mine}
				{...press}
			/>
		)
	}
	const score = qualifierScore === null ? '' : format.number(qualifierScore)
	const title = rank === 1 ? t('compete.tournaments.champion') : ''
	return (
		<RankedRow
			testID={testID}
			layout={layout}
			rank={rank}
			player={player}
			figure={placed ? title : score}
			detail={placed ? t('compete.tournaments.seed', { seed }) : ''}
			{...press}
		/>
	)
}
