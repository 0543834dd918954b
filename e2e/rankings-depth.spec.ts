import { getRankings } from '@rhythm/core/contract/rankings'
import { Contenders } from '../server/test/contenders'
import { isApi } from './support/app'
import { rankingList, rowsOnScreen, scrollRankings } from './support/ranking-rows'
import { expectRankOnScreen, openRankings, seedPlayers } from './support/rankings'
import { expect, test } from './support/test'

const PLAYERS = 600

/** Scrolls until a rank shows, and gives every name passed on the way, in order. */
async function scrollTo(app, rank, step, onTheWay = async (_rank: number) => {}) {
	const names = []
	let before = []
	while (!before.some((row) => row.rank === rank)) {
		const rows = await rowsOnScreen(app)
		const fresh = rows.filter((row) => !before.some(({ name }) => name === row.name))
		names.push(...(step > 0 ? fresh : fresh.reverse()).map((row) => row.name))
		if (rows.length > 0) before = rows
		expect(await rankingList(app).getByTestId('ranking-row').count()).toBeLessThan(60)
		await onTheWay(before[0]?.rank)
		await scrollRankings(app, step)
	}
	return names
}

async function goToRank(app, rank) {
	await app.getByTestId('open-find').click()
	await app.getByTestId('find-input').fill(String(rank))
	await app.getByTestId('go-rank').click()
	await expectRankOnScreen(app, rank)
	await expect(app.getByTestId('find-sheet')).toHaveCount(0)
}

async function everyName(player) {
	const names = []
	for (let cursor; cursor !== null;) {
		const page = await player.call(getRankings, { query: { cursor, limit: 100 } })
		names.push(...page.rows.map((row) => row.player.displayName))
		cursor = page.next
	}
	return names
}

test('scrolls to last place and back, showing everyone once while others play', async ({
	openApp,
	server,
}) => {
	test.slow()
	const [me] = await seedPlayers(server, { players: 350 })
	const names = await everyName(me)
	const field = await Contenders.on(server)
	const app = await openRankings(openApp(me))
	await expectRankOnScreen(app, 1)

	let newcomer
	const down = await scrollTo(app, 351, 400, async (rank) => {
		if (rank > 100) newcomer ??= await field.ranked('Newcomer', 1_000_000)
	})
	const stoodStill = (shown) => shown.filter((name) => name !== 'Newcomer')
	expect(stoodStill(down)).toEqual(names)
	expect(stoodStill(await scrollTo(app, 1, -400)).reverse()).toEqual(names)
})

test('every rank shown is one that the server gave, while the list moves', async ({
	openApp,
	server,
}) => {
	const [me] = await seedPlayers(server, { players: 350 })
	const field = await Contenders.on(server)
	const hardest = await server.charts(30, 30, 30, 30, 30)
	const app = await openRankings(openApp(me))
	const given = new Set()
	await app.route(/\/rankings\?/, async (route) => {
		const response = await route.fetch()
		for (const row of (await response.json()).rows)
			given.add(`${row.rank} ${row.player.displayName}`)
		await route.fulfill({ response })
	})
	await goToRank(app, 200)
	await field.play(await field.newcomer('Leader'), 1_000_000, hardest)

	const shown = []
	const look = async () => void shown.push(...(await rowsOnScreen(app)))
	await scrollTo(app, 260, 400, look)
	await scrollTo(app, 190, -400, look)
	await app.unrouteAll({ behavior: 'ignoreErrors' })
	expect(shown.filter(({ rank, name }) => !given.has(`${rank} ${name}`))).toEqual([])
})

test('goes to you, a rank or a name in one request each', async ({ openApp, server }) => {
	const players = await seedPlayers(server, { players: PLAYERS })
	const standings = await Promise.all(
		players.map((each) => each.call(getRankings, { query: {} })),
	)
	const at = standings.findIndex(({ me }) => me.rank > 100 && me.rank < 450)
	const app = await openRankings(openApp(players[at]))
	await expectRankOnScreen(app, 1)
	const jumps = []
	app.on('request', (request) => {
		const [start] = /(?<=\/rankings\?.*)(around=me|rank=\d+)/.exec(request.url()) ?? []
		if (start) jumps.push(start)
	})
	async function find(text) {
		await app.getByTestId('open-find').click()
		await app.getByTestId('find-input').fill(text)
	}

	await app.getByTestId('go-to-me').click()
	await expectRankOnScreen(app, standings[at].me.rank)
	await find('#550')
	await app.getByTestId('go-rank').click()
	await expectRankOnScreen(app, 550)

	const { rows } = await players[at].call(getRankings, { query: { rank: 60, limit: 1 } })
	const { displayName } = rows[0].player
	await find(displayName.toUpperCase())
	const found = app
		.getByTestId('found-row')
		.filter({ has: app.getByText(displayName, { exact: true }) })
	await expect(found.getByTestId('rank')).toHaveText('60')
	await found.click()
	await expectRankOnScreen(app, 60)
	const sought = rankingList(app)
		.getByTestId('ranking-row')
		.filter({ has: app.getByTestId('sought') })
	await expect(sought).toContainText(displayName)

	await find('99,999')
	await app.getByTestId('find-input').press('Enter')
	await expectRankOnScreen(app, PLAYERS)
	expect(jumps).toEqual(['around=me', 'rank=525', 'rank=35', 'rank=575'])
})

