import {
	type Alert,
	listAlerts,
	markAlertsSeen,
	type RaisedAlert,
} from '@rhythm/core/contract/alerts'
import { registerPushToken } from '@rhythm/core/contract/friends'
import { call } from '@/api/client'
import { pushGateway } from '@/services/push'
import { useFrame } from '@/services/socket'

/** Each of these calls is made again when the next socket opens, so a failure loses nothing. */
function leaveForNextSocket(): void {}

async function sendPushToken(): Promise<void> {
	const token = await pushGateway.register()
	if (token !== null) await call(registerPushToken, { body: { token } })
}

/** Gives `show` the alerts that arrive, and those that waited while the app was closed. */
export function useIncomingAlerts(show: (alerts: Alert[]) => void): void {
	async function receive({ rows }: { rows: RaisedAlert[] }): Promise<void> {
		show(rows.map(({ alert }) => alert))
		const ids = rows.flatMap(({ id }) => id ?? [])
		if (ids.length > 0) await call(markAlertsSeen, { body: { ids } })
	}
	const catchUp = (): void => void call(listAlerts).then(receive).catch(leaveForNextSocket)

	useFrame('alerts', (frame) => void receive(frame).catch(leaveForNextSocket))
	useFrame('socket.opened', catchUp)
	useFrame('resync', catchUp)
	useFrame('socket.opened', () => void sendPushToken().catch(leaveForNextSocket))
}
