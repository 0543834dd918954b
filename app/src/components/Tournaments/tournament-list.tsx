import { useNavigation } from '@react-navigation/native'
import type { ListedTournament } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTournaments } from '@/api/queries/tournaments'
import { Icon, IconDisc, QueryList, Row, Text, XStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { STATUS_LOOKS, StatusChip } from './status-chip'

function TournamentRow({ tournament }: { tournament: ListedTournament }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const { id, name, status, startsAt, entered } = tournament
	return (
		<Row
			wrap
			testID='tournament-row'
			leading={<IconDisc icon={STATUS_LOOKS[status].icon} />}
			title={name}
			subtitle={
				<XStack flexWrap='wrap' columnGap='$sm' marginTop='$xxs'>
					<StatusChip status={status} />
					<Text variant='quiet'>{format.date(startsAt)}</Text>
				</XStack>
			}
			trailing={
				entered && (
					<Icon
						name='check-circle'
						tone='success'
						label={t('compete.tournaments.entered')}
					/>
				)
			}
			onPress={() => navigation.navigate('Tournament', { tournamentId: id })}
		/>
	)
}

export function TournamentList(): ReactElement {
	const { t } = useTranslation()
	const query = useTournaments()
	return (
		<QueryList
			testID='tournament-list'
			query={query}
			rows={query.data}
			keyExtractor={({ id }) => id}
			renderRow={(tournament) => <TournamentRow tournament={tournament} />}
			empty={{
				icon: 'tournament',
				title: t('compete.tournaments.empty'),
				hint: t('compete.tournaments.emptyHint'),
			}}
		/>
	)
}
