import { useNavigation } from '@react-navigation/native'
import type { Invitation } from '@rhythm/core/rules/invitation'
import { useTranslation } from 'react-i18next'
import { showError } from '@/api/errors'
import { isOnOwnServer } from '@/api/queries/players/inviter'
import { showToast } from '@/services/toast'
import { serverLabel } from '@/utils/server-address'

/** Opens the profile behind a friend code or an invitation. It adds nobody, and keeps the server. */
export function useOpenInviter(): (invitation: Invitation) => void {
	const { t } = useTranslation()
	const navigation = useNavigation()

	function showProfile(playerId: string): void {
		const profile = { screen: 'Profile', params: { playerId }, initial: false } as const
		navigation.navigate('Tabs', { screen: 'FriendsTab', params: profile }, { pop: true })
	}

	return (invitation) => {
		const address = serverLabel(invitation.server)
		isOnOwnServer(invitation).then(
			(found) => {
				if (found) showProfile(invitation.playerId)
				else showToast('error', t('friendCode.otherServer', { address }))
			},
			(error: unknown) => showError(error),
		)
	}
}