test('the strip reads out a rank under the finger, and goes there', async ({ openApp, server }) => {
	const [me] = await seedPlayers(server, { players: PLAYERS })
	const app = await openRankings(openApp(me))
	const strip = await app.getByRole('slider').boundingBox()
	const x = strip.x + strip.width / 2
	await app.mouse.move(x, strip.y + 30)
	await app.mouse.down()
	await app.mouse.move(x, strip.y + strip.height * 0.75, { steps: 5 })
	await expect(app.getByTestId('rank-strip-aim')).toHaveText(/^#2\d0$/)
	const aimed = Number((await app.getByTestId('rank-strip-aim').innerText()).slice(1))
	await app.mouse.up()
	await expectRankOnScreen(app, aimed)

	await app.mouse.click(x, strip.y + 2)
	await expectRankOnScreen(app, 1)
})

test('a jump can be scrolled far from, and the next filter opens at its top', async ({
	openApp,
	server,
}) => {
	const [me] = await seedPlayers(server, { players: PLAYERS })
	const app = await openRankings(openApp(me))
	await app.getByTestId('game-type-pad').click()
	await expectRankOnScreen(app, 1)
	await app.getByTestId('game-type-all').click()
	await app.getByTestId('open-find').click()
	await app.getByTestId('go-last').click()
	await expectRankOnScreen(app, PLAYERS)
	await expect(app.getByTestId('find-sheet')).toHaveCount(0)
	const passed = await scrollTo(app, 370, -400)
	expect(passed).toEqual((await everyName(me)).reverse().slice(0, passed.length))

	await app.getByTestId('game-type-pad').click()
	await expectRankOnScreen(app, 1)
})

test('the rows on screen stay put when your play changes the ranks', async ({
	openApp,
	server,
}) => {
	await seedPlayers(server, { players: 200 })
	const field = await Contenders.on(server)
	const me = await field.ranked('Mel', 1000)
	const hardest = await server.charts(30, 30, 30, 30, 30)
	const app = await openRankings(openApp(me))
	await goToRank(app, 150)
	const before = await rowsOnScreen(app)

	await field.play(me, 1_000_000, hardest)
	const onePlaceDown = before.map((row) => ({ ...row, rank: row.rank + 1 }))
	await expect.poll(() => rowsOnScreen(app)).toEqual(onePlaceDown)
})

test('the highlight follows you, unless you have scrolled away', async ({ openApp, server }) => {
	await seedPlayers(server, { players: PLAYERS })
	const field = await Contenders.on(server)
	const me = await field.ranked('Mel', 1000)
	const myRank = async () => (await me.call(getRankings, { query: {} })).me.rank
	const app = await openRankings(openApp(me))
	const sought = rankingList(app)
		.getByTestId('ranking-row')
		.filter({ has: app.getByTestId('sought') })
	await app.getByTestId('go-to-me').click()
	await expectRankOnScreen(app, PLAYERS + 1)

	for (const score of [500_000, 600_000]) {
		await field.play(me, score)
		await expect(sought.getByTestId('rank')).toHaveText(String(await myRank()))
		await expectRankOnScreen(app, await myRank())
		await expect(sought).toContainText('Mel')
	}

	const [rank, hardest] = [await myRank(), await server.charts(30, 30, 30, 30, 30)]
	await scrollTo(app, rank + 60, 400)
	const before = await rowsOnScreen(app)
	await field.play(me, 1_000_000, hardest)
	expect(rank - (await myRank())).toBeGreaterThan(100)
	await expect(app.getByTestId('own-rank')).toHaveText(`#${await myRank()}`)
	await expect.poll(() => rowsOnScreen(app)).toEqual(before)
})

test('offline, the list ends in a line that says so, and goes on once back', async ({
	openApp,
	server,
}) => {
	const [me] = await seedPlayers(server, { players: 200 })
	const app = await openRankings(openApp(me))
	await expectRankOnScreen(app, 1)
	await app.route(isApi, (route) => route.abort())
	await scrollTo(app, 50, 400)
	await scrollRankings(app, 400)
	await expect(rankingList(app).getByTestId('offline-list-end')).toBeInViewport()

	await app.unroute(isApi)
	await expect(rankingList(app).getByTestId('offline-list-end')).toHaveCount(0)
	await scrollTo(app, 60, 400)
})
