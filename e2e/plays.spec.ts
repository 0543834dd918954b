import { befriend } from '../server/test/friends'
import { playerWithScore } from '../server/test/rankings'
import { openSetting, shown } from './support/app'
import { expect, test } from './support/test'

test("impossible plays reach the moderators as the server's own report", async ({
	openApp,
	server,
}) => {
	server.platform.settings.reportsImpossiblePlays = true
	server.clock.freeze()
	await playerWithScore(server, await server.charts(30, 30, 30, 30, 30), 1_000_000)
	const desk = await openApp(await server.moderator())
	await openSetting(desk, 'moderation')
	await expect(desk.getByTestId('report')).toContainText('Reported by the server')
	await expect(desk.getByTestId('reporter-note')).toContainText(
		'5 plays ended within 1 s. Their songs last 8:20 in all',
	)
})

test("a friend who beats your score is told of, and that opens the chart's board", async ({
	openApp,
	server,
}) => {
	const charts = await server.charts(10, 10, 10, 10, 10)
	const me = await playerWithScore(server, charts, 900_000)
	const friend = await playerWithScore(server, [], 0, { displayName: 'Aiko' })
	await playerWithScore(server, charts, 990_000)
	await befriend(me, friend)
	await friend.game.play(charts[1].id, 950_000)
	const app = await openApp(me)
	await expect(app.getByTestId('toast')).toContainText('Aiko beat your score on Song 2')
	await app.getByTestId('toast-action').click()
	await expect(shown(app, 'score-row')).toHaveCount(2)
})
