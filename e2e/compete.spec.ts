import type { Page } from '@playwright/test'
import { updateMe } from '@rhythm/core/contract/accounts'
import { createArcade, createArcadeEvent } from '@rhythm/core/contract/arcades'
import { enterTournament } from '@rhythm/core/contract/tournaments'
import { DAY } from '../server/src/platform/clock'
import { TestTournament } from '../server/test/tournaments'
import { shown } from './support/app'
import { playSong, switchOn } from './support/game'
import { expect, test } from './support/test'

async function openArcades(app: Page) {
	await app.getByTestId('tab-compete').click()
	await app.getByTestId('compete-tab-arcades').click()
}

test('a tournament goes from announcement to champion', async ({ server, openApp }) => {
	test.slow()
	const [chart] = await server.charts(10)
	const [me, ada, bo] = await Promise.all(
		['Mika', 'Ada', 'Bo Rival'].map((displayName) => server.player({ displayName })),
	)
	const cup = await TestTournament.announce(server, [chart.id])
	const app = await openApp(me)
	async function advanceTo(status: string) {
		await cup.advance()
		await app.reload()
		await app.getByTestId('tab-compete').click()
		await app.getByTestId('tournament-row').click()
		await expect(app.getByTestId('tournament').getByTestId('tournament-status')).toHaveText(
			status,
		)
	}

	await app.getByTestId('tab-compete').click()
	await expect(app.getByTestId('tournament-row')).toContainText('Announced')
	await app.getByTestId('tournament-row').click()
	await expect(app.getByTestId('tournament-charts')).toContainText('Song 1')
	await expect(app.getByTestId('register')).toHaveCount(0)

	await advanceTo('Registration')
	await app.getByTestId('register').click()
	await app.getByTestId('withdraw').click()
	await expect(app.getByText('Be the first to register.')).toBeVisible()
	await app.getByTestId('register').click()
	await expect(app.getByTestId('entrant')).toContainText('Mika')
	for (const rival of [ada, bo]) await rival.call(enterTournament, cup)

	await advanceTo('Qualifiers')
	await expect(app.getByTestId('withdraw')).toHaveCount(0)
	for (const [player, score] of [
		[ada, 990_000],
		[bo, 800_000],
		[me, 900_000],
	] as const)
		await (await server.game(player)).play(chart.id, score)
	await expect(app.getByTestId('entrant').filter({ hasText: 'Mika' })).toHaveText(/^2.*900,000/)
	await expect(app.getByTestId('own-entry')).toHaveText(/^2.*Mika.*Song 1900,000/)

	await advanceTo('Bracket')
	await expect(app.getByTestId('round-name')).toHaveText('Semi-finals')
	await expect(app.getByTestId('match')).toHaveText(/Ada.*Bye/)
	await expect(app.getByTestId('own-match')).toHaveText(/Mika.*Bo Rival/)
	await app.getByTestId('next-round').click()
	await expect(app.getByTestId('match')).toHaveText(/Ada.*Winner of match 2/)
	await cup.win(me, 1)
	await cup.win(me, 2)

	await advanceTo('Finished')
	await expect(app.getByTestId('entrant')).toHaveCount(3)
	await expect(app.getByTestId('entrant').filter({ hasText: 'Champion' })).toContainText('Mika')
	await app.getByTestId('tournament-tab-bracket').click()
	await app.getByTestId('your-path').click()
	await expect(app.getByTestId('own-match').getByTestId('seat-won')).toHaveText([/Mika/, /Mika/])
})

test("a score made at an arcade machine lands on that arcade's board", async ({
	server,
	openApp,
	openGame,
}) => {
	await server.charts(10)
	const app = await openApp(await server.player({ displayName: 'Mika' }))
	const game = await openGame()
	const code = await switchOn(game, 'Pad', 'Arcade')
	await app.getByRole('button', { name: 'Scan a sign-in code' }).click()
	await app.getByTestId('code-field').fill(code)
	await app.getByTestId('code-submit').click()
	await expect(app.getByTestId('confirm-place')).toHaveText('Arcade · Test Arcade')
	await app.getByTestId('approve').click()
	await playSong(game, 'Song 1', 961_234)

	await openArcades(app)
	await app.getByTestId('arcade-row').click()
	await expect(app.getByTestId('machine').filter({ hasText: 'Test pad cabinet' })).toContainText(
		'Online',
	)
	await expect(
		app.getByTestId('machine').filter({ hasText: 'Test touch cabinet' }),
	).toContainText('Offline')
	await app.getByTestId('arcade-tab-boards').click()
	await app.getByTestId('board-list').getByText('961,234').click()
	await expect(app.getByTestId('local-score')).toHaveText(/Mika.*961,234/)
})

