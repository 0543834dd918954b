import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlayerBests } from '@/api/queries/bests'
import { useProfile } from '@/api/queries/players'
import { Avatar, QueryList, QueryState, Row } from '@/components/common'
import { noScores, PlayerBestRow } from '@/components/Profile/best-scores'

export function BestScoresScreen({ route }: StaticScreenProps<{ playerId: string }>): ReactElement {
	const { t } = useTranslation()
	const { playerId } = route.params
	const profile = useProfile(playerId)
	const query = usePlayerBests(playerId)
	const player = profile.data
	if (!player) return <QueryState query={profile} picture='square' />
	return (
		<QueryList
			testID='best-scores'
			query={query}
			rows={query.data}
			keyExtractor={(best) => best.chart.id}
			renderRow={(best) => <PlayerBestRow best={best} player={player} />}
			picture='square'
			empty={noScores(t)}
			ListHeaderComponent={
				<Row
					testID='best-scores-of'
					leading={<Avatar player={player} />}
					title={player.displayName}
				/>
			}
		/>
	)
}
