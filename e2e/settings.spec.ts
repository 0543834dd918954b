import { getMe } from '@rhythm/core/contract/accounts'
import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { coverPng } from '../server/test/pack-files'
import { queuedOn } from '../server/test/reports'
import { chooseFile, holdAndChoose, openSetting, shown } from './support/app'
import { expect, test } from './support/test'

test.use({ serverEnv: { CONTACT: 'operator@example.com' } })

test('acceptance 12, account deletion: deleting the account needs the typed word, signs out, and leaves "Deleted player"', async ({
	openApp,
	server,
}) => {
	const [chart] = await server.charts(10)
	const [leaver, rival] = [await server.player(), await server.player()]
	const playId = await (await server.game(leaver)).play(chart.id, 950_000)
	await (await server.game(rival)).play(chart.id, 900_000)

	const app = await openApp(leaver)
	// The answer comes late, so that the end of the session would be heard first.
	await app.route('**/me', async (route) => {
		if (route.request().method() !== 'DELETE') return route.fallback()
		const response = await route.fetch()
		await server.platform.bus.settled()
		await app.waitForTimeout(300)
		return route.fulfill({ response })
	})
	await openSetting(app, 'delete-account')
	await app.getByTestId('delete-confirmation').fill('delet')
	await expect(app.getByTestId('delete-account-submit')).toBeDisabled()
	await app.getByTestId('delete-confirmation').fill('delete ')
	await app.getByTestId('delete-account-submit').click()
	await expect(app.getByTestId('welcome')).toBeVisible()
	await expect(app.getByTestId('toast-success')).toContainText('Your account is deleted')
	expect((await leaver.send(getMe)).status).toBe(401)

	const other = await openApp(rival)
	await other.getByText('Song 1').first().click()
	const row = shown(other, 'score-row').filter({ hasText: '950,000' })
	await expect(row).toContainText('Deleted player')
	await holdAndChoose(row, 'report-play')
	await other.getByTestId('report-submit').click()
	await expect(other.getByTestId('toast-success')).toBeVisible()
	expect(await queuedOn(await server.moderator(), playId)).toMatchObject([
		{ reason: 'cheating_score', author: null },
	])
})

test('Settings changes the picture', async ({ openApp, server }) => {
	const player = await server.player()
	const app = await openApp(player)
	await app.getByTestId('open-settings').click()
	await chooseFile(app, 'change-avatar', await coverPng(), 'me.png')
	await expect(app.getByTestId('settings-account').getByTestId('remove-avatar')).toBeVisible()
	expect((await player.call(getMe)).avatarUrl).not.toBeNull()
})

test('each signed-in game has its own Sign out', async ({ openApp, server }) => {
	const player = await server.player()
	const game = await server.game(player, await server.device({ name: 'Garage' }))
	await server.game(player, await server.device({ name: 'Attic' }))
	const app = await openApp(player)
	await openSetting(app, 'games')
	const cards = app.getByTestId('games-signed-in').getByTestId('game-session')
	await cards.filter({ hasText: 'Garage' }).getByTestId('game-sign-out').click()
	await expect(cards).toHaveText([/Attic/])
	expect((await game.send(sendHeartbeat)).status).toBe(401)
})

test('the rules and the contact open from sign-up, which keeps what was typed', async ({
	openApp,
}) => {
	const app = await openApp()
	await app.getByTestId('open-create-account').click()
	await app.getByTestId('display-name').fill('Newcomer')
	await app.getByTestId('open-rules').click()
	await expect(app.getByTestId('operator-contact')).toHaveText('operator@example.com')
	await app.getByLabel(/back/i).filter({ visible: true }).click()
	await expect(app.getByTestId('display-name')).toHaveValue('Newcomer')
})
