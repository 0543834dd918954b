import type { PropsWithChildren, ReactElement } from 'react'
import { YStack } from '@/components/common'

interface DockProps {
	testID: string
	/** From 0 to 1: how much of the line along the top edge is lit. */
	share?: number
}

/** Holds your own row above the tab bar. */
export function Dock({ testID, share = 0, children }: PropsWithChildren<DockProps>): ReactElement {
	return (
		<YStack
			testID={testID}
			marginHorizontal='$sm'
			marginVertical='$xs'
			borderRadius='$md'
			overflow='hidden'
			backgroundColor='$surface'
		>
			<YStack height='$indicator' backgroundColor='$borderColor'>
				<YStack flex={1} width={`${share * 100}%`} backgroundColor='$primary' />
			</YStack>
			{children}
		</YStack>
	)
}
