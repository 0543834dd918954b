import type { Friend } from '@rhythm/core/contract/friends'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text, YStack } from '@/components/common'
import { isRecentVisit } from '@/components/Players/arcade-visit'
import { LastResult } from '@/components/Players/last-result'
import { MoreButton } from '@/components/Players/more-button'
import { PlayerRow } from '@/components/Players/player-row'
import { SongButton } from '@/components/Players/song-button'
import { Activity, PlayedHere } from '@/components/Players/status-lines'
import { PICTURE_SIZE, SPACE } from '@/configs/styling/tokens'
import { useNow } from '@/hooks/use-now'
import { useFormat } from '@/locales/format'

const NAME_INDENT = SPACE.lg + PICTURE_SIZE.sm + SPACE.md

/** Between songs at an arcade, the time of the last play says more than "Last seen". */
function BetweenSongs({
	friend,
	visit,
}: {
	friend: Friend
	visit: NonNullable<Friend['arcade']>
}): ReactElement {
	return isRecentVisit(visit, useNow()) ? (
		<PlayedHere visit={visit} />
	) : (
		<Activity status={friend} />
	)
}

interface FriendRowProps {
	friend: Friend
	/** While the list is sorted by rank, the figure that it is sorted by. */
	showsRating: boolean
}

export function FriendRow({ friend, showsRating }: FriendRowProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { player, playing, arcade, rating } = friend
	return (
		<>
			<PlayerRow
				wrap
				testID={`friend-${player.id}`}
				player={player}
				online={friend.online}
				titleSuffix={
					friend.favourite && (
						<Icon name='star' size='xs' tone='gold' label={t('friends.favourite')} />
					)
				}
				subtitle={
					arcade && !playing ? (
						<BetweenSongs friend={friend} visit={arcade} />
					) : (
						<Activity status={friend} />
					)
				}
				trailing={
					showsRating && (
						<Text variant={rating === null ? 'quiet' : 'label'}>
							{rating === null
								? t('players.compare.unranked')
								: format.rating(rating)}
						</Text>
					)
				}
				actions={
					<>
						{playing && !showsRating && (
							<SongButton testID={`song-${player.id}`} playing={playing} />
						)}
						<MoreButton player={player} />
					</>
				}
			/>
			{playing?.lastPlay && (
				<YStack paddingLeft={NAME_INDENT} paddingRight='$lg' paddingBottom='$sm'>
					<LastResult testID={`result-${player.id}`} play={playing.lastPlay} />
				</YStack>
			)}
		</>
	)
}
