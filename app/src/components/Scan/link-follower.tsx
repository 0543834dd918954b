import { useNavigation } from '@react-navigation/native'
import { codeInUri } from '@rhythm/core/rules/sign-in-code'
import { useEffect, type PropsWithChildren, type ReactNode } from 'react'
import { i18n } from '@/locales'
import { showToast } from '@/services/toast'
import { useOpenedLink } from '@/stores/opened-link'

/** Wraps the signed-in screens, and takes a `rhythmgame://` link through Scan to Confirm. */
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

	return children
}
