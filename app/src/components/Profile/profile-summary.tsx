import type { Friend } from '@rhythm/core/contract/friends'
import type { Profile } from '@rhythm/core/contract/players'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { useFriend, useRelation } from '@/api/queries/friends'
import { useIsPresenceLive } from '@/api/queries/friends/sync'
import { XStack, YStack } from '@/components/common'
import { LastResult } from '@/components/Players/last-result'
import { SongButton } from '@/components/Players/song-button'
import { Activity, AtArcade, StatusLine } from '@/components/Players/status-lines'
import { useSeenOnline } from '@/components/Privacy/appear-offline-row'
import { AvatarButtons } from './avatar-buttons'
import { ProfileActions } from './profile-actions'
import { ProfileHead } from './profile-head'
import { ProfileRanks } from './profile-ranks'

function FriendStatus({ friend }: { friend: Friend }): ReactElement {
	return (
		<>
			<XStack gap='$sm' maxWidth='100%'>
				<YStack flexShrink={1}>
					<Activity status={friend} />
				</YStack>
				{friend.playing && <SongButton testID='profile-song' playing={friend.playing} />}
			</XStack>
			{friend.arcade && <AtArcade visit={friend.arcade} />}
		</>
	)
}

interface ProfileSummaryProps {
	profile: Profile
	/** What the socket says of a player who is not a friend. */
	watchedOnline: boolean
}

export function ProfileSummary({ profile, watchedOnline }: ProfileSummaryProps): ReactElement {
	const { t } = useTranslation()
	const relation = useRelation(profile.id)
	// A friend's status is the list's own, so the two cannot disagree.
	const friend = useFriend(profile.id)
	const live = useIsPresenceLive()
	const seenOnline = useSeenOnline(useMe().data)
	const visible = profile.level !== undefined
	const online = visible && (relation === 'self' ? seenOnline : (friend?.online ?? watchedOnline))
	return (
		<YStack gap='$xs'>
			<ProfileHead
				profile={profile}
				online={online}
				corner={
					relation === 'self' && <AvatarButtons hasPicture={profile.avatarUrl !== null} />
				}
			>
				{visible && (
					<YStack testID='profile-status'>
						{friend && <FriendStatus friend={friend} />}
						{!friend && live && (
							<StatusLine
								tone={online ? 'success' : 'muted'}
								text={t(
									online ? 'friends.status.online' : 'friends.status.offline',
								)}
							/>
						)}
					</YStack>
				)}
			</ProfileHead>
			{friend?.playing?.lastPlay && (
				<YStack paddingHorizontal='$lg'>
					<LastResult testID='profile-result' play={friend.playing.lastPlay} />
				</YStack>
			)}
			{visible && <ProfileRanks profile={profile} />}
			{relation && relation !== 'self' && (
				<ProfileActions
					player={profile}
					relation={relation}
					favourite={friend?.favourite ?? false}
					comparable={visible}
				/>
			)}
		</YStack>
	)
}
