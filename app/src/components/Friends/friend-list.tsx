import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryList, SectionHeader } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { RelationButtons } from '@/components/Players/relation-buttons'
import { SIZE } from '@/configs/styling/tokens'
import { ArcadeHeader } from './arcade-header'
import { FoundRow } from './found-row'
import { FriendRow } from './friend-row'
import type { ListItem, Request, Section } from './sections'

function Header({ section, count }: Section): ReactElement {
	const { t } = useTranslation()
	return (
		<SectionHeader
			testID={`section-${section}`}
			title={t(`friends.sections.${section}`)}
			count={section === 'nearby' ? undefined : count}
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
	if ('section' in item)
		return item.section === 'arcade' ? <ArcadeHeader {...item} /> : <Header {...item} />
	if ('request' in item) return <RequestRow {...item} />
	if ('rank' in item) return <FoundRow player={item.player} rank={item.rank} />
	return <FriendRow friend={item} showsRating={showsRating} />
}

function keyOfItem(item: ListItem): string {
	if (!('section' in item)) return item.player.id
	return item.section === 'arcade' ? item.arcade.id : item.section
}

/** A row is recycled only for one of the same type, which has much the same parts and height. */
function typeOfItem(item: ListItem): string {
	if ('section' in item) return item.section === 'arcade' ? 'arcade' : 'section'
	if ('request' in item) return 'request'
	return 'rank' in item ? 'nearby' : 'friend'
}

interface FriendListProps extends Pick<
	ComponentProps<typeof QueryList<ListItem>>,
	'testID' | 'query' | 'rows' | 'empty' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
	showsRatings?: boolean
}

/** Friends, requests and suggestions under sticky headers. */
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
