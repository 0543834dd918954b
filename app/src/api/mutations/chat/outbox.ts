import { ApiError, showError } from '@/api/errors'
import { i18n } from '@/locales'
import { sendFrame, type FrameOf } from '@/services/socket'
import { useOutbox } from '@/stores/chat'
import { randomId } from '@/utils/random-id'

/** The server's own troubles, after which the message stays and can be sent again. */
const FAULTS = ['server_error', 'unavailable']

/** The server stores a repeat once, so whatever has no answer is simply sent again, in order. */
export function sendWaiting(): void {
	for (const outgoing of useOutbox.getState().waiting) {
		sendFrame({ type: 'message.send', ...outgoing })
	}
}

export function sendMessage(conversationId: string, text: string): void {
	const outgoing = { clientId: randomId(), conversationId, text }
	useOutbox.setState(({ waiting }) => ({ waiting: [...waiting, outgoing] }))
	sendFrame({ type: 'message.send', ...outgoing })
}

export function settle(clientId: string): void {
	useOutbox.setState(({ waiting }) => ({
		waiting: waiting.filter((outgoing) => outgoing.clientId !== clientId),
	}))
}

export function receiveRefusal({ clientId, code, message }: FrameOf<'error'>): void {
	if (clientId === undefined) return
	const fault = FAULTS.includes(code)
	if (!fault) settle(clientId)
	showError(new ApiError(fault ? 500 : 400, { code, message }), {
		label: i18n.t('chat.send'),
		retry: sendWaiting,
	})
}
