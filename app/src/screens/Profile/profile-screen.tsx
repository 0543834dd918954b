import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { hasStatus } from '@/api/errors'
import { usePlayerBests } from '@/api/queries/bests'
import { useRelation } from '@/api/queries/friends'
import { forgetPlayer, useProfile } from '@/api/queries/players'
import { useWatchedOnline } from '@/api/queries/players/watch'
import { AwardsRail } from '@/components/Awards/awards-rail'
import {
	EmptyState,
	Heading,
	QueryList,
	QueryState,
	YStack,
	type EmptyStateProps,
} from '@/components/common'
import { noScores, PlayerBestRow } from '@/components/Profile/best-scores'
import { ProfileSummary } from '@/components/Profile/profile-summary'
import { LatestSessions } from '@/components/Results/session-row'

const TOP_SCORES = 5

type ProfileProps = StaticScreenProps<{ playerId: string }>

export function ProfileScreen({ route }: ProfileProps): ReactElement {
	const { t } = useTranslation()
	const { playerId } = route.params
	const query = useProfile(playerId)
	const watchedOnline = useWatchedOnline(playerId)
	const navigation = useNavigation()
	const relation = useRelation(playerId)
	const blocked = relation === 'blocked'
	const gone = hasStatus(query.error, 404)
	const profile = query.data
	const visible = !gone && profile?.level !== undefined
	const withdrawn = gone || (profile !== undefined && !visible)
	const bests = usePlayerBests(playerId, visible)
	const hasScores = Boolean(bests.data?.length)

	useEffect(() => {
		if (withdrawn) forgetPlayer(playerId)
	}, [withdrawn, playerId])

	if (gone)
		return (
			<EmptyState
				icon='account-off-outline'
				title={t('players.gone')}
				hint={t('players.goneHint')}
			/>
		)
	if (!profile) return <QueryState query={query} />

	function whyEmpty(name: string): EmptyStateProps {
		if (visible) return noScores(t)
		if (blocked)
			return { icon: 'cancel', title: t('players.blocked'), hint: t('players.blockedHint') }
		return {
			icon: 'lock-outline',
			title: t('players.private'),
			hint: t('players.privateHint', { name }),
		}
	}

	return (
		<QueryList
			testID='profile'
			query={visible ? bests : query}
			rows={visible ? bests.data?.slice(0, TOP_SCORES) : []}
			keyExtractor={(best) => best.chart.id}
			renderRow={(best) => <PlayerBestRow best={best} player={profile} />}
			onEndReached={undefined}
			picture='square'
			empty={whyEmpty(profile.displayName)}
			ListHeaderComponent={
				<YStack gap='$sm'>
					<ProfileSummary profile={profile} watchedOnline={watchedOnline} />
					{visible && (
						<Heading
							testID='profile-bests'
							title={t('players.bests')}
							onPress={
								hasScores
									? () => navigation.navigate('BestScores', { playerId })
									: undefined
							}
						/>
					)}
				</YStack>
			}
			ListFooterComponent={
				<YStack gap='$md' paddingVertical='$md'>
					{relation === 'self' && <LatestSessions />}
					{visible && (
						<AwardsRail
							testID='profile-awards'
							title={t('awards.title')}
							playerId={playerId}
						/>
					)}
				</YStack>
			}
		/>
	)
}
