import type { Friend } from '@rhythm/core/contract/friends'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { SongButton } from '@/components/Players/song-button'
import { StatusLines } from '@/components/Players/status-lines'
import { useFormat } from '@/locales/format'

interface FriendRowProps {
	friend: Friend
	/** While the list is sorted by rank, the figure that it is sorted by. */
	showsRating: boolean
}

export function FriendRow({ friend, showsRating }: FriendRowProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { player, playing, rating } = friend
	return (
		<PlayerRow
			testID={`friend-${player.id}`}
			player={player}
			online={friend.online}
			titleSuffix={
				friend.favourite && (
					<Icon name='star' size='xs' tone='gold' label={t('friends.favourite')} />
				)
			}
			subtitle={<StatusLines status={friend} />}
			trailing={
				showsRating && (
					<Text variant={rating === null ? 'quiet' : 'label'}>
						{rating === null ? t('players.compare.unranked') : format.rating(rating)}
					</Text>
				)
			}
			actions={
				playing &&
				!showsRating && <SongButton testID={`song-${player.id}`} playing={playing} />
			}
		/>
	)
}
