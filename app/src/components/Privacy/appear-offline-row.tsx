import type { Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '@/api/mutations/account/settings'
import { useIsPresenceLive } from '@/api/queries/friends/sync'
import { useGameSessions } from '@/api/queries/games'
import { Avatar, SwitchRow } from '@/components/common'

function settingsHideStatus(me: Me): boolean {
	return me.profileVisibility === 'nobody' || me.onlineVisibility === 'nobody'
}

/** Whether friends see you as online now. */
export function useSeenOnline(me: Me | undefined): boolean {
	return useIsPresenceLive() && me !== undefined && !me.appearOffline && !settingsHideStatus(me)
}

export function AppearOfflineRow({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const setting = useSetting(me, 'appearOffline', t('privacy.appearOffline'))
	const online = useSeenOnline(me)
	const inGame = Boolean(useGameSessions().data?.length)

	function whatFriendsSee(): string {
		if (me.appearOffline) return t('privacy.seen.offline')
		if (settingsHideStatus(me)) return t('privacy.seen.hidden')
		if (!online) return t('privacy.seen.unknown')
		return t(inGame ? 'privacy.seen.inGame' : 'privacy.seen.online')
	}

	return (
		<SwitchRow
			writes
			testID='appear-offline'
			leading={<Avatar player={me} online={online} />}
			subtitle={whatFriendsSee()}
			{...setting}
		/>
	)
}
