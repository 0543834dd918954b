import type { Page } from '@playwright/test'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { listReports } from '@rhythm/core/contract/reports'
import { openFeed } from '../server/test/feed'
import { befriend, changeSettings } from '../server/test/friends'
import { coverPng } from '../server/test/pack-files'
import { chooseFile, hold, shown } from './support/app'
import { expect, test } from './support/test'

const plays = (app: Page) => app.getByTestId(/^play-[\da-f]{8}/)

const choosePicture = (app: Page, buffer: Buffer) =>
	chooseFile(app, 'change-avatar', buffer, 'me.png')

test('plays arrive as they happen, by friends or by everyone', async ({ openApp, server }) => {
	const [chart] = await server.charts(10)
	const me = await server.player()
	const [friend, stranger, hidden] = await Promise.all(
		['Fay', 'Stan', 'Hedda'].map((displayName) => server.player({ displayName })),
	)
	await befriend(me, friend, hidden)
	await changeSettings(hidden, { appearOffline: true })
	const app = await openApp(me)
	await expect(app.getByText('No scores yet')).toBeVisible()
	await expect(app.getByText('No plays to show')).toBeVisible()

	const ids = []
	for (const player of [hidden, friend, stranger])
		ids.push(await (await server.game(player)).play(chart.id, 912_345))
	const [, ofFriend, ofStranger] = ids.map((id) => app.getByTestId(`play-${id}`))
	await expect(ofStranger).toContainText(/StanSong 1.*10.*Just now912,345A$/)
	await expect(plays(app)).toHaveCount(2)

	await app.getByTestId('feed-scope-friends').click()
	await expect(plays(app)).toHaveText([/Fay/])
	await ofFriend.click()
	await expect(app.getByTestId('score-row')).toHaveCount(3)
})

test('a play can be reported, and a block clears its player from the feed', async ({
	openApp,
	server,
}) => {
	const [chart] = await server.charts(10)
	const [me, cheat] = [await server.player(), await server.player()]
	await (await server.game(cheat)).play(chart.id, 1_000_000)
	const app = await openApp(me)
	await hold(plays(app))
	await app.getByTestId('action-report-play').click()
	await app.getByTestId('report-submit').click()
	await expect(app.getByTestId('toast-success')).toBeVisible()
	const moderator = await server.moderator()
	expect((await moderator.call(listReports)).rows).toMatchObject([{ targetType: 'play' }])

	await me.call(blockPlayer, { body: { playerId: cheat.id } })
	await expect(app.getByText('No plays to show')).toBeVisible()
})

test('the feed holds still while it is read, and catches up at the top', async ({
	openApp,
	server,
}) => {
	const [chart] = await server.charts(10)
	const me = await server.player()
	const game = await server.game(await server.player())
	const oldest = await game.play(chart.id, 1)
	for (let score = 2; score <= 55; score++) await game.play(chart.id, score)
	const app = await openApp(me)
	await expect(plays(app).first()).toBeAttached()
	await app.mouse.move(200, 400)
	await expect(async () => {
		await app.mouse.wheel(0, 2000)
		await expect(app.getByTestId(`play-${oldest}`)).toBeInViewport({ ratio: 1, timeout: 500 })
	}).toPass()

	const onlooker = await openFeed(server, await server.player(), 'everyone')
	for (const score of [56, 57, 58, 777_777]) {
		await game.play(chart.id, score)
		expect(await onlooker.frames()).toHaveLength(1)
	}
	await expect(app.getByTestId(`play-${oldest}`)).toBeInViewport()
	await app.mouse.wheel(0, -10_000)
	await expect(plays(app).filter({ hasText: '777,777' })).toBeVisible()
})

test('awards show on Home and on a visible profile', async ({ openApp, server }) => {
	const [chart] = await server.charts(8)
	const [me, viewer] = [await server.player(), await server.player()]
	const app = await openApp(me)
	await expect(app.getByText('No scores yet')).toBeVisible()
	await (await server.game(me)).play(chart.id, 910_000)
	await expect(app.getByTestId('home-awards').getByTestId(/^award-/)).toHaveText([
		/First A\w{3} \d+, \d{4}$/,
		/First steps/,
	])
	await expect(app.getByText('No scores yet')).toBeHidden()
	await app.getByTestId('award-gradeA').click()
	await expect(app.getByText('Score 900,000 or more')).toBeVisible()
	await expect(app.getByTestId('award-play')).toContainText('910,000 on Song 1')

	const other = await openApp(viewer)
	await hold(plays(other))
	await other.getByTestId('action-profile').click()
	await expect(other.getByTestId('profile-awards')).toContainText('First steps')
	await expect(other.getByTestId('change-avatar')).toBeHidden()
	await changeSettings(me, { profileVisibility: 'nobody' })
	await expect(other.getByText('This profile is private')).toBeVisible()
	await expect(other.getByTestId('profile-awards')).toBeHidden()
})

test('a player changes and removes their picture', async ({ openApp, server }) => {
	const app = await openApp(await server.player())
	await app.getByTestId('open-my-profile').click()
	const picture = shown(app, 'profile-head').locator('img')

	await choosePicture(app, Buffer.from('not a picture'))
	await expect(app.getByTestId('toast-error')).toContainText('JPEG')
	await choosePicture(app, await coverPng())
	await expect(picture).toHaveJSProperty('naturalWidth', 256)
	await app.getByTestId('remove-avatar').click()
	await expect(picture).toHaveCount(0)
})
