import type { PropsWithChildren, ReactElement } from 'react'
import { YStack } from '@/components/common'

export interface DockProps {
	testID: string
	/** From 0 to 1: how much of the line along the top edge is lit. */
	share?: number
}

export function DockFrame({
	testID,
	share = 0,
	children,
}: PropsWithChildren<DockProps>): ReactElement {
	return (
		<YStack testID={testID} backgroundColor='$surface'>
			<YStack height='$indicator' backgroundColor='$borderColor'>
				<YStack flex={1} width={`${share * 100}%`} backgroundColor='$primary' />
			</YStack>
			{children}
		</YStack>
	)
}
