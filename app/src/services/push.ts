export interface PushNotification {
	text: string
	/** Goes to what it is about. */
	onOpen?: () => void
}

type Listener = (notification: PushNotification) => void

/** What a push vendor has to provide. */
export interface PushGateway {
	/** This phone's token, or null when there is nothing to push to. */
	register: () => Promise<string | null>
	/** Returns the function that stops listening. */
	onNotification: (listener: Listener) => () => void
}

const listeners = new Set<Listener>()

/** The local gateway: with no vendor there is no token, and only the open app can notify. */
export const pushGateway: PushGateway = {
	register: () => Promise.resolve(null),
	onNotification: (listener) => {
		listeners.add(listener)
		return () => void listeners.delete(listener)
	},
}

export function notifyLocally(notification: PushNotification): void {
	for (const listener of listeners) listener(notification)
}
