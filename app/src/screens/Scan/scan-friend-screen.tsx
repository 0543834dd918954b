import { StackActions, useNavigation } from '@react-navigation/native'
import { invitationIn } from '@rhythm/core/rules/invitation'
import { codeInUri } from '@rhythm/core/rules/sign-in-code'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, FormScreen } from '@/components/common'
import { useOpenInviter } from '@/components/FriendCode/use-open-inviter'
import { CameraNotice } from '@/components/Scan/camera-notice'
import { ScanOffline } from '@/components/Scan/scan-offline'
import { Viewfinder } from '@/components/Scan/viewfinder'
import { playHaptic } from '@/services/haptics'
import type { CameraProblem } from '@/services/qr-camera/props'
import { showToast } from '@/services/toast'
import { useIsReachable } from '@/stores/connection'

function FriendScanner(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const openInviter = useOpenInviter()
	const [problem, setProblem] = useState<CameraProblem | null>(null)

	function read(payload: string): void {
		const invitation = invitationIn(payload)
		if (invitation) {
			playHaptic('selection')
			openInviter(invitation)
			return
		}
		const code = codeInUri(payload)
		const signIn = {
			label: t('friendCode.signInToGame'),
			onPress: () => navigation.dispatch(StackActions.replace('Scan', { code })),
		}
		showToast('error', t('friendCode.notAFriendCode'), code ? signIn : undefined)
	}

	if (!problem)
		return <Viewfinder hint={t('friendCode.aim')} onRead={read} onProblem={setProblem} />
	return (
		<>
			<CameraNotice problem={problem} text={t(`friendCode.camera.${problem}`)} />
			<Button
				testID='use-camera'
				variant='plain'
				icon='qrcode-scan'
				label={t('scan.retryCamera')}
				onPress={() => setProblem(null)}
			/>
		</>
	)
}

export function ScanFriendScreen(): ReactElement {
	const { t } = useTranslation()
	const reachable = useIsReachable()
	return (
		<FormScreen testID='scan-friend'>
			{reachable ? <FriendScanner /> : <ScanOffline hint={t('friendCode.offline')} />}
		</FormScreen>
	)
}
