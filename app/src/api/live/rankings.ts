import { useNavigation } from '@react-navigation/native'
import { getMe } from '@rhythm/core/contract/accounts'
import { getRankings, listPasses, markPassesSeen, type Pass } from '@rhythm/core/contract/rankings'
import { useTranslation } from 'react-i18next'
import { call } from '@/api/client'
import { refreshRankings } from '@/api/queries/rankings'
import { queryClient } from '@/api/query-client'
import { keyOf, refresh } from '@/api/route-hooks'
import { useFrame } from '@/services/socket'
import { setRankingFilters } from '@/stores/ranking-filters'
import { showAlert } from './alerts'

/** The server keeps a pass until it is marked seen, so the next socket tries again. */
function leaveForNextSocket(): void {}

export function useRankingsLive(): void {
	const { t } = useTranslation()
	const navigation = useNavigation()

	function openFriendsRanking({ type, padOnly }: Pass): void {
		setRankingFilters({ type, padOnly, scope: 'friends' })
		navigation.navigate(
			'Tabs',
			{ screen: 'RankingsTab', params: { screen: 'Rankings', pop: true } },
			{ pop: true },
		)
	}

	async function tellOf(passes: Pass[]): Promise<void> {
		const [newest, ...others] = passes
		if (!newest) return
		// Just after a sign-in, the switch for this alert may not have arrived yet.
		await queryClient.ensureQueryData({ queryKey: keyOf(getMe), queryFn: () => call(getMe) })
		const name = newest.player.displayName
		showAlert({
			kind: 'friendPassed',
			text:
				others.length === 0
					? t('rankings.passed', { name })
					: t('rankings.passedBySeveral', { name, count: others.length }),
			onOpen: () => openFriendsRanking(newest),
		})
		await call(markPassesSeen, { body: { playerIds: passes.map(({ player }) => player.id) } })
	}

	function catchUp(): void {
		call(listPasses)
			.then(({ rows }) => tellOf(rows))
			.catch(leaveForNextSocket)
	}

	useFrame('play.recorded', refreshRankings)
	useFrame('me.changed', refreshRankings)
	useFrame('friendship.update', () => void refresh(getRankings))
	useFrame('socket.opened', catchUp)
	useFrame('resync', catchUp)
	useFrame('ranking.passed', ({ pass }) => {
		refreshRankings()
		tellOf([pass]).catch(leaveForNextSocket)
	})
}
