import type { FriendshipChange } from '@rhythm/core/contract/friend-frames'
import type { FriendList } from '@rhythm/core/contract/friends'
import type { PlayerStatus } from '@rhythm/core/contract/status'
import type { FrameOf } from '@/services/socket'

export type FriendFrame = FrameOf<'presence.update' | 'friendship.update'>

function withStatus(list: FriendList, playerId: string, status: PlayerStatus): FriendList {
	const friends = list.friends.map((friend) => {
		const { player, favourite, rating } = friend
		return player.id === playerId ? { player, favourite, rating, ...status } : friend
	})
	return { ...list, friends }
}

function withFriendship(list: FriendList, playerId: string, change: FriendshipChange): FriendList {
	const isOther = ({ player }: { player: { id: string } }): boolean => player.id !== playerId
	const next = {
		friends: list.friends.filter(isOther),
		incoming: list.incoming.filter(isOther),
		outgoing: list.outgoing.filter(isOther),
	}
	if (change.state === 'friend') next.friends.push(change.friend)
	else if (change.state !== 'none') next[change.state].unshift({ player: change.player })
	return next
}

/** Every friend that the frame is not about stays the same object, so their row is not redrawn. */
export function applyFrame(list: FriendList, frame: FriendFrame): FriendList {
	if (frame.type === 'friendship.update')
		return withFriendship(list, frame.playerId, frame.change)
	const { type, playerId, ...status } = frame
	return withStatus(list, playerId, status)
}

/** The list as it may be shown once it is old: whoever was online was last seen at `knownAt`. */
export function withNobodyOnline(list: FriendList, knownAt: number): FriendList {
	const lastSeenAt = new Date(knownAt).toISOString()
	const friends = list.friends.map((friend) =>
		friend.online
			? { ...friend, online: false, inApp: undefined, playing: undefined, lastSeenAt }
			: friend,
	)
	return { ...list, friends }
}
