import { useWindowDimensions } from 'react-native'
import { PICTURE_SIZE, SIZE, SPACE } from '@/configs/styling/tokens'
import { rankColumnWidth } from './rank-figure'

const FIGURE_WIDTH = 72
/** Enough for most names. With less, the figure moves under the name. */
const ROOM_FOR_NAME = 130

export interface RowLayout {
	height: number
	rankWidth: number
	paddingRight: number
	figureBeside: boolean
	/** In points of text at its normal size. */
	nameRoom: number
}

/** Shares the screen's width between rank, name and figure, the same for each row of a list. */
export function useRowLayout(lastRank: number, paddingRight: number = SPACE.lg): RowLayout {
	const { width, fontScale } = useWindowDimensions()
	const rankWidth = rankColumnWidth(lastRank, fontScale)
	const room = (width - rankWidth - PICTURE_SIZE.sm - 3 * SPACE.sm - paddingRight) / fontScale
	const figureBeside = room - FIGURE_WIDTH >= ROOM_FOR_NAME
	return {
		height: Math.round(SIZE.row * Math.max(fontScale, 1)),
		rankWidth,
		paddingRight,
		figureBeside,
		nameRoom: figureBeside ? room - FIGURE_WIDTH : room,
	}
}
