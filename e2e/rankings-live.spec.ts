import { updateMe } from '@rhythm/core/contract/accounts'
import { listPasses } from '@rhythm/core/contract/rankings'
import { Contenders } from '../server/test/contenders'
import { expectNames, openRankings, rowOf } from './support/rankings'
import { expect, test } from './support/test'

const DAY = 24 * 60 * 60 * 1000

test('acceptance 6, ranking eligibility: the fifth best score ranks a player, with no refresh', async ({
	openApp,
	server,
}) => {
	const field = await Contenders.on(server)
	const me = await field.newcomer('Mel')
	await field.play(me, 900_000, field.charts.slice(0, 4))
	const app = await openRankings(openApp(me))
	await expect(app.getByTestId('own-row')).toContainText('Play 5 charts to rank4 of 5 played')

	await field.play(me, 900_000, field.charts.slice(4))
	await expect(app.getByTestId('own-rank')).toHaveText('#1')
	await expectNames(app, ['Mel'])
})

test('under a finger the docked row updates and the list waits', async ({ openApp, server }) => {
	const field = await Contenders.on(server)
	await field.ranked('Tex', 910_000)
	const me = await field.ranked('Mel', 900_000)
	const app = await openRankings(openApp(me))
	await expectNames(app, ['Tex', 'Mel'])

	const touch = await app.context().newCDPSession(app)
	const touchPoints = [{ x: 150, y: 500 }]
	await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })
	await me.game.play(field.charts[0].id, 1_000_000)
	await expect(app.getByTestId('own-rank')).toHaveText('#1')
	await expectNames(app, ['Tex', 'Mel'])

	await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
	await expectNames(app, ['Mel', 'Tex'])
})

test.describe('a friend passing you', () => {
	async function rivals(server) {
		const field = await Contenders.on(server)
		const me = await field.ranked('Mel', 900_000)
		const friend = await field.ranked('Aiko', 890_000)
		await field.ranked('Stranger', 990_000)
		await field.befriend(me, friend)
		const unseen = async () => (await me.call(listPasses)).rows
		return { me, unseen, pass: () => friend.game.play(field.charts[0].id, 1_000_000) }
	}

	test('is told live, and opens the ranking of friends', async ({ openApp, server }) => {
		const { me, pass } = await rivals(server)
		const app = await openApp(me)
		await expect(app.getByTestId('home-level')).toBeVisible()
		await pass()
		await expect(app.getByTestId('toast')).toContainText('Aiko passed you on All charts')
		await app.getByTestId('toast-action').click()
		await expectNames(app, ['Aiko', 'Mel'])
	})

	test('is told once on your return', async ({ openApp, server }) => {
		const { me, pass, unseen } = await rivals(server)
		await pass()
		await expect.poll(unseen).toHaveLength(1)
		const app = await openApp(me)
		await expect(app.getByTestId('toast')).toContainText('Aiko passed you')
		await expect.poll(unseen).toEqual([])
	})

	test('is not told with the switch off', async ({ openApp, server }) => {
		const { me, pass } = await rivals(server)
		await me.call(updateMe, { body: { alerts: { friendPassed: false } } })
		await pass()
		const app = await openRankings(openApp(me))
		await expect(app.getByTestId('own-rank')).toHaveText('#3')
		await expect(app.getByText('passed you')).toHaveCount(0)
	})
})

test('a week shows as movement in the list and as a line in the history', async ({
	openApp,
	server,
}) => {
	const field = await Contenders.on(server)
	await field.ranked('Tex', 910_000)
	const me = await field.ranked('Mel', 900_000)
	for (let day = 0; day < 8; day++) await server.passTime(DAY)
	await field.play(me, 950_000)

	const app = await openRankings(openApp(me))
	await expect(rowOf(app, 'Mel').getByLabel('Up 1 place in 7 days')).toBeVisible()
	await expect(rowOf(app, 'Tex').getByLabel('Down 1 place in 7 days')).toBeVisible()
	await expect(app.getByTestId('own-row').getByLabel('Up 1 place in 7 days')).toBeVisible()

	await rowOf(app, 'Mel').click()
	await app.getByTestId('open-rank-history').click()
	await expect(app.getByTestId('history-peak')).toContainText('Peak #1')
	await expect(app.getByTestId('history-rank-value')).toHaveText('#1')
	await expect(app.getByTestId('history-rating-value')).toHaveText('9.5000')
	await app.getByTestId('history-rank-plot').hover()
	await app.mouse.down()
	await expect(app.getByTestId('history-rank-value')).toHaveText('#2')
})
