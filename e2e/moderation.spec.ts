import { getLeaderboard } from '@rhythm/core/contract/plays'
import { say, startChat, talker } from '../server/test/chat'
import { playerWithScore } from '../server/test/rankings'
import { queuedOn, report, resolve } from '../server/test/reports'
import { PASSWORD } from '../server/test/world'
import { holdAndChoose, onTab, openSetting, setOffline, shown } from './support/app'
import { expect, test } from './support/test'

test('acceptance 11, reports: a reported message is refused a second time, reaches the queue, and can be hidden', async ({
	openApp,
	server,
}) => {
	const [me, spammer] = [await server.player(), await talker(server)]
	const chatId = await startChat(spammer, me)
	const { id } = await say(spammer.socket, chatId, 'Cheap gold at my site')
	const app = await onTab('friends', openApp(me))
	await shown(app, 'open-conversations').click()
	await shown(app, `conversation-${chatId}`).click()

	await holdAndChoose(shown(app, `message-${id}`), 'report-message')
	await app.getByTestId('report-reason-spam').click()
	await app.getByTestId('report-note').fill('Third time today')
	await app.getByTestId('report-submit').click()
	await expect(app.getByTestId('toast-success')).toContainText('Report sent')
	await expect(app.getByTestId('report-sheet')).toBeHidden()

	await holdAndChoose(shown(app, `message-${id}`), 'report-message')
	await app.getByTestId('report-submit').click()
	await expect(app.getByTestId('toast-error')).toContainText('already reported')

	const desk = await openApp(await server.moderator())
	await openSetting(desk, 'moderation')
	await expect(desk.getByTestId('report')).toHaveCount(1)
	await expect(desk.getByTestId('report')).toContainText('Spam')
	await expect(desk.getByTestId('reported-message')).toHaveText('Cheap gold at my site')
	await expect(desk.getByTestId('reporter-note')).toHaveText('Third time today')
	await desk.getByTestId('report-hide').click()
	await desk.getByTestId('confirm-dialog-confirm').click()
	await expect(desk.getByTestId('report-queue')).toContainText('No open reports')
	await expect(app.getByTestId(`message-${id}`)).toHaveCount(0)
})

test('a note survives closing the sheet and going offline, and has a limit', async ({
	openApp,
	server,
}) => {
	const charts = await server.charts(10, 10, 10, 10, 10)
	const rival = await playerWithScore(server, charts, 900_000)
	const app = await openApp(await server.player())
	await app.getByTestId('tab-rankings').click()
	const row = shown(app, 'name').filter({ hasText: rival.displayName })
	await holdAndChoose(row, 'report-user')
	await app.getByTestId('report-note').fill('x'.repeat(501))
	await app.getByTestId('report-submit').click()
	await expect(app.getByTestId('report-note-error')).toContainText('at most 500 characters')
	await app.getByTestId('report-note').fill('Rude name')
	await app.getByTestId('report-sheet-close').click()
	await expect(app.getByTestId('report-sheet')).toBeHidden()

	await holdAndChoose(row, 'report-user')
	await setOffline(app, true)
	await expect(app.getByTestId('report-submit')).toBeDisabled()
	await setOffline(app, false)
	await app.getByTestId('report-submit').click()
	await expect(app.getByTestId('toast-success')).toBeVisible()
	expect(await queuedOn(await server.moderator(), rival.id)).toMatchObject([
		{ note: 'Rude name' },
	])
})

test('a suspended player is signed out and told why, until a moderator lifts it', async ({
	openApp,
	server,
}) => {
	const [chart] = await server.charts(10)
	const [cheat, moderator] = [await server.player(), await server.moderator()]
	await report(moderator, 'play', await (await server.game(cheat)).play(chart.id, 1_000_000))
	const [app, desk] = [await openApp(cheat), await openApp(moderator)]
	await app.getByTestId('open-settings').click()
	await expect(app.getByTestId('open-rules')).toBeVisible()
	await expect(app.getByTestId('open-moderation')).toHaveCount(0)

	await openSetting(desk, 'moderation')
	await expect(desk.getByTestId('reported-play')).toContainText('1,000,000')
	await desk.getByTestId('report-suspend').click()
	await desk.getByTestId('confirm-dialog-confirm').click()

	await app.getByTestId('open-sign-in').click()
	await app.getByTestId('email').fill(cheat.email)
	await app.getByTestId('password').fill(PASSWORD)
	await app.getByTestId('sign-in-submit').click()
	await expect(app.getByTestId('toast-error')).toContainText('suspended')

	await desk.getByTestId('moderation-tab-suspended').click()
	await desk.getByTestId('lift-suspension').click()
	await desk.getByTestId('confirm-dialog-confirm').click()
	await expect(desk.getByTestId('suspended-list')).toContainText('Nobody is suspended')
	await desk.getByTestId('moderation-tab-log').click()
	await expect(
		desk.getByTestId('moderator-action').filter({ hasText: moderator.displayName }),
	).toHaveCount(2)

	await app.getByTestId('sign-in-submit').click()
	await expect(app.getByTestId('tab-home')).toBeVisible()
	expect((await moderator.call(getLeaderboard, { params: chart })).rows).toEqual([])
})

test('a player whose name was hidden is asked on Home for another', async ({ openApp, server }) => {
	const [player, moderator] = [await server.player(), await server.moderator()]
	const app = await openApp(player)
	await resolve(moderator, await report(moderator, 'user', player.id), 'hide')
	await shown(app, 'hidden-name-notice').click()
	await app.getByTestId('display-name').fill(player.displayName)
	await app.getByTestId('name-submit').click()
	await expect(app.getByTestId('display-name-error')).toContainText('hidden that name')
	await app.getByTestId('display-name').fill('Fresh Start')
	await app.getByTestId('name-submit').click()
	await expect(app.getByTestId('toast-success')).toBeVisible()
	await expect(app.getByTestId('hidden-name-notice')).toHaveCount(0)
})
