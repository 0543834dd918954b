import type { ReactElement } from 'react'
import { Badge, Icon, YStack, type IconName } from '@/components/common'
import { SPACE } from '@/configs/styling/tokens'

/** An icon that also comes outlined. */
export type TabIconName = {
	[Name in IconName]: Name extends `${infer Filled}-outline` ? Filled & IconName : never
}[IconName]

interface TabIconProps {
	name: TabIconName
	focused: boolean
	badge?: number
}

export function TabIcon({ name, focused, badge = 0 }: TabIconProps): ReactElement {
	return (
		<YStack>
			<Icon name={focused ? name : `${name}-outline`} tone={focused ? 'primary' : 'muted'} />
			{badge > 0 && (
				<YStack position='absolute' top={-SPACE.xs} left={SPACE.lg}>
					<Badge testID='tab-badge' count={badge} />
				</YStack>
			)}
		</YStack>
	)
}
