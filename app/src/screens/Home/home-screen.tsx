import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlayerBests } from '@/api/queries/bests'
import { refreshMatching } from '@/api/route-hooks'
import { BestRow, Heading, QueryList, YStack } from '@/components/common'
import { FriendsRail } from '@/components/Friends/friends-rail'
import { GameSessions } from '@/components/Home/game-sessions'
import { LevelCard } from '@/components/Home/level-card'
import { PasswordOffer } from '@/components/Home/password-offer'
import { ArcadeOffer } from '@/components/Privacy/arcade-offer'
import { useMyId } from '@/stores/session'

const SHOWN_BESTS = 10

export function HomeScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const playerId = useMyId()
	const bests = usePlayerBests(playerId)
	return (
		<QueryList
			testID='home'
			query={{ ...bests, refetch: refreshMatching }}
			rows={bests.data?.slice(0, SHOWN_BESTS)}
			keyExtractor={(best) => best.chart.id}
			renderRow={(best) => <BestRow best={best} />}
			onEndReached={undefined}
			picture='square'
			empty={{
				icon: 'music-note-outline',
				title: t('home.noScores'),
				hint: t('home.noScoresHint'),
				action: {
					testID: 'home-scan',
					icon: 'qrcode-scan',
					label: t('home.scanToPlay'),
					writes: true,
					onPress: () => navigation.navigate('Scan'),
				},
			}}
			ListHeaderComponent={
				<YStack gap='$md'>
					<YStack gap='$md' paddingHorizontal='$lg' paddingTop='$xs'>
						<PasswordOffer />
						<GameSessions />
						<ArcadeOffer />
						<LevelCard />
					</YStack>
					<FriendsRail />
					<Heading
						testID='home-bests'
						title={t('home.bests')}
						onPress={() => navigation.navigate('Profile', { playerId })}
					/>
				</YStack>
			}
		/>
	)
}
