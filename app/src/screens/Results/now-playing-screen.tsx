import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useGameSessions } from '@/api/queries/games'
import { useNowPlaying, usePlaySession } from '@/api/queries/results'
import { ArcadeLink } from '@/components/Arcades/arcade-link'
import { Heading, IconButton, Text, XStack, YStack } from '@/components/common'
import { GameCard, SignOutButtons } from '@/components/Games/game-card'
import { Backdrop } from '@/components/Results/backdrop'
import { NowPlayingHead } from '@/components/Results/now-playing-head'
import { useWords } from '@/components/Results/result-facts'
import { describeCounts } from '@/components/Results/session-changes'
import { SessionPlays } from '@/components/Results/session-plays'
import { OfflineStrip } from '@/components/Shell/offline-strip'
import { SIZE, SPACE } from '@/configs/styling/tokens'

/** `tab` is the one that the dock was on, where a chart opens. */
type NowPlayingProps = StaticScreenProps<{ tab: string }>

export function NowPlayingScreen({ route }: NowPlayingProps): ReactElement {
	const words = useWords()
	const { t } = words
	const navigation = useNavigation()
	const insets = useSafeAreaInsets()
	const live = useNowPlaying()
	// The session stays on screen after a sign-out, which the next player in the queue can cause.
	const [playing, setPlaying] = useState(live)
	if (live && live !== playing) setPlaying(live)
	const query = usePlaySession(playing?.sessionId ?? null)
	const otherGames = useGameSessions().data?.filter(({ id }) => id !== playing?.game.id) ?? []
	// The backdrop is for the cover. The quiet lines that scroll up in its place could not be read on it.
	const [scrolled, setScrolled] = useState(false)
	const song = playing?.chart ?? playing?.result?.chart
	const device = playing?.game.device

	function openInTab(screen: 'Leaderboard' | 'Arcade', screenParams: object): void {
		const params = { screen, params: screenParams }
		navigation.dispatch(StackActions.popTo('Tabs', { screen: route.params.tab, params }))
	}
	const openChart = (chartId: string): void => openInTab('Leaderboard', { chartId })
	const openArcade = (arcadeId: string): void => openInTab('Arcade', { arcadeId })

	return (
		<YStack flex={1} paddingTop={insets.top} paddingBottom={insets.bottom}>
			{song && !scrolled && (
				<YStack position='absolute' top={0} left={0} right={0} height='45%'>
					<Backdrop id={song.songId} url={song.coverUrl} />
				</YStack>
			)}
			<XStack paddingHorizontal='$xs' minHeight='$row'>
				<IconButton
					testID='close-now-playing'
					icon='chevron-down'
					tone='color'
					label={t('results.session.close')}
					onPress={() => navigation.goBack()}
				/>
				<YStack
					testID='now-playing-device'
					flex={1}
					alignItems='center'
					marginRight={SIZE.touch}
				>
					<Text variant='caption' color='$color'>
						{t(live ? 'results.game.playingOn' : 'results.game.signedOut')}
					</Text>
					<Text
						variant='label'
						role='heading'
						aria-level={1}
						numberOfLines={2}
						textAlign='center'
						maxWidth='100%'
					>
						{device?.name}
					</Text>
					{device?.arcadeId && device.arcadeName && (
						<ArcadeLink
							id={device.arcadeId}
							name={device.arcadeName}
							tone='color'
							onOpen={openArcade}
						/>
					)}
				</YStack>
			</XStack>
			<SessionPlays
				testID='now-playing'
				query={query}
				unstarted={!playing?.sessionId}
				onScroll={({ nativeEvent }) =>
					setScrolled(nativeEvent.contentOffset.y > SIZE.control)
				}
				onOpenChart={openChart}
				head={
					<YStack gap='$lg' paddingBottom='$sm'>
						{playing && (
							<NowPlayingHead playing={live ?? { ...playing, chart: null }} />
						)}
						{live && (
							<YStack paddingHorizontal='$lg'>
								<SignOutButtons game={live.game} />
							</YStack>
						)}
						{query.data && (
							<YStack>
								<Heading
									testID='this-session'
									title={t('results.session.current')}
								/>
								<Text
									testID='session-counts'
									variant='quiet'
									paddingHorizontal='$lg'
									marginTop={-SPACE.sm}
								>
									{describeCounts(words, query.data)}
								</Text>
							</YStack>
						)}
					</YStack>
				}
				foot={
					<YStack paddingBottom='$lg'>
						{otherGames.map((game) => (
							<GameCard onOpenArcade={openArcade} key={game.id} game={game} />
						))}
					</YStack>
				}
			/>
			<OfflineStrip />
		</YStack>
	)
}
