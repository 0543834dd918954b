import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { changeServer } from '@/api/mutations/account/server'
import { askToConfirm } from '@/components/common'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { dropInvitation, useInvitation } from '@/stores/invitation'
import { useServer } from '@/stores/session'
import { readServerAddress, serverLabel } from '@/utils/server-address'

function askToChangeServer(linked: string): void {
	const { origin } = readServerAddress(linked)
	if (origin !== linked) {
		dropInvitation()
		showToast('error', i18n.t('friendCode.unsafeServer'))
		return
	}
	askToConfirm({
		title: i18n.t('friendCode.changeServerTitle', { address: serverLabel(origin) }),
		message: i18n.t('friendCode.changeServerHint'),
		confirmLabel: i18n.t('friendCode.changeServer'),
		onConfirm: () => changeServer(origin),
		onCancel: dropInvitation,
	})
}

/** While signed out, leads from an invitation to Create account. Another server needs consent. */
export function useInvitedSignUp(): void {
	const navigation = useNavigation()
	const server = useServer()
	const invitation = useInvitation((state) => state.invitation)

	useEffect(() => {
		if (!invitation) return
		if (invitation.server === server)
			navigation.navigate('CreateAccount', undefined, { pop: true })
		else askToChangeServer(invitation.server)
	}, [invitation, navigation, server])
}
