import { useEffect, useId, type ReactElement } from 'react'
import { create } from 'zustand'
import type { ColorName } from '@/configs/styling/palettes'
import { SIZE, SPACE } from '@/configs/styling/tokens'
import { hideToast, useToast, type ToastKind } from '@/services/toast'
import { coverLastTap } from '@/stores/second-tap'
import { onSessionEnd } from '@/stores/session'
import { Button } from './button'
import { Icon, type IconName } from './icon'
import { XStack, YStack } from './stacks'
import { Text } from './text'

const LOOKS: Record<ToastKind, { icon: IconName; tone: ColorName }> = {
	success: { icon: 'check-circle', tone: 'success' },
	error: { icon: 'alert-circle', tone: 'danger' },
	info: { icon: 'information', tone: 'primary' },
}

/** The mounted docks, oldest first. The newest is in front, so it alone shows the toast. */
const useDocks = create<{ ids: string[] }>(() => ({ ids: [] }))

onSessionEnd(hideToast)

/**
 * The toast's place, at the foot of the screen or sheet in front. It takes room of its own instead
 * of floating, so it never covers a control.
 */
export function ToastDock({ bottomInset = 0 }: { bottomInset?: number }): ReactElement | null {
	const id = useId()
	const inFront = useDocks(({ ids }) => ids.at(-1) === id)
	const { toast } = useToast()

	useEffect(() => {
		useDocks.setState(({ ids }) => ({ ids: [...ids, id] }))
		return () => useDocks.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }))
	}, [id])

	if (!toast || !inFront) return null
	const { kind, title, text, action } = toast
	const { icon, tone } = LOOKS[kind]
	return (
		<XStack
			testID='toast'
			role='alert'
			minHeight='$control'
			gap='$sm'
			marginHorizontal='$md'
			marginTop='$xs'
			marginBottom={SPACE.sm + bottomInset}
			paddingHorizontal='$md'
			borderRadius='$md'
			borderWidth={SIZE.outline}
			borderColor={`$${tone}`}
			backgroundColor='$surface'
		>
			<Icon name={icon} tone={tone} />
			<YStack flex={1} paddingVertical='$sm'>
				{title !== undefined && (
					<Text testID='toast-title' variant='strong' numberOfLines={2}>
						{title}
					</Text>
				)}
				<Text testID={`toast-${kind}`} variant='label'>
					{text}
				</Text>
			</YStack>
			{action && (
				<Button
					compact
					testID='toast-action'
					variant='plain'
					label={action.label}
					onPress={() => {
						coverLastTap()
						hideToast()
						action.onPress()
					}}
				/>
			)}
		</XStack>
	)
}
