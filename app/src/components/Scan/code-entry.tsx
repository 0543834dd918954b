import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import { invitationIn } from '@rhythm/core/rules/invitation'
import { codeInUri } from '@rhythm/core/rules/sign-in-code'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { describeError, isTransient } from '@/api/errors'
import { lookUpCode } from '@/api/mutations/sign-in-codes'
import { useIsWriting } from '@/api/write'
import { Button } from '@/components/common'
import { useOpenInviter } from '@/components/FriendCode/use-open-inviter'
import { playHaptic } from '@/services/haptics'
import type { CameraProblem } from '@/services/qr-camera/props'
import { hideToast, showToast } from '@/services/toast'
import { useIsReachable } from '@/stores/connection'
import { CameraNotice } from './camera-notice'
import { CodeForm } from './code-form'
import { ScanOffline } from './scan-offline'
import { Viewfinder } from './viewfinder'

interface CodeEntryProps {
	/** From a link. It is looked up at once, without the camera. */
	linkedCode: string | undefined
	onFound: (pending: SignInCode) => void
}

/** Gets a pending code from the camera, the keyboard or a link. */
export function CodeEntry({ linkedCode, onFound }: CodeEntryProps): ReactElement {
	const { t } = useTranslation()
	const reachable = useIsReachable()
	const openInviter = useOpenInviter()
	const busy = useIsWriting(lookUpCode)
	const [refusal, setRefusal] = useState<{ code: string; text: string }>()
	const [typing, setTyping] = useState(linkedCode !== undefined)
	const [typed, setTyped] = useState(linkedCode ?? '')
	const [cameraProblem, setCameraProblem] = useState<CameraProblem | null>(null)

	const find = (code: string): void => {
		hideToast()
		lookUpCode(code, {
			onDone: onFound,
			onError(error) {
				const besideField = typing && !isTransient(error)
				setRefusal(besideField ? { code, text: describeError(error) } : undefined)
				return besideField
			},
		})
	}

	const findLinked = useEffectEvent(find)
	useEffect(() => {
		if (linkedCode && reachable) findLinked(linkedCode)
	}, [linkedCode, reachable])

	function switchTo(way: 'keyboard' | 'camera', problem: CameraProblem | null = null): void {
		setTyping(way === 'keyboard')
		setCameraProblem(problem)
	}

	function read(payload: string): void {
		const code = codeInUri(payload)
		if (code) {
			playHaptic('selection')
			find(code)
			return
		}
		const invitation = invitationIn(payload)
		const openPlayer = invitation && {
			label: t('friendCode.openPlayer'),
			onPress: () => openInviter(invitation),
		}
		showToast('error', t('scan.notAGameCode'), openPlayer ?? undefined)
	}

	if (!reachable) return <ScanOffline hint={t('scan.offline')} />

	if (!typing) {
		return (
			<>
				<Viewfinder
					busy={busy}
					hint={t('scan.aim')}
					onRead={read}
					onProblem={(problem) => switchTo('keyboard', problem)}
				/>
				<Button
					testID='type-code'
					icon='keyboard-outline'
					label={t('scan.typeCode')}
					onPress={() => switchTo('keyboard')}
				/>
			</>
		)
	}

	return (
		<>
			<CodeForm
				code={typed}
				onChange={setTyped}
				onSubmit={() => find(typed)}
				busy={busy}
				refusal={!busy && refusal?.code === typed ? refusal.text : undefined}
			/>
			{cameraProblem && (
				<CameraNotice problem={cameraProblem} text={t(`scan.camera.${cameraProblem}`)} />
			)}
			<Button
				testID='use-camera'
				variant='plain'
				icon='qrcode-scan'
				label={t(cameraProblem ? 'scan.retryCamera' : 'scan.useCamera')}
				onPress={() => switchTo('camera')}
			/>
		</>
	)
}
