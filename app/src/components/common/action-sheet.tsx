import type { ReactElement } from 'react'
import { create } from 'zustand'
import { onSessionEnd } from '@/stores/session'
import { Icon, type IconName } from './icon'
import { Row } from './row'
import { Sheet } from './sheet'

export interface SheetAction {
	testID: string
	label: string
	icon: IconName
	destructive?: boolean
	writes?: boolean
	onPress: () => void
}

interface ActionMenu {
	title: string
	subtitle?: string
	actions: SheetAction[]
}

const useMenu = create<{ menu: ActionMenu | null; open: boolean; serial: number }>(() => ({
	menu: null,
	open: false,
	serial: 0,
}))

onSessionEnd(() => useMenu.setState({ menu: null, open: false }))

/** What a long press on a row opens. */
export function showActions(menu: ActionMenu): void {
	useMenu.setState(({ serial }) => ({ menu, open: true, serial: serial + 1 }))
}

function close(): void {
	useMenu.setState({ open: false })
}

export function ActionSheetHost(): ReactElement | null {
	const { menu, open, serial } = useMenu()
	if (!menu) return null
	return (
		<Sheet
			key={serial}
			testID='action-sheet'
			open={open}
			onClose={close}
			title={menu.title}
			subtitle={menu.subtitle}
		>
			{menu.actions.map(({ label, icon, destructive, onPress, ...action }) => (
				<Row
					key={action.testID}
					title={label}
					tone={destructive ? 'danger' : 'color'}
					leading={<Icon name={icon} tone={destructive ? 'danger' : 'primary'} />}
					onPress={() => {
						close()
						onPress()
					}}
					{...action}
				/>
			))}
		</Sheet>
	)
}
