import { useNavigation } from '@react-navigation/native'
import type { Profile } from '@rhythm/core/contract/players'
import { BOARD_TYPES, type Board } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlayerRanks, useRatingBreakdown } from '@/api/queries/rankings'
import { usePassPlayer } from '@/components/Climb/use-pass-player'
import {
	Button,
	FilterButton,
	GAME_TYPE_ICONS,
	Icon,
	IconButton,
	QueryState,
	showActions,
	Spinner,
	Text,
	Touchable,
	XStack,
	YStack,
} from '@/components/common'
import { PadOnlyButton } from '@/components/Rankings/pad-only-button'
import { RankColumns } from '@/components/Results/rank-column'
import { LocalRanks, RatingFigure, WorldRank } from '@/components/Results/standing'
import { SPACE } from '@/configs/styling/tokens'
import { useRankingFilters } from '@/stores/ranking-filters'
import { useMyId } from '@/stores/session'

const BOARD_ICONS = { all: 'music-box-multiple-outline', ...GAME_TYPE_ICONS } as const

interface OnBoard {
	playerId: string
	board: Board
}

function OwnRating({ playerId, board, rating }: OnBoard & { rating?: number }): ReactElement {
	const bestCount = useRatingBreakdown(playerId, board).data?.bestCount
	return <RatingFigure testID='profile' rating={rating} bestCount={bestCount} />
}

function Rating(props: OnBoard & { rating?: number }): ReactElement {
	const { playerId, board, rating } = props
	const { t } = useTranslation()
	const navigation = useNavigation()
	const mine = useMyId() === playerId
	return (
		<Touchable
			testID='open-rating'
			accessibilityHint={t('rankings.why.title')}
			onPress={() => navigation.navigate('Rating', { playerId, board })}
		>
			<XStack alignItems='flex-start' marginRight={-SPACE.sm}>
				{mine ? (
					<OwnRating {...props} />
				) : (
					<RatingFigure testID='profile' rating={rating} />
				)}
				<YStack paddingTop='$xl'>
					<Icon name='chevron-right' tone='primary' />
				</YStack>
			</XStack>
		</Touchable>
	)
}

function BoardBar({
	playerId,
	board,
	onChange,
}: OnBoard & { onChange: (board: Board) => void }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()

	function chooseType(): void {
		showActions({
			title: t('results.standing.board'),
			actions: BOARD_TYPES.map((type) => ({
				testID: `ranks-type-${type}`,
				icon: BOARD_ICONS[type],
				label: t(`rankings.board.${type}`),
				onPress: () => onChange({ ...board, type }),
			})),
		})
	}

	return (
		<XStack paddingHorizontal='$sm' justifyContent='space-between' alignItems='flex-start'>
			<XStack flex={1} flexWrap='wrap'>
				<FilterButton
					opens
					active
					testID='ranks-type'
					icon={BOARD_ICONS[board.type]}
					label={t(`rankings.board.${board.type}`)}
					onPress={chooseType}
				/>
				<PadOnlyButton
					value={board.padOnly}
					onChange={(padOnly) => onChange({ ...board, padOnly })}
				/>
			</XStack>
			<IconButton
				testID='open-rank-history'
				icon='chart-line'
				label={t('rankings.history.title')}
				onPress={() => navigation.navigate('RankHistory', { playerId, board })}
			/>
		</XStack>
	)
}

/** A player's ranks and rating on one board, and the ways to the scores and the history behind them. */
export function ProfileRanks({ profile }: { profile: Profile }): ReactElement {
	const { t } = useTranslation()
	const passPlayer = usePassPlayer()
	const playerId = profile.id
	const mine = useMyId() === playerId
	// Opens on the board of the Rankings tab, so that the rank here is the one in the row.
	const filters = useRankingFilters()
	const [board, setBoard] = useState<Board>({ type: filters.type, padOnly: filters.padOnly })
	const isBoard = ({ type, padOnly }: Board): boolean =>
		type === board.type && padOnly === board.padOnly
	const query = usePlayerRanks(playerId)
	const ranks = query.data?.find(isBoard)
	const unranked = t(mine ? 'rankings.own.unranked' : 'rankings.unranked', {
		needed: BESTS_TO_RANK,
	})

	return (
		<YStack testID='player-ranks' gap='$xs'>
			<YStack minHeight='$tile' justifyContent='center' gap='$md' paddingHorizontal='$lg'>
				{query.data && (
					<XStack alignItems='flex-start' justifyContent='space-between' gap='$sm'>
						{ranks ? (
							<WorldRank testID='ranks-world' world={ranks.world} />
						) : (
							<Text color='$muted' flex={1}>
								{unranked}
							</Text>
						)}
						<Rating playerId={playerId} board={board} rating={ranks?.rating} />
					</XStack>
				)}
				{ranks && (
					<RankColumns>
						<LocalRanks testID='ranks' ranks={ranks} place={profile} />
						{!mine && (
							<YStack alignSelf='center'>
								<Button
									compact
									testID='pass-player'
									icon='stairs-up'
									label={t('climb.pass')}
									onPress={() =>
										passPlayer(
											profile,
											isBoard(filters)
												? undefined
												: { ...board, scope: 'world' },
										)
									}
								/>
							</YStack>
						)}
					</RankColumns>
				)}
				{!query.data && (query.isFetching ? <Spinner /> : <QueryState query={query} />)}
			</YStack>
			<BoardBar playerId={playerId} board={board} onChange={setBoard} />
		</YStack>
	)
}
