import type { GameSession } from '@rhythm/core/contract/game-sign-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { signOutOfGame } from '@/api/mutations/games'
import { useGameSessions } from '@/api/queries/games'
import { useIsWriting } from '@/api/write'
import { Button, Card, GAME_TYPE_ICONS, Icon, Text, XStack, YStack } from '@/components/common'

export function GameCard({ game }: { game: GameSession }): ReactElement {
	const { t } = useTranslation()
	const { device } = game
	const signingOut = useIsWriting(signOutOfGame, ({ id }) => id === game.id)
	return (
		<Card testID='game-session' borderColor='$success' padding='$md'>
			<XStack gap='$md'>
				<Icon name={GAME_TYPE_ICONS[device.gameType]} tone='success' />
				<YStack flex={1}>
					<Text variant='tag' color='$success'>
						{t('home.signedInTo')}
					</Text>
					<Text variant='strong' numberOfLines={2}>
						{device.name}
					</Text>
					<Text variant='quiet' numberOfLines={1}>
						{device.arcadeName ?? t(`common.locationType.${device.locationType}`)}
					</Text>
				</YStack>
				<Button
					compact
					writes
					testID='game-sign-out'
					tone='success'
					label={t('home.signOut')}
					aria-label={t('home.signOutOf', { device: device.name })}
					busy={signingOut}
					onPress={() => signOutOfGame(game)}
				/>
			</XStack>
		</Card>
	)
}

/** Signing out takes one tap and asks nothing, since someone is next in the queue. */
export function GameSessions(): ReactElement {
	const games = useGameSessions().data ?? []
	return (
		<>
			{games.map((game) => (
				<GameCard key={game.id} game={game} />
			))}
		</>
	)
}
