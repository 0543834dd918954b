import { getMe, logOut } from '@rhythm/core/contract/accounts'
import { isApi } from './support/app'
import { expect, test } from './support/test'

test('with the server unreachable, a restart shows saved data and disables writes', async ({
	openApp,
	server,
}) => {
	const player = await server.player()
	await server.game(player, await server.device({ name: 'Attic pad' }))
	const app = await openApp(player)
	const saved = () => app.evaluate<string>('JSON.stringify(localStorage)')
	await expect.poll(saved).toContain('Attic pad')
	await expect.poll(saved).toContain(player.displayName)

	await app.route(isApi, (route) => route.abort())
	await app.reload()
	await expect(app.getByTestId('offline-strip')).toHaveText(/^Offline, last updated \d\d:\d\d$/)
	await expect(app.getByTestId('home-name')).toHaveText(player.displayName)
	await expect(app.getByTestId('open-scan')).toBeDisabled()
	await expect(app.getByTestId('dock-sign-out')).toBeDisabled()

	await app.unroute(isApi)
	await expect(app.getByTestId('offline-strip')).toHaveCount(0)
	await app.getByTestId('dock-sign-out').click()
	await expect(app.getByTestId('toast')).toContainText('Signed out of Attic pad')
	await expect(app.getByTestId('game-dock')).toHaveCount(0)
})

test('a slow server shows the strip and leaves writes on', async ({ openApp, server }) => {
	const app = await openApp(await server.player())
	await expect(app.getByTestId('home-level')).toBeVisible()
	await app.route('**/me/now-playing', () => undefined)
	await app.reload()
	await expect(app.getByTestId('offline-strip')).toBeVisible()
	await expect(app.getByTestId('open-scan')).toBeEnabled()
})

test('a server error shows a toast whose Retry repeats the write', async ({ openApp, server }) => {
	const player = await server.player()
	await server.game(player)
	const app = await openApp(player)
	await app.route('**/me/games/*', (route) => route.fulfill({ status: 502 }), { times: 1 })
	await app.getByTestId('dock-sign-out').click()
	await expect(app.getByTestId('toast-error')).toContainText('The server is having trouble')
	await app.getByTestId('toast-action').click()
	await expect(app.getByTestId('game-dock')).toHaveCount(0)
})

test('a session that ended while the app was closed leads to Welcome', async ({
	openApp,
	server,
}) => {
	const player = await server.player()
	await player.call(logOut)
	const app = await openApp(player)
	await expect(app.getByTestId('welcome')).toBeVisible()
	await expect(app.getByTestId('toast')).toContainText('You were signed out')
})

test('a game sign-in and its play reach Home without a refresh', async ({ openApp, server }) => {
	const player = await server.player()
	const [chart] = await server.charts(10)
	const app = await openApp(player)
	await expect(app.getByText('No scores yet')).toBeVisible()

	const game = await server.game(player, await server.device({ name: 'Attic pad' }))
	await expect(app.getByTestId('game-dock')).toContainText('Attic pad')
	const playId = await game.play(chart!.id, 950_000)
	await expect(app.getByTestId('home-level')).toHaveText('Level 4')
	await expect(app.getByTestId('home-xp')).toHaveText('950 XP')
	await expect(app.getByTestId(`play-${playId}`)).toContainText('950,000')
})

test('a sign-out while offline ends the session once the server is back', async ({
	openApp,
	server,
}) => {
	const player = await server.player()
	const app = await openApp(player)
	const saved = () => app.evaluate<string>('JSON.stringify(localStorage)')
	await app.getByTestId('open-settings').click()
	await app.route(isApi, (route) => route.abort())
	await app.getByTestId('sign-out').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(app.getByTestId('welcome')).toBeVisible()
	await app.reload()
	await expect(app.getByTestId('welcome')).toBeVisible()
	expect(await saved()).not.toMatch(new RegExp(`${player.id}|${player.displayName}`))
	expect((await player.send(getMe)).status).toBe(200)

	await app.unroute(isApi)
	await expect.poll(saved).not.toContain(player.token)
	expect((await player.send(getMe)).status).toBe(401)
	await expect(app.getByTestId('toast')).toHaveCount(0)
})
