import { useIsFocused } from '@react-navigation/native'
import { codeInUri } from '@rhythm/core/rules/sign-in-code'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Spinner, Text, XStack, YStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { useIsForeground } from '@/services/foreground'
import { playHaptic } from '@/services/haptics'
import { QrCamera } from '@/services/qr-camera'
import type { CameraProblem } from '@/services/qr-camera/props'
import { showToast } from '@/services/toast'

/** A QR code counts once, and again only after it has been out of view for this long. */
const OUT_OF_VIEW_MS = 3000

interface ViewfinderProps {
	busy: boolean
	onCode: (code: string) => void
	onProblem: (problem: CameraProblem) => void
}

export function Viewfinder({ busy, onCode, onProblem }: ViewfinderProps): ReactElement {
	const { t } = useTranslation()
	const focused = useIsFocused()
	const foreground = useIsForeground()
	const lastSeenAt = useRef(new Map<string, number>())

	function read(payload: string): void {
		const isNew = Date.now() - (lastSeenAt.current.get(payload) ?? 0) > OUT_OF_VIEW_MS
		if (isNew && busy) return
		lastSeenAt.current.set(payload, Date.now())
		if (!isNew) return

		const code = codeInUri(payload)
		if (!code) return void showToast('error', t('scan.notAGameCode'))
		playHaptic('selection')
		onCode(code)
	}

	return (
		<>
			<YStack
				testID='viewfinder'
				flexGrow={1}
				alignItems='center'
				justifyContent='center'
				padding='$lg'
				overflow='hidden'
				borderRadius='$lg'
				backgroundColor='$surface'
			>
				{focused && foreground && <QrCamera onRead={read} onProblem={onProblem} />}
				<YStack
					width='80%'
					maxWidth='$dialog'
					aspectRatio={1}
					borderRadius='$lg'
					borderWidth={SIZE.indicator}
					borderColor={busy ? '$success' : '$primary'}
				/>
			</YStack>
			<XStack justifyContent='center' gap='$sm' minHeight='$touch' aria-live='polite'>
				{busy && <Spinner />}
				<Text color='$muted' textAlign='center' flexShrink={1}>
					{t(busy ? 'scan.checking' : 'scan.aim')}
				</Text>
			</XStack>
		</>
	)
}
