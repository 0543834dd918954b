import type { Page, WebSocketRoute } from '@playwright/test'
import { say, startChat, talker } from '../../server/test/chat'
import { befriend } from '../../server/test/friends'
import type { TestServer } from '../../server/test/server'
import { shown } from './app'

export async function twoFriends(server: TestServer) {
	const [ann, bo] = [await talker(server, 'Ann'), await talker(server, 'Bob')]
	await befriend(ann, bo)
	const id = await startChat(ann, bo)
	return { ann, bo, id, greeting: await say(bo.socket, id, 'Hello') }
}

export async function openChat(app: Page, id: string) {
	await app.getByTestId('tab-friends').click()
	await shown(app, 'open-conversations').click()
	await shown(app, `conversation-${id}`).click()
	return shown(app, 'messages')
}

export async function send(app: Page, text: string) {
	await shown(app, 'message-field').fill(text)
	await shown(app, 'send-message').click()
}

/** Passes the app's sockets through the test. While `deaf`, nothing from the server arrives. */
export async function tapLine(app: Page) {
	const line = { deaf: false, socket: undefined as WebSocketRoute | undefined }
	await app.routeWebSocket(/\/ws\?/, (socket) => {
		Object.assign(line, { deaf: false, socket })
		socket.connectToServer().onMessage((frame) => line.deaf || socket.send(frame))
	})
	await app.reload()
	return line
}
