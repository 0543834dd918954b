import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useGameSessions } from '@/api/queries/games'
import { QueryList } from '@/components/common'
import { GameCard } from '@/components/Games/game-card'

export function GamesScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const query = useGameSessions()
	return (
		<QueryList
			testID='games-signed-in'
			picture='square'
			query={query}
			rows={query.data}
			keyExtractor={({ id }) => id}
			renderRow={(game) => <GameCard game={game} />}
			empty={{
				icon: 'gamepad-variant-outline',
				title: t('settings.noGames'),
				hint: t('settings.noGamesHint'),
				action: {
					writes: true,
					testID: 'games-scan',
					label: t('common.scan'),
					onPress: () => navigation.navigate('Scan'),
				},
			}}
		/>
	)
}
