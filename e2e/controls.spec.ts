import type { Locator, Page } from '@playwright/test'
import { readdirSync } from 'node:fs'
import { JOURNEYS, OPENERS } from './controls'
import { nameOf, Network } from './controls/network'
import type { Control, Journey, Scene } from './controls/table'
import { contractNamesInWrites, writingControls } from './support/app-source'
import { storageOf } from './support/signed-in'
import { expect, test } from './support/test'
import { Guide } from './tour/guide'

const CONTROLS = JOURNEYS.flatMap(({ controls }) => controls)

type Press = (scene: Scene, control: Control<object>, network: Network) => Promise<void>

/**
 * Taps a control, and then whatever is in that spot 120, 360 and 600 ms later. The page times the
 * taps, so that a busy machine cannot stretch them.
 */
async function tapAgainAndAgain(control: Locator) {
	await control.click({ trial: true })
	await control.evaluate((element) => {
		const { x, y, width, height } = element.getBoundingClientRect()
		const spot = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true }
		const tap = () =>
			document
				.elementFromPoint(spot.clientX, spot.clientY)
				?.dispatchEvent(new MouseEvent('click', spot))
		const later = [120, 360, 600].map(
			(delay) => new Promise((tapped) => setTimeout(() => tapped(tap()), delay)),
		)
		tap()
		return Promise.all(later)
	})
}

const withSecondTaps: Press = async ({ guide }, { testID, asksFirst, sends }, network) => {
	network.expect(sends, { loseAnswer: false })
	await tapAgainAndAgain(guide.find(testID))
	if (asksFirst) {
		await expect(guide.find('confirm-dialog')).toBeVisible()
		expect(network.sent).toEqual([])
		await tapAgainAndAgain(guide.find('confirm-dialog-confirm'))
	}
	await expect.poll(() => network.sent).toEqual([nameOf(sends)])
}

const withLostAnswer: Press = async ({ guide, app }, control, network) => {
	const { testID, asksFirst, sends, recovers } = control
	network.expect(sends, { loseAnswer: true })
	await guide.tap(testID, ...(asksFirst ? ['confirm-dialog-confirm'] : []))
	await expect.poll(() => network.lost).toBe(true)
	// A message is sent again once the socket has reconnected.
	if (sends === 'message.send') await expect.poll(() => network.sent).toHaveLength(2)
	if (recovers === 'alone') return
	if (recovers === 'pressedAgain') return guide.tap(testID)
	await expect(app.getByTestId('toast-title')).not.toBeEmpty()
	await guide.tap('toast-action')
}

async function expectSuccess(app: Page, says: string | undefined) {
	if (says) await expect(app.getByTestId('toast')).toContainText(says)
	await expect(app.locator('[aria-busy=true]')).toHaveCount(0)
	await expect(app.getByTestId('toast-error')).toHaveCount(0)
}

function takeThrough(title: string, journey: Journey, press: Press) {
	test(`${title}: ${journey.name}`, async ({ server, newPage }) => {
		test.slow()
		const world = await journey.setUp(server)
		const app = await newPage({ storageState: world.me && storageOf(world.me) })
		const network = new Network()
		await network.attach(app)
		await app.goto('/app/')
		const scene = { ...world, server, app, guide: new Guide(app, async () => undefined) }
		for (const control of journey.controls) {
			await test.step(String(control.testID), async () => {
				await control.reach?.(scene)
				await press(scene, control, network)
				await expectSuccess(app, control.says)
				await control.check?.(scene)
				if (press === withSecondTaps) expect(network.sent).toHaveLength(1)
			})
		}
	})
}

for (const journey of JOURNEYS) {
	takeThrough('a double tap acts once', journey, withSecondTaps)
	takeThrough('a lost answer ends in what happened', journey, withLostAnswer)
}

test('every control that writes has a row in e2e/controls', () => {
	const listed = [...OPENERS, ...CONTROLS.map(({ source, testID }) => source ?? testID)]
	expect(writingControls().filter((testID) => !listed.includes(testID))).toEqual([])
})

test('every route that the app writes to has a row in e2e/controls', async () => {
	const folder = new URL('../core/src/contract/', import.meta.url)
	const files = readdirSync(folder).filter((file) => !file.includes('.test.'))
	const modules = await Promise.all(files.map((file) => import(new URL(file, folder).href)))
	const contract = Object.assign({}, ...modules)
	const tried = CONTROLS.map(({ sends }) => sends)
	const untried = contractNamesInWrites().filter((name) => {
		const { method = 'GET' } = contract[name] ?? {}
		return method !== 'GET' && !tried.includes(contract[name])
	})
	// Signing out is done on the phone at once, and an approval is withdrawn by no control.
	expect([...new Set(untried)].sort()).toEqual(['logOut', 'withdrawApproval'])
})
