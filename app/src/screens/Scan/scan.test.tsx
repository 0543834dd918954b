import { claimSignInCode, createSignInCode } from '@rhythm/core/contract/game-sign-in'
import { act, screen, waitFor } from '@testing-library/react-native'
import { useConnectionStore } from '@/stores/connection'
import { takeInitialLink, watchLinks } from '@/stores/opened-link'
import { startSession } from '@/stores/session'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'
import { setAppState } from '../../../jest/stand-ins/app-state'
import { camera, isCameraOn, showCode } from '../../../jest/stand-ins/camera'
import { followLink, links } from '../../../jest/stand-ins/links'

async function waitingGame() {
	const device = await world.device({
		name: 'Cabinet 2',
		arcadeId: await world.arcade('Neon Steps'),
	})
	const { code, uri } = await device.call(createSignInCode)
	return { code, uri, claim: () => device.call(claimSignInCode, { params: { code } }) }
}

async function claimOnceApproved(game) {
	let answer
	do answer = await game.claim()
	while (answer.status === 'pending')
	return answer
}

async function openScan() {
	const player = await world.player()
	openApp(player)
	await tap('open-scan')
	return player
}

const expectCamera = (on: boolean) => waitFor(() => expect(isCameraOn()).toBe(on))

async function showToCamera(payload: string) {
	await expectCamera(true)
	showCode(payload)
}

async function typeCode(text: string) {
	await fill('code-field', text)
	await tap('code-submit')
}

describe('the camera', () => {
	test('asks for permission, reads a code and signs the player in', async () => {
		camera.permission = 'not-determined'
		const game = await waitingGame()
		const player = await openScan()
		await showToCamera(game.uri)

		await expectText('confirm-device', 'Cabinet 2')
		expect(screen.getByTestId('confirm-place')).toHaveTextContent('Arcade · Neon Steps')
		await tap('approve')

		expect(await claimOnceApproved(game)).toMatchObject({ player: { id: player.id } })
		expect(await screen.findByText('Signed in to Cabinet 2')).toBeOnTheScreen()
	})

	test('keeps scanning after a wrong QR code and a dead one', async () => {
		const game = await waitingGame()
		await openScan()
		await showToCamera('https://example.com/menu')
		expect(await screen.findByText('Not a game sign-in code')).toBeOnTheScreen()
		await showToCamera('rhythmgame://signin?c=AAAAAAAA')
		expect(await screen.findByText('This code is no longer valid')).toBeOnTheScreen()
		await showToCamera(game.uri)
		expect(await screen.findByTestId('confirm')).toBeOnTheScreen()
	})

	test.each([
		[
			'is refused now',
			{ permission: 'not-determined', allowsWhenAsked: false },
			/access is off/,
		],
		['was refused before', { permission: 'denied' }, /access is off/],
		['is missing', { present: false }, /No camera/],
	])('gives way to the typed field when it %s', async (_, state, reason) => {
		Object.assign(camera, state)
		await openScan()
		expect(await screen.findByTestId('code-field')).toBeOnTheScreen()
		expect(screen.getByTestId('camera-notice')).toHaveTextContent(reason)
	})

	test('is asked for once, although the dialog sends the app to the background', async () => {
		Object.assign(camera, { permission: 'not-determined', allowsWhenAsked: false })
		await openScan()
		await screen.findByTestId('code-field')
		expect(camera.asked).toBe(1)
	})

	test('is off in the background, and reads again on return', async () => {
		const game = await waitingGame()
		await openScan()
		await expectCamera(true)
		setAppState('background')
		await expectCamera(false)
		setAppState('active')
		await showToCamera(game.uri)
		await expectText('confirm-device', 'Cabinet 2')
		await expectCamera(false)
	})

	test('works once it has been allowed in the phone’s settings', async () => {
		camera.permission = 'denied'
		await openScan()
		await tap('open-phone-settings')
		await waitFor(() => expect(links.opened).toContain('settings'))
		camera.permission = 'authorized'
		await tap('use-camera')
		await expectCamera(true)
		expect(camera.asked).toBe(0)
	})

	test('is off while the server cannot be reached', async () => {
		await openScan()
		await expectCamera(true)
		act(() => useConnectionStore.setState({ reachable: false }))
		await expectCamera(false)
		act(() => useConnectionStore.setState({ reachable: true }))
		await expectCamera(true)
	})
})

describe('a typed code', () => {
	beforeEach(() => {
		camera.present = false
	})

	test('is tidied however it is written', async () => {
		await openScan()
		for (const text of [
			' k7px-2m9q\n',
			'ｋ７ｐｘ　２ｍ９ｑ',
			'rhythmgame://signin?c=K7PX2M9Q',
		]) {
			await fill('code-field', '')
			await fill('code-field', text)
			expect(screen.getByTestId('code-field')).toHaveDisplayValue('K7PX 2M9Q')
		}
	})

	test('is checked for length and look-alike characters', async () => {
		await openScan()
		await typeCode('K7PX')
		await expectText('code-field-error', /8 characters/)
		await typeCode('K7PX2M9O')
		await expectText('code-field-error', /no O, I, 0 or 1/)
	})

	test('can be denied', async () => {
		const game = await waitingGame()
		await openScan()
		await typeCode(game.code)
		await tap('deny')
		expect(await screen.findByText('Sign-in denied')).toBeOnTheScreen()
		await expect(game.claim()).rejects.toThrow('410')
	})

	test('cannot be decided while the server cannot be reached', async () => {
		await openScan()
		await typeCode((await waitingGame()).code)
		expect(await screen.findByTestId('approve')).toBeEnabled()
		act(() => useConnectionStore.setState({ reachable: false }))
		expect(screen.getByTestId('approve')).toBeDisabled()
		expect(screen.getByTestId('deny')).toBeDisabled()
	})

	test('is no longer valid for the player who used it', async () => {
		const game = await waitingGame()
		await openScan()
		await typeCode(game.code)
		await tap('approve')
		await claimOnceApproved(game)
		await tap('open-scan')
		await typeCode(game.code)
		await expectText('code-field-error', 'This code is no longer valid')
	})

	test('is refused on the eleventh attempt', async () => {
		await openScan()
		for (const last of 'ABCDEFGHJK') {
			await typeCode(`2222222${last}`)
			await screen.findByText('This code is no longer valid')
		}
		await typeCode((await waitingGame()).code)
		await expectText('code-field-error', 'Too many tries. Try again in 10 minutes.')
	})
})

describe('a link', () => {
	test('leads to Confirm while the app is open', async () => {
		const game = await waitingGame()
		watchLinks()
		openApp(await world.player())
		await screen.findByTestId('open-scan')
		act(() => followLink(game.uri))
		await expectText('confirm-device', 'Cabinet 2')
	})

	test('that starts the app signed out waits for the sign-in, and approves nothing', async () => {
		const game = await waitingGame()
		links.initial = game.uri
		takeInitialLink()
		openApp()
		const { token, id } = await world.player()
		expect(screen.queryByTestId('confirm')).toBeNull()

		act(() => startSession({ token, playerId: id }))
		expect(await screen.findByTestId('confirm')).toBeOnTheScreen()
		expect(await game.claim()).toEqual({ status: 'pending' })
	})
})
