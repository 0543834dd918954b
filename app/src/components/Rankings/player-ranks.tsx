import { useNavigation } from '@react-navigation/native'
import type { Board, BoardRanks } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlayerRanks } from '@/api/queries/rankings'
import {
	Card,
	Divider,
	Heading,
	Icon,
	QueryState,
	Row,
	Spinner,
	Text,
	XStack,
	YStack,
} from '@/components/common'
import { useFormat } from '@/locales/format'
import { useRankingFilters } from '@/stores/ranking-filters'
import { useMyId } from '@/stores/session'
import { GameTypeTabs } from './game-type-tabs'
import { PadOnlyButton } from './pad-only-button'

const PLACES = ['world', 'country', 'region'] as const

function Placings({ ranks }: { ranks: BoardRanks }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	return (
		<XStack flexWrap='wrap' gap='$md' alignItems='flex-start'>
			{PLACES.map(
				(scope) =>
					ranks[scope] && (
						<YStack key={scope} testID={`ranks-${scope}`} flexGrow={1}>
							<Text variant='caption'>{t(`rankings.scope.${scope}`)}</Text>
							<Text variant='title' color={scope === 'world' ? '$primary' : '$color'}>
								{t('rankings.rank', { rank: format.number(ranks[scope].rank) })}
							</Text>
							<Text variant='caption'>
								{t('rankings.ofTotal', {
									total: format.number(ranks[scope].total),
								})}
							</Text>
						</YStack>
					),
			)}
		</XStack>
	)
}

/** A profile's ranks on each board, and the ways to the reasons and the history behind them. */
export function PlayerRanks({ playerId }: { playerId: string }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const navigation = useNavigation()
	const mine = useMyId() === playerId
	// Opens on the board of the Rankings tab, so that the rank here is the one in the row.
	const [{ type, padOnly }, setBoard] = useState<Board>(useRankingFilters())
	const query = usePlayerRanks(playerId)
	const ranks = query.data?.find((row) => row.type === type && row.padOnly === padOnly)
	const unranked = t(mine ? 'rankings.own.unranked' : 'rankings.unranked', {
		needed: BESTS_TO_RANK,
	})

	return (
		<YStack testID='player-ranks' paddingBottom='$md'>
			<XStack justifyContent='space-between' paddingRight='$sm'>
				<Heading testID='player-ranks-heading' title={t('rankings.ranks')} />
				<PadOnlyButton
					value={padOnly}
					onChange={(value) => setBoard({ type, padOnly: value })}
				/>
			</XStack>
			<Card marginHorizontal='$lg' padding='$none' gap='$none'>
				<GameTypeTabs
					testID='ranks-type'
					value={type}
					onChange={(value) => setBoard({ type: value, padOnly })}
				/>
				<YStack minHeight='$tile' justifyContent='center' padding='$lg'>
					{ranks && <Placings ranks={ranks} />}
					{!ranks && query.data && <Text color='$muted'>{unranked}</Text>}
					{!query.data && (query.isFetching ? <Spinner /> : <QueryState query={query} />)}
				</YStack>
				<Divider />
				<Row
					testID='open-rating'
					title={t('rankings.why.title')}
					trailing={
						<XStack>
							{ranks && <Text variant='strong'>{format.rating(ranks.rating)}</Text>}
							<Icon name='chevron-right' tone='muted' />
						</XStack>
					}
					onPress={() =>
						navigation.navigate('Rating', { playerId, board: { type, padOnly } })
					}
				/>
				<Divider />
				<Row
					testID='open-rank-history'
					title={t('rankings.history.title')}
					trailing={<Icon name='chevron-right' tone='muted' />}
					onPress={() =>
						navigation.navigate('RankHistory', { playerId, board: { type, padOnly } })
					}
				/>
			</Card>
		</YStack>
	)
}
