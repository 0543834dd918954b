import { useIsFocused } from '@react-navigation/native'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Spinner, Text, XStack, YStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { QrCamera } from '@/services/qr-camera'
import type { CameraProblem } from '@/services/qr-camera/props'

/** A QR code counts once, and again only after it has been out of view for this long. */
const OUT_OF_VIEW_MS = 3000

interface ViewfinderProps {
	/** What to point the camera at. */
	hint: string
	busy?: boolean
	onRead: (payload: string) => void
	onProblem: (problem: CameraProblem) => void
}

export function Viewfinder({
	hint,
	busy = false,
	onRead,
	onProblem,
}: ViewfinderProps): ReactElement {
	const { t } = useTranslation()
	const focused = useIsFocused()
	const lastSeenAt = useRef(new Map<string, number>())

	function read(payload: string): void {
		const isNew = Date.now() - (lastSeenAt.current.get(payload) ?? 0) > OUT_OF_VIEW_MS
		if (isNew && busy) return
		lastSeenAt.current.set(payload, Date.now())
		if (isNew) onRead(payload)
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
				{focused && <QrCamera onRead={read} onProblem={onProblem} />}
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
					{busy ? t('scan.checking') : hint}
				</Text>
			</XStack>
		</>
	)
}
