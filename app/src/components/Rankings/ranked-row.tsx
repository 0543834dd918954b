import type { ListedOrDeletedPlayer } from '@rhythm/core/contract/player'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsFriend } from '@/api/queries/friends'
import { Avatar, Flag, Icon, Text, Touchable, XStack, YStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { useMyId } from '@/stores/session'
import { medalOf, RankFigure } from './rank-figure'
import type { RowLayout } from './use-row-layout'

/** Of a letter in a bold name, on the wide side of average. */
const LETTER_WIDTH = 9.5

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
	/** The rating or the score. */
	figure: string
	/** Beside the flag. */
	detail?: ReactNode
	underRank?: ReactNode
	/** It goes beside the name where the figure is under the name. */
	underFigure?: ReactNode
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
	sought = false,
	...press
}: RankedRowProps): ReactElement {
	const { t } = useTranslation()
	const mine = useMyId() === player.id
	const friend = useIsFriend(player.id)
	const name = player.id ? player.displayName : t('rankings.deletedPlayer')
	const beside = layout.figureBeside
	const nameRoom = layout.nameRoom - (!beside && underFigure ? SIZE.touch : 0)
	const figureText = (
		<Text testID='figure' variant='strong' color={`$${medalOf(rank) ?? 'color'}`}>
			{figure}
		</Text>
	)

	return (
		<Touchable {...press}>
			<XStack
				height={layout.height}
				gap='$sm'
				paddingLeft='$sm'
				paddingRight={layout.paddingRight}
				backgroundColor={mine || sought ? '$highlight' : undefined}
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
				<YStack width={layout.rankWidth} alignItems='center'>
					<RankFigure rank={rank} />
					{underRank}
				</YStack>
				<Avatar player={player} />
				<YStack flex={1}>
					<XStack justifyContent='space-between' gap='$xs'>
						<Text
							testID='name'
							flexShrink={1}
							variant={name.length * LETTER_WIDTH > nameRoom ? 'label' : 'strong'}
							color={mine ? '$primary' : '$color'}
							numberOfLines={1}
						>
							{name}
						</Text>
						{!beside && underFigure}
					</XStack>
					<XStack gap='$xs'>
						{player.country !== undefined && <Flag country={player.country} />}
						{friend && (
							<Icon
								name='account-heart'
								size='sm'
								tone='success'
								label={t('rankings.friend')}
							/>
						)}
						<XStack flex={1} gap='$xs'>
							{detail}
						</XStack>
						{!beside && figureText}
					</XStack>
				</YStack>
				{beside && (
					<YStack alignItems='flex-end'>
						{figureText}
						{underFigure}
					</YStack>
				)}
			</XStack>
		</Touchable>
	)
}
