import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { BOARD_TYPES, type Board } from '@rhythm/core/contract/rankings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { TabSwipe, XStack, YStack } from '@/components/common'
import { BoardHistory } from '@/components/RankHistory/board-history'
import { GameTypeTabs } from '@/components/Rankings/game-type-tabs'
import { PadOnlyButton } from '@/components/Rankings/pad-only-button'
import { OwnerRow } from '@/components/Rating/owner-row'

type RankHistoryProps = StaticScreenProps<{ playerId: string; board: Board }>

export function RankHistoryScreen({ route }: RankHistoryProps): ReactElement {
	const { playerId, board } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const change = (to: Partial<Board>): void =>
		navigation.setParams({ board: { ...board, ...to } })

	return (
		<YStack testID='rank-history' flex={1}>
			<OwnerRow playerId={playerId} detail={t('rankings.history.span')} />
			<GameTypeTabs
				testID='history-type'
				value={board.type}
				onChange={(type) => change({ type })}
			/>
			<TabSwipe values={BOARD_TYPES} value={board.type} onChange={(type) => change({ type })}>
				<ScrollView>
					<XStack paddingHorizontal='$lg'>
						<PadOnlyButton
							value={board.padOnly}
							onChange={(padOnly) => change({ padOnly })}
						/>
					</XStack>
					<BoardHistory playerId={playerId} board={board} />
				</ScrollView>
			</TabSwipe>
		</YStack>
	)
}
