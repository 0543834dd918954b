import type { ListedOrDeletedPlayer } from '@rhythm/core/contract/player'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsFriend } from '@/api/queries/friends'
import { Avatar, Flag, Icon, RowText, Touchable, YStack } from '@/components/common'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { useMyId } from '@/stores/session'
import { usePalette } from '@/stores/theme'
import { medalOf, RankFigure } from './rank-figure'
import type { RowLayout } from './use-row-layout'

/** Largest first, each with the width of a letter on the wide side of average. */
const NAME_SIZES = [
	{ variant: 'strong', letter: 9.5 },
	{ variant: 'label', letter: 7.4 },
] as const

// Plain views: a change of filter redraws every row at once, and the kit's stacks cost more each.
const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.sm },
	rank: { alignItems: 'center' },
	fill: { flex: 1 },
	start: { alignSelf: 'flex-start', maxWidth: '100%' },
	line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
	figure: { alignItems: 'flex-end' },
})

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
	const palette = usePalette()
	const mine = useMyId() === player.id
	const friend = useIsFriend(player.id)
	const name = player.id ? player.displayName : (anonymousName ?? t('rankings.deletedPlayer'))
	const beside = layout.figureBeside
	const besideName = !beside && underFigure
	const nameRoom = layout.nameRoom - (besideName ? SIZE.touch : 0)
	const nameSize = NAME_SIZES.find(({ letter }) => name.length * letter <= nameRoom)
	const nameText = (
		<RowText
			testID='name'
			variant={nameSize?.variant ?? 'tag'}
			tone={mine ? 'primary' : 'color'}
			numberOfLines={1}
			style={besideName ? styles.fill : styles.start}
		>
			{name}
		</RowText>
	)
	const figureText = (
		<RowText testID='figure' variant='strong' tone={medalOf(rank)}>
			{figure}
		</RowText>
	)

	const { height, paddingRight, rankWidth } = layout
	const backgroundColor = mine || sought ? palette.highlight : undefined

	return (
		<Touchable style={[styles.row, { height, paddingRight, backgroundColor }]} {...press}>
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
			<View style={[styles.rank, { width: rankWidth }]}>
				<RankFigure rank={rank} />
				{underRank}
			</View>
			<Avatar player={player} />
			<View style={styles.fill}>
				{besideName ? (
					<View style={styles.line}>
						{nameText}
						{besideName}
					</View>
				) : (
					nameText
				)}
				<View style={styles.line}>
					{player.country !== undefined && <Flag country={player.country} />}
					{friend && <FriendMark />}
					{(detail !== '' || !beside) && (
						<RowText variant='quiet' numberOfLines={1} style={styles.fill}>
							{detail}
						</RowText>
					)}
					{!beside && figureText}
				</View>
			</View>
			{beside && underFigure ? (
				<View style={styles.figure}>
					{figureText}
					{underFigure}
				</View>
			) : (
				beside && figureText
			)}
		</Touchable>
	)
}
