// A release bundle is not what Jest runs: it leaves out parts of zod and Sentry and the routes'
// schemas, and every library takes its production path. So each one is run here as a player would.
import assert from 'node:assert/strict'
import { createRequire } from 'node:module'
import { setTimeout as sleep } from 'node:timers/promises'
import { appLink } from '@rhythm/core/rules/invitation'
import { PASSWORD, World } from '../../server/test/world'
import { PLATFORMS } from './run.mts'
import { Phone } from './stand-in-phone/phone.mts'
import { textOf, WINDOW, type View } from './stand-in-phone/screen.mts'

const PATIENCE_MS = 30_000

const require = createRequire(import.meta.url)
const startServers = require('../jest/start-server.js') as () => Promise<void>
const stopServers = require('../jest/stop-server.js') as () => Promise<void>

async function waitFor<T>(phone: Phone, what: string, look: () => T | undefined): Promise<T> {
	for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(20)) {
		assert.deepEqual(phone.complaints, [], `While waiting for ${what}`)
		const found = look()
		if (found) return found
	}
	throw new Error(`${what} never came. The screen says: ${textOf(phone.screen.roots)}`)
}

function see(phone: Phone, testID: string, text = ''): Promise<View> {
	return waitFor(phone, `${testID} ${text}`, () =>
		phone.screen.find((view) => view.props.testID === testID && textOf([view]).includes(text)),
	)
}

async function tap(phone: Phone, testID: string): Promise<void> {
	phone.screen.tap(await see(phone, testID))
}

async function fill(phone: Phone, testID: string, text: string): Promise<void> {
	phone.screen.send(await see(phone, testID), 'topChange', { text, eventCount: 1 })
}

async function open(phone: Phone, link: string | null): Promise<void> {
	phone.open(link)
	// Nothing is drawn until the phone has told the app where its edges are.
	const provider = await waitFor(phone, 'the first view', () =>
		phone.screen.find(({ name }) => name === 'RNCSafeAreaProvider'),
	)
	phone.screen.send(provider, 'topInsetsChange', {
		insets: { top: 47, right: 0, bottom: 34, left: 0 },
		frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
	})
}

async function signInAndPlay(phone: Phone, world: World): Promise<void> {
	const player = await world.player()
	await see(phone, 'welcome')
	await tap(phone, 'open-server')
	await fill(phone, 'server-address', new URL(world.url).host)
	await tap(phone, 'server-submit')
	await see(phone, 'open-server', new URL(world.url).host)

	await tap(phone, 'open-sign-in')
	await fill(phone, 'email', 'not an address')
	await tap(phone, 'sign-in-submit')
	await see(phone, 'email-error')
	await fill(phone, 'email', player.email)
	await fill(phone, 'password', PASSWORD)
	await tap(phone, 'sign-in-submit')
	await see(phone, 'home-name', player.displayName)
	await see(phone, 'home-level', 'Level 1')

	await world.game(player)
	await see(phone, 'game-dock')
}

async function closeAndFollowLink(phone: Phone, world: World): Promise<void> {
	const sender = await world.player()
	phone.close()
	await waitFor(phone, 'an empty screen', () => phone.screen.roots.length === 0)
	await open(phone, appLink({ server: world.url, playerId: sender.id }))
	await see(phone, 'profile-name', sender.displayName)
}

async function crash(phone: Phone): Promise<void> {
	phone.evaluate(`ErrorUtils.reportError(new RangeError('a private word'))`)
	while (phone.complaints.length === 0) await sleep(20)
	assert.match(phone.complaints.splice(0).join(), /a private word/)
	const report = await waitFor(phone, 'a crash report', () => phone.crashReports[0])
	assert.match(report, /"type":"RangeError"/)
	assert.doesNotMatch(report, /private word|127\.0\.0\.1/)
}

await startServers()
try {
	const { OPERATOR_TOKEN = '', GAME_KEY = '' } = process.env
	for (const platform of PLATFORMS) {
		const server = process.env[`SERVER_URL_${platform}`] ?? ''
		const world = new World(server, { OPERATOR_TOKEN, GAME_KEY })
		const phone = new Phone(platform, world.url)
		try {
			phone.load(`dist/${platform}/index.js`)
			await open(phone, null)
			await signInAndPlay(phone, world)
			if (platform === 'android') await closeAndFollowLink(phone, world)
			await crash(phone)
		} finally {
			phone.powerOff()
		}
		console.log(
			`${platform}: the bundle draws Welcome, signs in, draws Home and reports a crash`,
		)
	}
} finally {
	await stopServers()
}
