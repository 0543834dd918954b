import { getMe, updateMe, type Me } from '@rhythm/core/contract/accounts'
import type { AlertSwitch } from '@rhythm/core/contract/alerts'
import type { RouteInput } from '@rhythm/core/contract/route'
import { call } from '@/api/client'
import { defineWrite, usePendingInputs } from '@/api/write'
import { keepMe } from '.'

type Change = RouteInput<typeof updateMe>['body']
type SettingName = Exclude<keyof Change & keyof Me, 'alerts'>

/** The props of a `SwitchRow`. */
export interface Setting<Value> {
	title: string
	/** What the player chose last, which the server may not have yet. */
	value: Value
	saving: boolean
	onChange: (value: Value) => void
}

export const saveSetting = defineWrite({
	label: ({ title }: { title: string; change: Change }) => title,
	send: ({ change }) => call(updateMe, { body: change }),
	refreshes: [getMe],
	onDone: keepMe,
	queue: 'settings',
})

/** The newest value of one setting that is on its way to the server. */
function useUnsaved<Value>(read: (change: Change) => Value | undefined): Value | undefined {
	return usePendingInputs(saveSetting)
		.map(({ change }) => read(change))
		.filter((value) => value !== undefined)
		.at(-1)
}

/** A setting that saves on a tap. It shows the choice at once, and goes back if the save fails. */
export function useSetting<Name extends SettingName>(
	me: Me,
	name: Name,
	title: string,
): Setting<Me[Name]> {
	const unsaved = useUnsaved((change) => change[name] as Me[Name] | undefined)
	return {
		title,
		value: unsaved ?? me[name],
		saving: unsaved !== undefined,
		onChange: (value) => saveSetting({ title, change: { [name]: value } }),
	}
}

export function useAlertSetting(me: Me, kind: AlertSwitch, title: string): Setting<boolean> {
	const unsaved = useUnsaved((change) => change.alerts?.[kind])
	return {
		title,
		value: unsaved ?? me.alerts[kind],
		saving: unsaved !== undefined,
		onChange: (on) => saveSetting({ title, change: { alerts: { [kind]: on } } }),
	}
}
