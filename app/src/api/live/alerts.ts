import { useNavigation } from '@react-navigation/native'
import { getMe, type AlertKind, type Me } from '@rhythm/core/contract/accounts'
import type { FriendAlert } from '@rhythm/core/contract/friend-frames'
import { registerPushToken } from '@rhythm/core/contract/friends'
import { useEffect } from 'react'
import { call } from '@/api/client'
import { queryClient } from '@/api/query-client'
import { keyOf } from '@/api/route-hooks'
import { i18n } from '@/locales'
import { notifyLocally, pushGateway, type PushNotification } from '@/services/push'
import { useFrame } from '@/services/socket'
import { showToast } from '@/services/toast'

/** For an alert that the app works out by itself. It follows the player's switch for its kind. */
export function showAlert({ kind, ...notification }: PushNotification & { kind: AlertKind }): void {
	if (queryClient.getQueryData<Me>(keyOf(getMe))?.alerts[kind]) notifyLocally(notification)
}

function describeGroup([first, second, ...rest]: FriendAlert[]): string | undefined {
	if (!first) return undefined
	const name = first.player.displayName
	if (!second) return i18n.t(`alerts.${first.kind}`, { name })
	const topic = first.kind === 'request' ? 'requests' : 'arrivals'
	if (rest.length > 0) return i18n.t(`alerts.${topic}.many`, { name, count: rest.length + 1 })
	return i18n.t(`alerts.${topic}.two`, { name, other: second.player.displayName })
}

/** One text for a batch, however many players it is about. */
export function describeAlerts(alerts: FriendAlert[]): string {
	const requests = alerts.filter(({ kind }) => kind === 'request')
	const arrivals = alerts.filter(({ kind }) => kind !== 'request')
	return [requests, arrivals].map(describeGroup).filter(Boolean).join('\n')
}

async function sendPushToken(): Promise<void> {
	const token = await pushGateway.register()
	if (token !== null) await call(registerPushToken, { body: { token } })
}

function present({ text, onOpen }: PushNotification): void {
	showToast('info', text, onOpen && { label: i18n.t('alerts.open'), onPress: onOpen })
}

export function useAlerts(): void {
	const navigation = useNavigation()
	useEffect(() => pushGateway.onNotification(present), [])
	// Sent at every connection, which also makes up for a failed try.
	useFrame('socket.opened', () => void sendPushToken().catch(() => undefined))
	useFrame('friends.alert', ({ alerts }) =>
		notifyLocally({
			text: describeAlerts(alerts),
			onOpen: () =>
				navigation.navigate(
					'Tabs',
					{ screen: 'FriendsTab', params: { screen: 'Friends', pop: true } },
					{ pop: true },
				),
		}),
	)
}
