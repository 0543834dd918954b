import type { Locator, Page } from '@playwright/test'
import { getMe } from '@rhythm/core/contract/accounts'
import { coverPng } from '../server/test/pack-files'
import { chooseFile, onTab, openSetting, shown } from './support/app'
import { expect, test } from './support/test'

const isMe = (url: URL) => url.pathname === '/me'

async function swipeLeft(area: Locator) {
	const { y, height } = (await area.boundingBox())!
	const devTools = await area.page().context().newCDPSession(area.page())
	const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
		devTools.send('Input.dispatchTouchEvent', {
			type,
			touchPoints: xs.map((x) => ({ x, y: y + height / 2 })),
		})
	await touch('touchStart', 330)
	for (let x = 300; x >= 30; x -= 30) await touch('touchMove', x)
	await touch('touchEnd')
}

const expectChosen = (app: Page, tab: string) =>
	expect(shown(app, tab)).toHaveAttribute('aria-selected', 'true')

test('a Retry says what it would do, covers nothing, and goes with its screen', async ({
	openApp,
	server,
}) => {
	const app = await openApp(await server.player())
	await openSetting(app, 'delete-account')
	await app.route(isMe, (route) =>
		route.request().method() === 'DELETE' ? route.abort() : route.fallback(),
	)
	await app.getByTestId('delete-confirmation').fill('DELETE')
	await app.getByTestId('delete-account-submit').click()
	await expect(app.getByTestId('toast-title')).toContainText('Delete')

	const toast = (await app.getByTestId('toast').boundingBox())!
	const screen = (await app.getByTestId('delete-account').boundingBox())!
	expect(toast.y).toBeGreaterThanOrEqual(screen.y + screen.height)

	await app.getByTestId('tab-songs').click()
	// Well before it would have gone by itself.
	await expect(app.getByTestId('toast')).toBeHidden({ timeout: 3000 })
})

test('the Retry of a list goes once the list has recovered', async ({ openApp, server }) => {
	await server.charts(10)
	const app = await openApp(await server.player())
	await app.route('**/packs?*', (route) => route.fulfill({ status: 502 }))
	await app.getByTestId('tab-songs').click()
	await expect(app.getByTestId('toast-title')).toHaveText('Updating this screen')
	await app.unroute('**/packs?*')
	await shown(app, 'retry').click()
	await expect(shown(app, 'pack-row')).toBeVisible()
	await expect(app.getByTestId('toast')).toBeHidden({ timeout: 2000 })
})

test('a switch shows its new state at once, and says when saving hangs and fails', async ({
	openApp,
	server,
}) => {
	const me = await server.player()
	const app = await openApp(me)
	await openSetting(app, 'privacy')
	const saving = new Promise<() => Promise<void>>((held) =>
		app.route(isMe, (route) =>
			route.request().method() === 'PATCH' ? held(() => route.abort()) : route.fallback(),
		),
	)
	const toggle = shown(app, 'appear-offline')
	await toggle.click()
	const fail = await saving
	await expect(toggle).toBeChecked()
	await expect(toggle).toContainText('Not saved yet')
	await fail()
	await expect(toggle).not.toBeChecked()
	await expect(app.getByTestId('toast-title')).toHaveText('Appear offline')
	expect((await me.call(getMe)).appearOffline).toBe(false)
})

test("a proxy's 413 and an overlong search are not taken for server trouble", async ({
	openApp,
	server,
}) => {
	const app = await openApp(await server.player())
	await app.route('**/me/avatar', (route) =>
		route.fulfill({ status: 413, body: '<h1>Request Entity Too Large</h1>' }),
	)
	await app.getByTestId('open-settings').click()
	await chooseFile(app, 'change-avatar', await coverPng(), 'me.png')
	await expect(app.getByTestId('toast-error')).toHaveText('That is too large to send.')

	await app.getByTestId('tab-friends').click()
	await shown(app, 'open-find-players').click()
	await shown(app, 'player-search').focus()
	await app.keyboard.insertText('x'.repeat(400))
	await expect(shown(app, 'found-players').getByTestId('empty-state')).toBeVisible()
})

test('top tabs swipe, and a tap on the current tab scrolls to the top', async ({
	openApp,
	server,
}) => {
	await server.charts(...Array.from({ length: 30 }, (_, index) => index + 1))
	const app = await onTab('songs', openApp(await server.player()))
	await expect(shown(app, 'pack-row')).toBeVisible()
	await swipeLeft(shown(app, 'pack-list'))
	await expectChosen(app, 'songs-tab-charts')

	const first = shown(app, 'chart-list').getByText('Song 1', { exact: true })
	await first.hover()
	await app.mouse.wheel(0, 1000)
	await expect(first).not.toBeInViewport()
	await app.getByTestId('tab-songs').click()
	await expect(first).toBeInViewport()

	await app.getByTestId('tab-rankings').click()
	await swipeLeft(shown(app, 'ranking-list'))
	await expectChosen(app, 'game-type-pad')
})
