import { useNavigation } from '@react-navigation/native'
import { codeInUri } from '@rhythm/core/rules/sign-in-code'
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react'
import { useOpenInviter } from '@/components/FriendCode/use-open-inviter'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { dropInvitation, useInvitation } from '@/stores/invitation'
import { useOpenedLink } from '@/stores/opened-link'

/** Wraps the signed-in screens, and takes a game's link to Confirm and an invitation to its sender. */
export function LinkFollower({ children }: PropsWithChildren): ReactNode {
	const navigation = useNavigation()
	const url = useOpenedLink((link) => link.url)

	useEffect(() => {
		if (url === null) return
		useOpenedLink.setState({ url: null })
		const code = codeInUri(url)
		if (code) navigation.navigate('Scan', { code })
		else showToast('error', i18n.t('scan.notAGameCode'))
	}, [navigation, url])

	const invitation = useInvitation((state) => state.invitation)
	const openInviter = useEffectEvent(useOpenInviter())
	useEffect(() => {
		if (invitation === null) return
		dropInvitation()
		openInviter(invitation)
	}, [invitation])

	return children
}
