import {
	approveSignInCode,
	denySignInCode,
	endGameSession,
	getSignInCode,
	listGameSessions,
} from '@rhythm/core/contract/game-sign-in'
import { getMe } from '@rhythm/core/contract/accounts'
import { playSong, shownCode, submitScore, switchOn } from './support/game'
import { expect, test } from './support/test'

test('a player signs in at home, plays a chart and signs out', async ({ server, openGame }) => {
	await server.charts(8, 15)
	const player = await server.player({ displayName: '<b>Mika</b>' })
	const game = await openGame()
	const code = await switchOn(game, 'Keyboard')

	const { device } = await player.call(approveSignInCode, { params: { code } })
	expect(device).toMatchObject({ gameType: 'keyboard', locationType: 'home' })
	await expect(game.getByRole('heading')).toHaveText('Welcome, <b>Mika</b>')

	await game.getByLabel('Difficulty').selectOption('Difficulty 15')
	await expect(game.getByRole('button', { name: 'Song' })).toHaveText([/Song 2/])
	await playSong(game, 'Song 2', 962_300)
	await expect(game.getByText('Grade AA')).toBeVisible()
	expect((await player.call(getMe)).xp).toBe(96 * 15)

	await game.getByRole('button', { name: 'Sign out' }).click()
	expect(await shownCode(game)).not.toBe(code)
	expect((await player.call(listGameSessions)).rows).toEqual([])
})

test('a score whose answer is lost is sent again and counts once', async ({ server, openGame }) => {
	await server.charts(10)
	const player = await server.player()
	const game = await openGame()
	await player.call(approveSignInCode, { params: { code: await switchOn(game) } })

	await game.route('/plays', (route) => route.fetch().then(() => route.abort()), { times: 1 })
	await playSong(game, 'Song 1', 900_000)
	expect((await player.call(getMe)).xp).toBe(90 * 10)
})

test('a cabinet replaces a code that is denied or expires', async ({ server, openGame }) => {
	const player = await server.player()
	const game = await openGame()
	const denied = await switchOn(game, 'Pad', 'Arcade')
	const { device } = await player.call(getSignInCode, { params: { code: denied } })
	expect(device).toMatchObject({ locationType: 'arcade', arcadeName: 'Test Arcade' })

	await player.call(denySignInCode, { params: { code: denied } })
	await expect.poll(() => shownCode(game)).not.toBe(denied)

	const expired = await shownCode(game)
	await server.passTime(6 * 60_000)
	await expect.poll(() => shownCode(game)).not.toBe(expired)
})

test('signing out from the phone frees the game', async ({ server, openGame }) => {
	await server.charts(10)
	const player = await server.player({ displayName: 'Mika' })
	const game = await openGame()
	await player.call(approveSignInCode, { params: { code: await switchOn(game) } })
	await expect(game.getByText('Welcome, Mika')).toBeVisible()

	const { rows } = await player.call(listGameSessions)
	await player.call(endGameSession, { params: rows[0] })
	await game.getByRole('button', { name: 'Song 1' }).click()
	await expect(game.getByRole('alert')).toHaveText('Mika was signed out.')
	await expect(game.getByRole('heading')).toHaveText('Scan to sign in')
})

test('a cabinet without a network signs an idle player out by itself', async ({
	server,
	openGame,
}) => {
	const player = await server.player({ displayName: 'Mika' })
	const game = await openGame()
	await game.clock.install()
	await player.call(approveSignInCode, {
		params: { code: await switchOn(game, 'Pad', 'Arcade') },
	})
	await expect(game.getByText('Welcome, Mika')).toBeVisible()
	await game.getByRole('switch', { name: 'Network' }).uncheck()

	await game.clock.fastForward('09:00')
	await game.reload()
	await expect(game.getByText('Welcome, Mika')).toBeVisible()
	await game.clock.fastForward('01:00')
	await expect(game.getByRole('alert')).toHaveText('Mika was idle, and was signed out.')
	await game.getByRole('switch', { name: 'Network' }).check()
	await expect.poll(async () => (await player.call(listGameSessions)).rows).toEqual([])
})

test(`after "This wasn't me" on the phone, the game's backlog is refused`, async ({
	server,
	openApp,
	openGame,
}) => {
	await server.charts(10)
	const player = await server.player({ displayName: 'Mika' })
	const [app, game] = [await openApp(player), await openGame()]
	await player.call(approveSignInCode, { params: { code: await switchOn(game) } })
	await game.getByRole('button', { name: 'Song 1' }).click()
	await expect(game.getByText('No scores yet.')).toBeVisible()
	await game.getByRole('switch', { name: 'Network' }).uncheck()
	await submitScore(game, 900_000)

	await app.getByTestId('dock-sign-out').click()
	await app.getByRole('button', { name: "This wasn't me" }).click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(app.getByTestId('toast-success')).toContainText('can send nothing more')
	await game.getByRole('switch', { name: 'Network' }).check()
	await expect(game.getByText('waiting to be sent')).toBeHidden()
	expect((await player.call(getMe)).xp).toBe(0)
})
