import type { ListedOrDeletedPlayer } from '@rhythm/core/contract/player'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsFriend } from '@/api/queries/friends'
import { Avatar, Flag, Icon, Text, Touchable, XStack, YStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { useMyId } from '@/stores/session'
import { medalOf, RankFigure } from './rank-figure'
import type { RowLayout } from './use-row-layout'

/** Largest first, each with the width of a letter on the wide side of average. */
const NAME_SIZES = [
	{ variant: 'strong', letter: 9.5 },
	{ variant: 'label', letter: 7.4 },
] as const

const FILLS_LINE = { flex: 1 }
const FITS_TEXT = { alignSelf: 'flex-start', maxWidth: '100%' } as const

export interface RowFrameProps {
	testID: string
	layout: RowLayout
	/** The row that a jump was aimed at. */
	sought?: boolean
	onPress?: () => void
	onLongPress?: () => void
}

interface RankedRowProps extends RowFrameProps {
	rank: number
	player: ListedOrDeletedPlayer
	/** For a player without an id who has not been deleted. */
	anonymousName?: string
	/** The rating or the score. */
	figure: string
	/** Beside the flag. */
	detail: string
	underRank?: ReactNode
	/** It goes beside the name where the figure is under the name. */
	underFigure?: ReactNode
}

function FriendMark(): ReactElement {
	const { t } = useTranslation()
	return <Icon name='account-heart' size='sm' tone='success' label={t('rankings.friend')} />
}

/** A player's place in a ranking or on a leaderboard. */
export function RankedRow({
	layout,
	rank,
	player,
	figure,
	detail,
	underRank,
	underFigure,
	anonymousName,
	sought = false,
	...press
}: RankedRowProps): ReactElement {
	const { t } = useTranslation()
	const mine = useMyId() === player.id
	const friend = useIsFriend(player.id)
	const name = player.id ? player.displayName : (anonymousName ?? t('rankings.deletedPlayer'))
	const beside = layout.figureBeside
	const besideName = !beside && underFigure
	const nameRoom = layout.nameRoom - (besideName ? SIZE.touch : 0)
	const nameSize = NAME_SIZES.find(({ letter }) => name.length * letter <= nameRoom)
	const nameText = (
		<Text
			testID='name'
			variant={nameSize?.variant ?? 'tag'}
			color={mine ? '$primary' : '$color'}
			numberOfLines={1}
			{...(besideName ? FILLS_LINE : FITS_TEXT)}
		>
			{name}
		</Text>
	)
	const figureText = (
		<Text testID='figure' variant='strong' color={`$${medalOf(rank) ?? 'color'}`}>
			{figure}
		</Text>
	)

	const { height, paddingRight, rankWidth } = layout

	return (
		<Touchable
			flexDirection='row'
			alignItems='center'
			gap='$sm'
			height={height}
			paddingLeft='$sm'
			paddingRight={paddingRight}
			backgroundColor={mine || sought ? '$highlight' : undefined}
			{...press}
		>
			{sought && (
				<YStack
					testID='sought'
					position='absolute'
					top={0}
					bottom={0}
					left={0}
					width='$indicator'
					backgroundColor='$primary'
				/>
			)}
			<YStack alignItems='center' width={rankWidth}>
				<RankFigure rank={rank} />
				{underRank}
			</YStack>
			<Avatar player={player} />
			<YStack flex={1}>
				{besideName ? (
					<XStack gap='$xs'>
						{nameText}
						{besideName}
					</XStack>
				) : (
					nameText
				)}
				<XStack gap='$xs'>
					{player.country !== undefined && <Flag country={player.country} />}
					{friend && <FriendMark />}
					{(detail !== '' || !beside) && (
						<Text variant='quiet' numberOfLines={1} flex={1}>
							{detail}
						</Text>
					)}
					{!beside && figureText}
				</XStack>
			</YStack>
			{beside && underFigure ? (
				<YStack alignItems='flex-end'>
					{figureText}
					{underFigure}
				</YStack>
			) : (
				beside && figureText
			)}
		</Touchable>
	)
}
