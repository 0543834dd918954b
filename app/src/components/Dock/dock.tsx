import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNowPlaying } from '@/api/queries/results'
import { Cover, GAME_TYPE_ICONS, Icon, Touchable, XStack, YStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { chooseDock, offerOwnRow, useIsGameInFront } from '@/stores/dock'
import { useIsInView } from '@/stores/screens'
import { DockFrame, type DockProps } from './dock-frame'

/**
 * Docks a screen's own row above the tab bar. There is one place there, so in a game the row takes
 * turns with `GameDock`, and each has a button that brings back the other.
 */
export function Dock({ children, ...frame }: PropsWithChildren<DockProps>): ReactElement | null {
	const { t } = useTranslation()
	const inView = useIsInView()
	const playing = useNowPlaying()
	const gameInFront = useIsGameInFront()
	useLayoutEffect(() => (inView ? offerOwnRow() : undefined), [inView])

	if (playing && (gameInFront || !inView)) return null
	const song = playing?.chart ?? playing?.result?.chart
	return (
		<DockFrame {...frame}>
			<XStack>
				<YStack flex={1}>{children}</YStack>
				{playing && (
					<Touchable
						testID='dock-show-game'
						feedback='shrink'
						aria-label={t('results.dock.showGame')}
						onPress={() => chooseDock('game')}
					>
						<YStack
							width='$control'
							height='$touch'
							alignItems='center'
							justifyContent='center'
							borderLeftWidth={SIZE.hairline}
							borderColor='$borderColor'
						>
							{song ? (
								<Cover id={song.songId} url={song.coverUrl} size='xs' />
							) : (
								<Icon
									name={GAME_TYPE_ICONS[playing.game.device.gameType]}
									tone='primary'
								/>
							)}
						</YStack>
					</Touchable>
				)}
			</XStack>
		</DockFrame>
	)
}
