import type { GameSession } from '@rhythm/core/contract/game-sign-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { signOutOfGame } from '@/api/mutations/games'
import { useIsWriting } from '@/api/write'
import { ArcadeLink } from '@/components/Arcades/arcade-link'
import { Button, Card, GAME_TYPE_ICONS, Icon, Text, XStack, YStack } from '@/components/common'
import { askToCutOff, signOut } from './sign-out'

export function SignOutButtons({ game }: { game: GameSession }): ReactElement {
	const { t } = useTranslation()
	const signingOut = useIsWriting(signOutOfGame, ({ id }) => id === game.id)
	return (
		<XStack gap='$sm'>
			<Button
				compact
				grow
				writes
				testID='game-sign-out'
				label={t('results.game.signOut')}
				aria-label={t('results.game.signOutOf', { device: game.device.name })}
				busy={signingOut}
				onPress={() => signOut(game)}
			/>
			<Button
				compact
				grow
				writes
				testID='game-not-me'
				variant='plain'
				tone='danger'
				label={t('results.game.notMe')}
				onPress={() => askToCutOff(game)}
			/>
		</XStack>
	)
}

interface GameCardProps {
	game: GameSession
	onOpenArcade?: (arcadeId: string) => void
}

export function GameCard({ game, onOpenArcade }: GameCardProps): ReactElement {
	const { t } = useTranslation()
	const { device } = game
	return (
		<Card testID='game-session' marginHorizontal='$lg' marginTop='$md' padding='$md'>
			<XStack gap='$md'>
				<Icon name={GAME_TYPE_ICONS[device.gameType]} tone='success' />
				<YStack flex={1}>
					<Text variant='tag' color='$success'>
						{t('results.game.signedInTo')}
					</Text>
					<Text variant='strong' numberOfLines={2}>
						{device.name}
					</Text>
					{device.arcadeId && device.arcadeName ? (
						<ArcadeLink
							id={device.arcadeId}
							name={device.arcadeName}
							onOpen={onOpenArcade}
						/>
					) : (
						<Text variant='quiet'>
							{t(`common.locationType.${device.locationType}`)}
						</Text>
					)}
				</YStack>
			</XStack>
			<SignOutButtons game={game} />
		</Card>
	)
}
