import { useNavigation } from '@react-navigation/native'
import type { ListQuery, OwnStanding } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useMe } from '@/api/queries/account'
import { Avatar, Icon, Text, Touchable, XStack, YStack } from '@/components/common'
import { Dock } from '@/components/Dock/dock'
import { LINE_HEIGHT } from '@/configs/styling/fonts'
import { SPACE } from '@/configs/styling/tokens'
import { setRankingFilters } from '@/stores/ranking-filters'
import { useMyId } from '@/stores/session'
import type { Target } from './jump'
import { ListMeSwitch } from './list-me-switch'
import { Standing } from './own-standing'

/** That of a ranked player's three lines, so that a change of filter does not resize the list. */
const HEIGHT = LINE_HEIGHT.lg + LINE_HEIGHT.sm + LINE_HEIGHT.xs + 2 * SPACE.xs + SPACE.xxs
/** On a narrower screen the words need the picture's place. */
const ROOM_FOR_AVATAR = 375

interface OwnRowProps {
	list: ListQuery
	me: OwnStanding
	total: number
	onGoTo: (target: Target) => void
}

function shareOf({ rank, rating, bestCount }: OwnStanding, total: number): number {
	if (rating === null) return bestCount / BESTS_TO_RANK
	return rank === null ? 0 : 1 - (rank - 1) / total
}

/** A tap goes to your row, to your own place's list, or to the songs that would rank you. */
export function OwnRow({ list, me, total, onGoTo }: OwnRowProps): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const playerId = useMyId()
	const account = useMe().data
	const { width, fontScale } = useWindowDimensions()
	const roomy = width / fontScale >= ROOM_FOR_AVATAR

	function go(): void {
		if (me.rank !== null) onGoTo({ rank: me.rank, playerId })
		else if (me.rating !== null) setRankingFilters({ place: null })
		else navigation.navigate('Tabs', { screen: 'SongsTab' })
	}

	if (account && me.leftOffAsPrivate && me.rating !== null) {
		return (
			<Dock testID='own-row'>
				<ListMeSwitch account={account} />
			</Dock>
		)
	}
	return (
		<Dock testID='own-row' share={shareOf(me, total)}>
			<XStack>
				<Touchable
					testID='go-to-me'
					accessibilityHint={me.rank === null ? undefined : t('rankings.own.goHint')}
					flex={1}
					onPress={go}
				>
					<XStack minHeight={HEIGHT} gap='$sm' paddingLeft='$md' paddingVertical='$xs'>
						{account && roomy && <Avatar player={account} />}
						<YStack flex={1} aria-live='polite'>
							<Standing list={list} me={me} total={total} />
						</YStack>
					</XStack>
				</Touchable>
				{me.rank !== null && (
					<Touchable
						testID='open-climb'
						feedback='shrink'
						aria-label={t('climb.title')}
						onPress={() => navigation.navigate('Climb', { list })}
					>
						<YStack
							minWidth='$row'
							minHeight='$row'
							alignItems='center'
							justifyContent='center'
						>
							<Icon name='stairs-up' tone='primary' />
							<Text variant='tag' color='$primary'>
								{t('climb.title')}
							</Text>
						</YStack>
					</Touchable>
				)}
			</XStack>
		</Dock>
	)
}
