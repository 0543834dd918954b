import { deleteMe } from '@rhythm/core/contract/accounts'
import { Contenders } from '../server/test/contenders'
import { hold } from './support/app'
import { openRankings, rowOf } from './support/rankings'
import { expect, test } from './support/test'

test("another player's rating shows the scores that make it", async ({ openApp, server }) => {
	const field = await Contenders.on(server)
	const tex = await field.ranked('Tex', 910_000)
	const cabinet = await server.device({ arcadeId: await server.arcade() })
	await (await server.game(tex, cabinet)).play(field.charts[2].id, 960_000)
	const app = await openRankings(openApp(await server.player()))
	await rowOf(app, 'Tex').click()
	await app.getByTestId('open-rating').click()

	await expect(app.getByTestId('rating-summary')).toContainText('9.2000')
	await expect(app.getByTestId('few-scores')).toContainText('an easy new chart can lower')
	const scores = app.getByTestId('counted-score')
	await expect(scores).toHaveCount(5)
	await expect(scores.filter({ hasText: 'Song 3' })).toContainText('960,000 AA9.6000At an arcade')
	await expect(scores.filter({ hasText: 'Song 1' })).toContainText('9.1000Played at home')
	await expect(app.getByTestId('owner')).toContainText('Tex')
})

test('a target is kept across a restart, and its plan passes them', async ({ openApp, server }) => {
	const field = await Contenders.on(server)
	await field.ranked('Tex', 910_000)
	await field.ranked('Between', 902_000)
	const me = await field.ranked('Mel', 900_000)
	const app = await openRankings(openApp(me))
	await hold(rowOf(app, 'Tex'))
	await app.getByTestId('action-pass').click()
	await expect(app.getByTestId('plan-step')).toHaveCount(3)

	await app.reload()
	await app.getByTestId('tab-rankings').click()
	await expect(app.getByTestId('own-gap')).toHaveText('0.1000 behind Tex')
	await app.getByTestId('open-climb').click()
	for (const left of [3, 2, 1]) {
		await expect(app.getByTestId('plan-step')).toHaveCount(left)
		await expect(app.getByTestId('plan-done')).toHaveCount(3 - left)
		const step = await app.getByTestId('plan-step').first().innerText()
		const [, score, song] = /Score ([\d,]+) on Song (\d)/.exec(step)
		await me.game.play(field.charts[song - 1].id, Number(score.replaceAll(',', '')))
	}
	await expect(app.getByTestId('toast')).toContainText('You passed Tex (World · All charts)')
	await expect(app.getByTestId('climb-gap')).toHaveText('You are ahead of Tex')
})

test('a leaderboard opened from a pad-only list stays pad-only', async ({ openApp, server }) => {
	const field = await Contenders.on(server)
	await field.ranked('Keys', 990_000, { device: 'keyboard' })
	const app = await openRankings(openApp(await field.ranked('Mel', 900_000)))
	await app.getByTestId('pad-only').click()
	await expect(app.getByTestId('own-rank')).toHaveText('#1')
	await app.getByTestId('open-climb').click()
	await app.getByTestId('climb-rating').click()
	await app.getByTestId('counted-score').first().click()

	const board = app.getByTestId('leaderboard')
	await expect(board.getByTestId('name')).toHaveText(['Mel'])
	await board.getByTestId('pad-only').click()
	await expect(board.getByTestId('score-row')).toHaveCount(2)
	await expect(board.getByTestId('own-best')).toContainText('Your best: #2')
})

test('acceptance 5, best score: a lower play leaves the best score on the leaderboard', async ({
	openApp,
	server,
}) => {
	const field = await Contenders.on(server)
	const charts = field.charts.slice(0, 1)
	const [me, leaver] = [await field.newcomer('Mel'), await field.newcomer('Leaver')]
	await field.play(leaver, 700_000, charts)
	await leaver.call(deleteMe)
	await field.play(me, 900_000, charts)
	await field.play(me, 880_000, charts)
	const app = await openApp(me)
	await app.getByTestId('open-my-profile').click()
	await app.getByTestId(`best-${charts[0].id}`).filter({ visible: true }).click()

	const rows = app.getByTestId('score-row')
	await expect(rows.filter({ hasText: 'Mel' })).toContainText(/\w{3} \d+, \d{4}900,000A$/)
	await expect(rows.filter({ hasText: 'Deleted player' })).toContainText('700,000')
	await expect(app.getByTestId('own-best')).toContainText('900,000')
	await field.play(me, 950_000, charts)
	await expect(app.getByTestId('own-best')).toContainText('950,000AA')
})
