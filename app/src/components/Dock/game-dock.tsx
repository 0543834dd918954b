import type { NowPlaying, PlayResult } from '@rhythm/core/contract/results'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { MAX_SCORE } from '@rhythm/core/rules/scoring'
import { useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useNowPlaying } from '@/api/queries/results'
import {
	ChartName,
	Cover,
	GAME_TYPE_ICONS,
	GradeBadge,
	IconButton,
	IconDisc,
	Text,
	Touchable,
	XStack,
	YStack,
} from '@/components/common'
import { signOut } from '@/components/Games/sign-out'
import { Facts, WhyItFell } from '@/components/Results/facts'
import { bestFact, placeFact, ratingFacts, useWords } from '@/components/Results/result-facts'
import { chooseDock, showNewResult, useHasOwnRow, useIsGameInFront } from '@/stores/dock'
import { DockFrame } from './dock-frame'

function Result({ result }: { result: PlayResult }): ReactElement {
	const words = useWords()
	return (
		<XStack gap='$xs' alignItems='flex-start'>
			<YStack flex={1}>
				<Facts testID='dock' facts={[bestFact(words, result), placeFact(words, result)]} />
				<Facts testID='dock' facts={ratingFacts(words, result)} />
			</YStack>
			<YStack testID='dock-grade' paddingTop='$xxs'>
				<GradeBadge grade={result.grade} />
			</YStack>
		</XStack>
	)
}

/** It takes a song in progress or a result, and shows the device while there is neither. */
function Contents({
	game: { device },
	chart,
	result,
}: Omit<NowPlaying, 'sessionId'>): ReactElement {
	const { t, format } = useWords()
	const song = chart ?? result?.chart
	return (
		<XStack minHeight='$row' gap='$md' paddingLeft='$md' paddingVertical='$xs'>
			{song ? (
				<Cover id={song.songId} url={song.coverUrl} />
			) : (
				<IconDisc icon={GAME_TYPE_ICONS[device.gameType]} />
			)}
			<YStack flex={1} aria-live='polite'>
				<XStack gap='$sm' justifyContent='space-between'>
					<Text testID='dock-title' variant='strong' numberOfLines={1} flexShrink={1}>
						{song ? songTitle(song) : device.name}
					</Text>
					{chart && (
						<Text variant='tag' color='$success'>
							{t('results.dock.playing')}
						</Text>
					)}
					{result && (
						<Text testID='dock-score' variant='strong'>
							{format.number(result.score)}
						</Text>
					)}
				</XStack>
				{chart && <ChartName chart={chart} detail={chart.artist} />}
				{result && <Result result={result} />}
				{!song && <Text variant='quiet'>{t('results.dock.signedIn')}</Text>}
			</YStack>
		</XStack>
	)
}

/** A result that was already there when the game first showed is not news. */
function useShowNewResults(playing: NowPlaying | null): void {
	const resultId = playing ? (playing.result?.id ?? 'none yet') : null
	const previous = useRef(resultId)
	const hasResult = Boolean(playing?.result)
	useEffect(() => {
		if (hasResult && previous.current !== null && previous.current !== resultId) showNewResult()
		previous.current = resultId
	}, [resultId, hasResult])
}

/** The game that the player is in, above the tab bar: its song in progress, or its last result. */
export function GameDock({ onOpen }: { onOpen: () => void }): ReactElement | null {
	const { t } = useTranslation()
	const playing = useNowPlaying()
	const sharesPlace = useHasOwnRow()
	const inFront = useIsGameInFront()
	useShowNewResults(playing)

	if (!playing || (sharesPlace && !inFront)) return null
	const { game, chart } = playing
	const result = chart ? null : playing.result
	return (
		<DockFrame testID='game-dock' share={(result?.score ?? 0) / MAX_SCORE}>
			<XStack>
				<Touchable
					testID='open-now-playing'
					accessibilityHint={t('results.dock.open')}
					flex={1}
					onPress={onOpen}
				>
					<Contents game={game} chart={chart} result={result} />
				</Touchable>
				{sharesPlace && (
					<IconButton
						testID='dock-show-own-row'
						icon='podium'
						label={t('results.dock.showOwnRow')}
						onPress={() => chooseDock('ownRow')}
					/>
				)}
				<IconButton
					writes
					testID='dock-sign-out'
					icon='logout'
					label={t('results.game.signOutOf', { device: game.device.name })}
					onPress={() => signOut(game)}
				/>
			</XStack>
			{result && (
				<WhyItFell
					testID='dock-why'
					play={result}
					paddingHorizontal='$md'
					paddingBottom='$xs'
				/>
			)}
		</DockFrame>
	)
}
