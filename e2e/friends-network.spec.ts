import type { Page, WebSocketRoute } from '@playwright/test'
import { updateMe } from '@rhythm/core/contract/accounts'
import { PING_INTERVAL_MS } from '@rhythm/core/rules/presence'
import { befriend } from '../server/test/friends'
import type { TestServer } from '../server/test/server'
import { TestSocket } from '../server/test/socket'
import { isApi, shown } from './support/app'
import { rowOf } from './support/friends'
import { expect, test } from './support/test'

async function withOnlineFriend(server: TestServer) {
	const [me, friend] = [await server.player(), await server.player()]
	await befriend(me, friend)
	await TestSocket.open(friend)
	return { me, friend }
}

/** Restarts the app on Friends, with its sockets passing through the test. */
async function restartOnLine(app: Page) {
	const line = {
		sockets: [] as WebSocketRoute[],
		sent: [] as string[],
		received: [] as string[],
		dead: 0,
	}
	await app.routeWebSocket(/\/ws\?/, (socket) => {
		const number = line.sockets.push(socket)
		const server = socket.connectToServer()
		socket.onMessage((message) => {
			line.sent.push(String(message))
			server.send(message)
		})
		server.onMessage((message) => {
			if (number <= line.dead) return
			line.received.push(String(message))
			socket.send(message)
		})
	})
	await app.reload()
	await app.getByTestId('tab-friends').click()
	return line
}

function setVisibility(app: Page, state: 'hidden' | 'visible') {
	return app.evaluate(`
		Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true })
		document.dispatchEvent(new Event('visibilitychange'))`)
}

test('offline, the saved list shows under the banner with nobody online', async ({
	openApp,
	server,
}) => {
	const { me, friend } = await withOnlineFriend(server)
	const app = await openApp(me)
	await expect(app.getByTestId(`online-${friend.id}`)).toBeVisible()
	await expect
		.poll(() => app.evaluate<string>('JSON.stringify(localStorage)'))
		.toContain(friend.id)

	await app.route(isApi, (route) => route.abort())
	await app.reload()
	await expect(app.getByTestId('offline-strip')).toBeVisible()
	await expect(app.getByTestId('friends-rail')).toHaveCount(0)
	await app.getByTestId('tab-friends').click()
	await expect(rowOf(app, friend)).toContainText('Last seen')
	await expect(shown(app, 'online-dot')).toHaveCount(0)
	await expect(app.getByTestId('appear-offline')).toBeDisabled()

	await app.unroute(isApi)
	await expect(app.getByTestId('section-online')).toHaveText('Online1')
})

test('a change that overtakes the catch-up answer is not lost', async ({ openApp, server }) => {
	const { me, friend } = await withOnlineFriend(server)
	const newcomer = await server.player()
	const app = await openApp(me)
	const line = await restartOnLine(app)
	await expect(rowOf(app, friend)).toContainText('In the app')

	// Only the answer can tell the app of the newcomer, and only a frame of the hiding.
	line.dead = line.sockets.length
	await befriend(me, newcomer)
	await app.route('**/friends', async (route) => {
		const response = await route.fetch()
		await friend.call(updateMe, { body: { appearOffline: true } })
		await expect(rowOf(app, friend)).toContainText(/Offline$/)
		await route.fulfill({ response })
	})
	await line.sockets.at(-1)!.close()
	await expect(rowOf(app, newcomer)).toBeVisible()
	await expect(rowOf(app, friend)).toContainText(/Offline$/)
})

test('the app pings each minute in front, and reconnects at once on its return', async ({
	openApp,
	server,
}) => {
	const { me, friend } = await withOnlineFriend(server)
	const app = await openApp(me)
	await app.clock.install()
	const line = await restartOnLine(app)
	const pings = () => line.sent.filter((frame) => frame.includes('presence.ping')).length
	await expect(app.getByTestId('section-online')).toBeVisible()
	await app.clock.fastForward(PING_INTERVAL_MS)
	await expect.poll(() => line.received.join()).toContain('presence.pong')
	expect([pings(), line.sockets.length]).toEqual([1, 1])

	await setVisibility(app, 'hidden')
	await app.clock.fastForward(PING_INTERVAL_MS * 5)
	await expect(app.getByTestId('section-online')).toBeHidden()
	await server.game(friend)
	expect([pings(), line.sockets.length]).toEqual([1, 1])

	await setVisibility(app, 'visible')
	await expect(rowOf(app, friend)).toContainText('In the game')
	await expect.poll(() => line.sockets.length).toBe(2)
})

test('a socket that has died silently is replaced', async ({ openApp, server }) => {
	const { me, friend } = await withOnlineFriend(server)
	const app = await openApp(me)
	await app.clock.install()
	const line = await restartOnLine(app)
	await expect(rowOf(app, friend)).toContainText('In the app')
	await app.waitForLoadState('networkidle')

	line.dead = line.sockets.length
	await server.game(friend)
	await app.clock.fastForward(PING_INTERVAL_MS)
	await app.clock.fastForward(PING_INTERVAL_MS / 2)
	await expect(rowOf(app, friend)).toContainText('In the game')
	expect(line.sockets).toHaveLength(2)
})
