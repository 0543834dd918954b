import { Contenders } from '../server/test/contenders'
import type { TestServer } from '../server/test/server'
import { hold, isApi } from './support/app'
import { rankingList, rowsOnScreen, scrollRankings } from './support/ranking-rows'
import {
	chooseScope,
	expectNames,
	expectRankOnScreen,
	openRankings,
	rowOf,
	seedPlayers,
} from './support/rankings'
import { expect, test } from './support/test'

async function smallWorld(server: TestServer) {
	const field = await Contenders.on(server)
	const aiko = await field.ranked('Aiko', 990_000, { country: 'JP', region: 'JP-13' })
	await field.ranked('Keys', 950_000, { device: 'keyboard' })
	await field.ranked('Tex', 920_000, { region: 'US-TX' })
	const me = await field.ranked('Mel', 900_000)
	await field.ranked('Adjoa', 800_000, { country: 'CI', region: 'CI-AB' })
	await field.befriend(me, aiko)
	return me
}

test('filters mix, and are remembered across a restart', async ({ openApp, server }) => {
	const app = await openRankings(openApp(await smallWorld(server)))
	await expectNames(app, ['Aiko', 'Keys', 'Tex', 'Mel', 'Adjoa'])
	await chooseScope(app, 'scope-friends')
	await expectNames(app, ['Aiko', 'Mel'])
	await chooseScope(app, 'scope-region')
	await expectNames(app, ['Keys', 'Mel'])
	await chooseScope(app, 'scope-country')
	await expectNames(app, ['Keys', 'Tex', 'Mel'])
	await app.getByTestId('pad-only').click()
	await expect(rankingList(app).getByTestId('pad-only-hint')).toContainText('dance pad')
	await expectNames(app, ['Tex', 'Mel'])
	await app.getByTestId('game-type-touch').click()
	await expect(rankingList(app)).toContainText('Nobody is ranked here yet')
	await app.getByTestId('game-type-pad').click()

	await app.reload()
	await app.getByTestId('tab-rankings').click()
	await expect(app.getByTestId('game-type-pad')).toHaveAttribute('aria-selected', 'true')
	await expect(app.getByTestId('scope')).toContainText('United States')
	await expectNames(app, ['Tex', 'Mel'])
})

test('a swipe changes the game type, and a list is found as it was left', async ({
	openApp,
	server,
}) => {
	const [me] = await seedPlayers(server, { players: 200 })
	const app = await openRankings(openApp(me))
	await expectRankOnScreen(app, 1)
	await scrollRankings(app, 900)
	await expectRankOnScreen(app, 20)
	const left = await rowsOnScreen(app)

	const touch = await app.context().newCDPSession(app)
	for (const x of [300, 250, 200, 100]) {
		const type = x === 300 ? 'touchStart' : 'touchMove'
		await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] })
	}
	await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
	await expect(app.getByTestId('game-type-pad')).toHaveAttribute('aria-selected', 'true')
	await expectRankOnScreen(app, 1)
	await app.getByTestId('game-type-all').click()
	await expect.poll(() => rowsOnScreen(app)).toEqual(left)
})

test('any place opens from a sheet with counts, your own first', async ({ openApp, server }) => {
	const app = await openRankings(openApp(await smallWorld(server)))
	await chooseScope(app, 'change-country')
	await expect(app.getByTestId('country-picker').getByRole('radio').first()).toContainText(
		/🇺🇸United States.*3 players/,
	)
	await app.getByTestId('country-picker-search').fill('COTE')
	await expect(app.getByTestId('country-picker-CI')).toContainText('1 player')
	await app.getByTestId('country-picker-CI').click()
	await expectNames(app, ['Adjoa'])
	await expect(app.getByTestId('own-row')).toContainText('You are not on this list')

	await app.getByTestId('go-to-me').click()
	await expectNames(app, ['Keys', 'Tex', 'Mel'])
	await chooseScope(app, 'change-region')
	await app.getByTestId('region-picker-search').fill('tex')
	await app.getByTestId('region-picker-US-TX').click()
	await expectNames(app, ['Tex'])
})

test('rows, the docked row and the profile agree', async ({ openApp, server }) => {
	const app = await openRankings(openApp(await smallWorld(server)))
	await expect(app.getByTestId('own-row')).toContainText('#4of 5')
	await expect(app.getByTestId('own-row')).toContainText('9.0000 · provisional, 5 of 30')
	await expect(app.getByTestId('own-gap')).toHaveText('0.2000 behind Tex')
	await expect(rankingList(app).getByTestId('medal')).toHaveCount(3)
	await expect(rowOf(app, 'Aiko')).toContainText('9.9000')
	await expect(rowOf(app, 'Aiko').getByLabel('Japan')).toBeVisible()
	await expect(rowOf(app, 'Aiko').getByLabel('Friend')).toBeVisible()
	await expect(rowOf(app, 'Tex').getByLabel('Friend')).toHaveCount(0)

	await hold(rowOf(app, 'Tex'))
	await expect(app.getByTestId('action-request')).toBeVisible()
	await app.getByTestId('action-sheet-close').click()
	await rowOf(app, 'Tex').click()
	await expect(app.getByTestId('ranks-world')).toContainText('#3of 5')
	await expect(app.getByTestId('ranks-country')).toContainText('#2of 3')
	await expect(app.getByTestId('ranks-region')).toContainText('#1of 1')
})

test('a move in Settings changes lists at once, and then has to wait', async ({
	openApp,
	server,
}) => {
	const app = await openRankings(openApp(await smallWorld(server)))
	await chooseScope(app, 'scope-country')
	await app.getByTestId('tab-home').click()
	await app.getByTestId('open-settings').click()
	await app.getByTestId('open-change-place').click()
	await app.getByTestId('country').click()
	await app.getByTestId('country-picker-search').fill('japan')
	await app.getByTestId('country-picker-JP').click()
	await app.getByTestId('move-submit').click()
	await expect(app.getByTestId('region-error')).toHaveText('Choose your region.')
	await app.getByTestId('region').click()
	await app.getByTestId('region-picker-search').fill('nara')
	await app.getByTestId('region-picker-JP-29').click()
	await app.getByTestId('move-submit').click()
	await expect(app.getByTestId('toast')).toContainText('You now rank in Nara, Japan')
	await app.getByTestId('open-change-place').click()
	await expect(app.getByTestId('move-locked')).toContainText('Your next move opens on')

	await app.getByTestId('tab-rankings').click()
	await expectNames(app, ['Aiko', 'Mel'])
})

test('every list already seen opens offline, after a restart', async ({ openApp, server }) => {
	const app = await openRankings(openApp(await smallWorld(server)))
	await chooseScope(app, 'scope-region')
	await expectNames(app, ['Keys', 'Mel'])
	await expect.poll(() => app.evaluate('JSON.stringify(localStorage)')).toMatch(/total\\+":2,/)

	await app.route(isApi, (route) => route.abort())
	await app.reload()
	await app.getByTestId('tab-rankings').click()
	await expect(app.getByTestId('offline-strip')).toContainText('Offline, last updated')
	await expectNames(app, ['Keys', 'Mel'])
	await chooseScope(app, 'scope-world')
	await expectNames(app, ['Aiko', 'Keys', 'Tex', 'Mel', 'Adjoa'])
	await expect(app.getByTestId('own-rank')).toHaveText('#4')
	await app.getByTestId('game-type-touch').click()
	await expect(rankingList(app).getByTestId('offline-state')).toBeVisible()
})
