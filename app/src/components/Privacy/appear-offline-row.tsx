import type { Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '@/api/mutations/account/settings'
import { useIsPresenceLive } from '@/api/queries/friends/sync'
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

	function explain(): string {
		if (setting.saving)
			return t(setting.value ? 'privacy.notHiddenYet' : 'privacy.showingAgain')
		if (me.appearOffline) return t('privacy.appearOfflineOn')
		return t(settingsHideStatus(me) ? 'privacy.alreadyHidden' : 'privacy.appearOfflineHint')
	}

	return (
		<SwitchRow
			writes
			testID='appear-offline'
			leading={<Avatar player={me} online={online} />}
			subtitle={explain()}
			{...setting}
		/>
	)
}
