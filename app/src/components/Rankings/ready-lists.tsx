import { BOARD_TYPES, type ListQuery } from '@rhythm/core/contract/rankings'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { YStack } from '@/components/common'
import { InViewContext, useIsInView } from '@/stores/screens'
import { listKey } from '@/utils/list-key'
import { RankingList } from './ranking-list'

/** Out of sight and reach but still laid out, which with `display: none` it would not be. */
const HIDDEN = Platform.select<object>({
	web: { visibility: 'hidden' },
	default: { opacity: 0, pointerEvents: 'none' },
})

interface Layers {
	lists: ListQuery[]
	/** Indexes into `lists`, the last shown first. */
	recent: number[]
}

/** The list, and those that are one tap from it. */
function startingWith(list: ListQuery): Layers {
	const otherTypes = BOARD_TYPES.filter((type) => type !== list.type)
	const lists = [
		list,
		{ ...list, padOnly: !list.padOnly },
		...otherTypes.map((type) => ({ ...list, type })),
	]
	return { lists, recent: [...lists.keys()] }
}

/** A list that no layer holds takes the one that was shown longest ago, and reuses its rows. */
function afterShowing(list: ListQuery, { lists, recent }: Layers): Layers {
	const held = lists.findIndex((each) => listKey(each) === listKey(list))
	const front = held >= 0 ? held : (recent.at(-1) ?? 0)
	return {
		lists: lists.map((each, index) => (index === front && held < 0 ? list : each)),
		recent: [front, ...recent.filter((index) => index !== front)],
	}
}

function Layer({ list, inFront }: { list: ListQuery; inFront: boolean }): ReactElement {
	const inView = useIsInView() && inFront
	return (
		<YStack aria-hidden={!inFront} position='absolute' inset={0} style={!inFront && HIDDEN}>
			<InViewContext value={inView}>
				<RankingList list={list} />
			</InViewContext>
		</YStack>
	)
}

/**
 * Shows one list, and keeps a few others drawn out of sight, each as it was left. Drawing a
 * screenful of rows is most of what a change of filter costs on a slow phone.
 */
export function ReadyLists({ list }: { list: ListQuery }): ReactElement {
	const [layers, setLayers] = useState(() => startingWith(list))
	const [front] = layers.recent
	if (!layers.lists.some((each, index) => index === front && listKey(each) === listKey(list))) {
		setLayers(afterShowing(list, layers))
	}
	// The screen opens with its own list alone.
	const hasOpened = useDeferredValue(true, false)

	return (
		<YStack flex={1}>
			{layers.lists.map(
				(each, index) =>
					(hasOpened || index === front) && (
						<Layer key={index} list={each} inFront={index === front} />
					),
			)}
		</YStack>
	)
}