test("arcades are found by name and place, with events in the viewer's time and private players left out", async ({
	server,
	openApp,
}) => {
	const [chart] = await server.charts(10)
	const add = (name: string, region: string) =>
		server.operator.call(createArcade, {
			body: {
				name,
				region,
				country: region.slice(0, 2),
				address: '1 Calle Mayor',
				lat: 0,
				lng: 0,
			},
		})
	const params = await add('Salón Norte', 'MX-NLE')
	await add('Salón Sur', 'MX-CMX')
	await add('The Pier', 'GB-ENG')
	await server.operator.call(createArcadeEvent, {
		params,
		body: { title: 'Free play', startsAt: '2999-05-01T18:00:00Z' },
	})
	const shy = await server.player()
	await shy.call(updateMe, { body: { profileVisibility: 'nobody' } })
	await (await server.game(shy, await server.device({ arcadeId: params.id }))).play(chart.id, 5)

	server.clock.advance(2 * DAY)

	const app = await openApp(await server.player(), { timezoneId: 'Asia/Tokyo' })
	await openArcades(app)
	const rows = shown(app, 'arcade-row')
	await app.getByTestId('arcade-search').fill('pier')
	await expect(rows).toHaveText([/The Pier/])
	await app.getByTestId('arcade-search-clear').click()
	await app.getByTestId('arcade-country').click()
	await app.getByTestId('country-picker-search').fill('Mexico')
	await app.getByTestId('country-picker-MX').click()
	await expect(rows).toHaveCount(2)
	await app.getByTestId('arcade-region').click()
	await app.getByTestId('region-picker-MX-CMX').click()
	await expect(rows).toHaveText([/Salón Sur/])
	await app.getByTestId('arcade-region').click()
	await app.getByTestId('region-picker').getByText('Any region').click()
	await expect(rows).toHaveCount(2)
	await app.getByTestId('arcade-region').click()
	await app.getByTestId('region-picker-search').fill('nle')
	await app.getByTestId('region-picker-MX-NLE').click()
	await expect(rows).toHaveText([/Salón Norte/])

	await rows.click()
	await expect(app.getByTestId('arcade-address')).toHaveText('1 Calle Mayor')
	await app.getByTestId('arcade-tab-events').click()
	await expect(app.getByTestId('event')).toContainText('May 2, 2999, 03:00')
	await app.getByTestId('arcade-tab-boards').click()
	await expect(app.getByTestId('board-list')).toContainText(/once a day.*No scores here yet/)
})

test('a long name stays inside its bracket card, and an onlooker is told that their plays do not count', async ({
	server,
	openApp,
}) => {
	const [chart] = await server.charts(10)
	const players = [await server.player({ displayName: 'W'.repeat(20) }), await server.player()]
	const cup = await TestTournament.inQualifiers(server, [chart.id], players)
	for (const player of players) await (await server.game(player)).play(chart.id, 5)
	const app = await openApp(await server.player(), { viewport: { width: 320, height: 568 } })
	await app.getByTestId('tab-compete').click()
	await app.getByTestId('tournament-row').click()
	await expect(app.getByTestId('own-entry')).toContainText('your plays do not count')

	await cup.advance()
	await app.reload()
	await app.getByTestId('tab-compete').click()
	await app.getByTestId('tournament-row').click()
	const seed = app.getByTestId('match').getByText('Seed 1')
	await seed.scrollIntoViewIfNeeded()
	const [name, label] = [
		await app.getByTestId('match').getByText(/^WWW/).boundingBox(),
		await seed.boundingBox(),
	]
	expect(name.x + name.width).toBeLessThanOrEqual(label.x)
	expect(label.x + label.width).toBeLessThanOrEqual(320 - 16)
})
