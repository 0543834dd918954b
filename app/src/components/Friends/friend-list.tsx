import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryList, SectionHeader } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { RelationButtons } from '@/components/Players/relation-buttons'
import { SIZE } from '@/configs/styling/tokens'
import { FriendRow } from './friend-row'
import type { ListItem, Request, Section } from './sections'

function Header({ section, count }: Section): ReactElement {
	const { t } = useTranslation()
	return (
		<SectionHeader
			testID={`section-${section}`}
			title={t(`friends.sections.${section}`)}
			count={count}
		/>
	)
}

function RequestRow({ request, player }: Request): ReactElement {
	return (
		<PlayerRow
			wrap
			testID={`${request}-${player.id}`}
			player={player}
			actions={<RelationButtons player={player} relation={request} />}
		/>
	)
}

function draw(item: ListItem, showsRating: boolean): ReactElement {
	if ('section' in item) return <Header {...item} />
	if ('request' in item) return <RequestRow {...item} />
	return <FriendRow friend={item} showsRating={showsRating} />
}

const keyOfItem = (item: ListItem): string => ('section' in item ? item.section : item.player.id)

function typeOfItem(item: ListItem): string {
	if ('section' in item) return 'section'
	return 'request' in item ? 'request' : 'friend'
}

interface FriendListProps extends Pick<
	ComponentProps<typeof QueryList<ListItem>>,
	'testID' | 'query' | 'rows' | 'empty' | 'ListHeaderComponent'
> {
	showsRatings?: boolean
}

/** Friends and requests under sticky headers. */
export function FriendList({ showsRatings = false, ...list }: FriendListProps): ReactElement {
	const headers = list.rows?.flatMap((item, index) => ('section' in item ? index : []))
	return (
		<QueryList
			{...list}
			recycleItems
			drawDistance={SIZE.row * 2}
			keyExtractor={keyOfItem}
			getItemType={typeOfItem}
			renderRow={(item) => draw(item, showsRatings)}
			stickyHeaderIndices={headers}
		/>
	)
}
