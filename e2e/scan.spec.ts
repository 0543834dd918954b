import { setTimeout as delay } from 'node:timers/promises'
import { type Browser, chromium, type Page } from '@playwright/test'
import {
	claimSignInCode,
	createSignInCode,
	getSignInCode,
	listGameSessions,
} from '@rhythm/core/contract/game-sign-in'
import { toBuffer as drawQr } from 'qrcode'
import { launchOptions } from './support/browser'
import { launchWithCameraOn } from './support/fake-camera'
import { switchOn } from './support/game'
import { expect, test } from './support/test'

const SIX_MINUTES = 6 * 60_000
const LATENCY_MS = 3000

let browser: Browser | undefined
test.afterAll(() => browser?.close())

async function pointCameraAt(picture: Buffer) {
	await browser?.close()
	browser = await launchWithCameraOn(picture, test.info().outputPath('camera.y4m'))
	return { browser }
}

async function openScan(app: Page) {
	await app.getByRole('button', { name: 'Scan a sign-in code' }).click()
}

/** The usual browser has no camera, so Scan opens on the field. */
async function typeCode(app: Page, text: string) {
	await openScan(app)
	await app.getByTestId('code-field').fill(text)
	await app.getByTestId('code-submit').click()
}

test('acceptance 2, scan sign-in: scanning the game’s QR code and approving signs the player in', async ({
	server,
	openApp,
	openGame,
}) => {
	const player = await server.player()
	const game = await openGame()
	const code = await switchOn(game, 'Pad', 'Arcade')
	const qr = await game.getByRole('img', { name: 'Sign-in QR code' }).screenshot()

	const app = await openApp(player, await pointCameraAt(qr))
	await openScan(app)
	await expect(app.getByTestId('confirm-device')).toHaveText('Test pad cabinet')
	await expect(app.getByTestId('confirm-place')).toHaveText('Arcade · Test Arcade')
	await app.getByTestId('approve').click()

	await expect(app.getByTestId('toast-success')).toHaveText('Signed in to Test pad cabinet')
	await expect(game.getByText(player.displayName)).toBeVisible()
	expect(await player.call(getSignInCode, { params: { code } })).toMatchObject({
		status: 'consumed',
	})
})

test('acceptance 3, expired code: a code made 6 minutes ago is no longer valid', async ({
	server,
	openApp,
}) => {
	const { code } = await (await server.device()).call(createSignInCode)
	await server.passTime(SIX_MINUTES)
	const app = await openApp(await server.player())
	await typeCode(app, code)
	await expect(app.getByText('This code is no longer valid')).toBeVisible()
})

test('the arcade’s name on Confirm opens its page, and decides nothing', async ({
	server,
	openApp,
}) => {
	const device = await server.device({ arcadeId: await server.arcade('Neon Steps') })
	const { code } = await device.call(createSignInCode)
	const player = await server.player()
	const app = await openApp(player)
	await typeCode(app, code)
	await app.getByTestId('confirm').getByTestId('arcade-link').click()
	await expect(app.getByRole('heading', { name: 'Neon Steps' })).toBeVisible()
	expect(await player.call(getSignInCode, { params: { code } })).toMatchObject({
		status: 'pending',
	})
})

test('acceptance 4, camera denied: with the camera denied, Scan shows the typed field', async ({
	server,
	openApp,
}) => {
	await browser?.close()
	browser = await chromium.launch({
		...launchOptions,
		args: [
			...launchOptions.args,
			'--use-fake-device-for-media-stream',
			'--use-fake-ui-for-media-stream=deny',
		],
	})
	const app = await openApp(await server.player(), { browser })
	await openScan(app)
	await expect(app.getByTestId('code-field')).toBeVisible()
	await expect(app.getByTestId('camera-notice')).toContainText('Camera access is off')
})

test('another kind of QR code is named as such, and the code can still be typed', async ({
	server,
	openApp,
}) => {
	const camera = await pointCameraAt(await drawQr('https://example.com/menu'))
	const app = await openApp(await server.player(), camera)
	await openScan(app)
	await expect(app.getByTestId('toast-error')).toHaveText('Not a game sign-in code')

	await app.getByTestId('type-code').click()
	await app.getByTestId('code-field').pressSequentially('k7px-2m9q')
	await expect(app.getByTestId('code-field')).toHaveValue('K7PX 2M9Q')
})

for (const lost of ['answer', 'request']) {
	test(`with 3 seconds of latency and Approve’s ${lost} lost, sign-in succeeds`, async ({
		server,
		openApp,
	}) => {
		const device = await server.device()
		const params = await device.call(createSignInCode)
		const player = await server.player()
		const app = await openApp(player)
		await app.getByTestId('home').waitFor()

		let approvals = 0
		await app.route(`${server.url}/**`, async (route) => {
			await delay(LATENCY_MS)
			if (!route.request().url().endsWith('/approve') || ++approvals > 1)
				return route.continue()
			if (lost === 'answer') await route.fetch()
			return route.abort('connectionreset')
		})
		await typeCode(app, params.code)
		await app.getByTestId('approve').click()

		await expect
			.poll(() => device.call(claimSignInCode, { params }), {
				timeout: 30_000,
				intervals: [500],
			})
			.toMatchObject({ player: { id: player.id } })
		await expect(app.getByTestId('toast-success')).toHaveText('Signed in to Living room', {
			timeout: 30_000,
		})
		expect(approvals).toBe(lost === 'answer' ? 1 : 2)
		await app.unrouteAll({ behavior: 'ignoreErrors' })
	})
}

test('Approve with the game closed says that it did not respond, and signs nobody in later', async ({
	server,
	openApp,
}) => {
	const device = await server.device()
	const params = await device.call(createSignInCode)
	const app = await openApp(await server.player())
	await typeCode(app, params.code)
	await app.getByTestId('approve').click()
	await expect(app.getByTestId('waiting-for-game')).toBeVisible()
	await expect(app.getByTestId('toast')).toContainText('The game did not respond', {
		timeout: 30_000,
	})
	await expect(app.getByTestId('scan')).toBeVisible()
	expect((await device.send(claimSignInCode, { params })).status).toBe(410)
})

test('a code that expires while Confirm is open leads back to Scan', async ({
	server,
	openApp,
}) => {
	const { code } = await (await server.device()).call(createSignInCode)
	const app = await openApp(await server.player())
	await typeCode(app, code)
	await app.getByTestId('confirm').waitFor()
	await server.passTime(SIX_MINUTES)
	await app.getByTestId('approve').click()
	await expect(app.getByTestId('toast-error')).toHaveText('This code is no longer valid')
	await expect(app.getByTestId('scan')).toBeVisible()
})

test('one tap on the dock signs the player out of the game', async ({
	server,
	openApp,
	openGame,
}) => {
	const player = await server.player()
	const game = await openGame()
	const code = await switchOn(game, 'Pad', 'Arcade')
	const app = await openApp(player)
	await typeCode(app, code.toLowerCase())
	await app.getByTestId('approve').click()

	await expect(app.getByTestId('game-dock')).toContainText('Test pad cabinet')
	await app.getByTestId('dock-sign-out').click()
	await expect(app.getByTestId('game-dock')).toBeHidden()
	expect(await player.call(listGameSessions)).toEqual({ rows: [] })
})
