import { useNavigation } from '@react-navigation/native'
import { type Alert, SWITCH_OF } from '@rhythm/core/contract/alerts'
import { useEffect } from 'react'
import { useIncomingAlerts } from '@/api/live/alerts'
import { i18n } from '@/locales'
import { notifyLocally, pushGateway, type PushNotification } from '@/services/push'
import { showToast } from '@/services/toast'
import { lookOf } from './alert-kinds'

/** One line for each switch, however many alerts it has. */
export function describeAlerts([first, ...rest]: Alert[]): string[] {
	if (!first) return []
	const sharesSwitch = ({ kind }: Alert): boolean => SWITCH_OF[kind] === SWITCH_OF[first.kind]
	return [
		lookOf(first).text(first, rest.filter(sharesSwitch)),
		...describeAlerts(rest.filter((alert) => !sharesSwitch(alert))),
	]
}

function present({ text, onOpen }: PushNotification): void {
	showToast('info', text, onOpen && { label: i18n.t('alerts.open'), onPress: onOpen })
}

/** Shows the alerts that come together as one notification, which opens the first of them. */
export function AlertHost(): null {
	const navigation = useNavigation()
	useEffect(() => pushGateway.onNotification(present), [])
	useIncomingAlerts((alerts) => {
		// A newer server may send a kind that this app does not know.
		const shown = alerts.filter(
			(alert) => alert.kind in SWITCH_OF && !lookOf(alert).isShowing?.(alert),
		)
		const [first] = shown
		if (!first) return
		notifyLocally({
			text: describeAlerts(shown).join('\n'),
			onOpen: () => lookOf(first).open(navigation, first),
		})
	})
	return null
}
