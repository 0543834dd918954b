import { updateMe } from '@rhythm/core/contract/accounts'
import {
	acceptFriend,
	blockPlayer,
	listFriends,
	removeFriend,
	requestFriend,
} from '@rhythm/core/contract/friends'
import { approveSignInCode } from '@rhythm/core/contract/game-sign-in'
import { ONLINE_WINDOW_MS } from '@rhythm/core/rules/presence'
import { befriend } from '../server/test/friends'
import { TestSocket } from '../server/test/socket'
import { holdAndChoose, onTab, shown } from './support/app'
import { expectNearTop, expectOrder, rowOf } from './support/friends'
import { playSong, switchOn } from './support/game'
import { expect, test } from './support/test'

test('the tab lists online, offline and requests, with a filter and three sorts', async ({
	openApp,
	server,
}) => {
	const named = (displayName: string) => server.player({ displayName })
	const [me, early, late, phone, gamer, asker] = [
		await named('Viewer'),
		await named('Abe'),
		await named('Zoë'),
		await named('Bea'),
		await named('Yui'),
		await named('Asker'),
	]
	for (const friend of [early, late, phone, gamer]) await befriend(me, friend)
	await asker.call(requestFriend, { body: { playerId: me.id } })
	for (const leaver of [early, late]) {
		await server.game(leaver)
		await server.passTime(ONLINE_WINDOW_MS + 1000)
	}
	await TestSocket.open(phone)
	const game = await server.game(gamer)
	const app = await onTab('friends', openApp(me))

	await expectOrder(app, 'online', gamer, phone, 'offline', late, early, 'incoming')
	await expect(app.getByTestId('section-online')).toHaveText('Online2')
	await expect(app.getByTestId('section-offline')).toHaveText('Offline2')
	await expectNearTop(app, gamer)
	await expect(app.getByTestId('section-incoming')).toHaveText('Requests1')
	await expect(app.getByTestId('tab-friends').getByTestId('tab-badge').first()).toHaveText('1')

	await app.getByTestId('friend-sort').click()
	await app.getByTestId('sort-name').click()
	await expectOrder(app, phone, gamer, early, late)

	for (const chart of await server.charts(10, 10, 10, 10, 10)) await game.play(chart.id, 900_000)
	await app.getByTestId('friend-sort').click()
	await app.getByTestId('sort-rank').click()
	await expect(rowOf(app, gamer)).toContainText('9.0000')
	await expectOrder(app, gamer, phone)

	await app.getByTestId('open-friend-filter').click()
	await app.getByTestId('friend-filter').fill('ZOE')
	await expect(app.getByTestId('section-offline')).toHaveText('Offline1')
	await expect(rowOf(app, late)).toBeVisible()
	await expect(rowOf(app, gamer)).toBeHidden()
	await app.getByTestId('close-friend-filter').click()

	await app.getByTestId('open-requests').click()
	await app.getByTestId('requests').getByTestId(`decline-${asker.id}`).click()
	await expect(app.getByText('No requests waiting')).toBeVisible()
	await expect(app.getByTestId('tab-friends').getByTestId('tab-badge')).toHaveCount(0)
})

test('a row, the profile and Home follow a friend through a game and out of it', async ({
	openApp,
	openGame,
	server,
}) => {
	const [me, friend] = [await server.player(), await server.player()]
	await befriend(me, friend)
	const [chart] = await server.charts(12)
	const myGame = await server.game(me)
	await myGame.play(chart!.id, 951_000)
	const [home, app, game] = [
		await openApp(me),
		await onTab('friends', openApp(me)),
		await openGame(),
	]
	await expect(rowOf(app, friend)).toContainText('Offline')

	await friend.call(approveSignInCode, { params: { code: await switchOn(game, 'Keyboard') } })
	await expect(rowOf(app, friend)).toContainText('In the game · Keyboard')
	await expect(home.getByTestId(`online-${friend.id}`)).toContainText('In the game')

	await game.getByRole('button', { name: 'Song 1' }).click()
	await expect(rowOf(app, friend)).toContainText('Playing Song 1')
	await home.getByTestId(`online-${friend.id}`).click()
	await expect(home.getByTestId('profile-status')).toContainText('Playing Song 1')

	await game.getByLabel('Score').fill('955000')
	await game.getByRole('button', { name: 'Submit score' }).click()
	const result = shown(app, `result-${friend.id}`)
	await expect(result).toContainText(/Played Song 1.*Beats your best by 4,000.*955,000/)
	await myGame.play(chart!.id, 960_000)
	await expect(result).toContainText('Your best is 5,000 higher')
	await (await server.game(await server.player())).play(chart!.id, 999_000)
	await result.click()
	await expect(shown(app, 'score-row')).toHaveCount(2)
	await expect(app.getByTestId('leaderboard')).not.toContainText('999,000')
	await app.getByTestId('tab-friends').click()

	// The game goes silent without signing out, as when its network dies.
	await game.context().setOffline(true)
	await server.passTime(ONLINE_WINDOW_MS + 1000)
	await expect(app.getByTestId('section-online')).toBeHidden()
	await expect(rowOf(app, friend)).toContainText('Last seen')
	await expect(home.getByTestId('profile-status')).toContainText('Last seen')
})

test('an arcade is offered once, and for an hour a friend can be followed there from the list', async ({
	openApp,
	openGame,
	server,
}) => {
	const [me, friend] = [await server.player(), await server.player()]
	await befriend(me, friend)
	await server.charts(12)
	const [app, theirs, game] = [await openApp(me), await openApp(friend), await openGame()]
	await app.clock.install()
	await app.reload()
	await app.getByTestId('tab-friends').click()
	await expect(theirs.getByTestId('home-level')).toBeVisible()
	await expect(theirs.getByTestId('arcade-offer')).toBeHidden()

	await friend.call(approveSignInCode, {
		params: { code: await switchOn(game, 'Pad', 'Arcade') },
	})
	await playSong(game, 'Song 1', 900_000)
	await expect(shown(app, `result-${friend.id}`)).toContainText('You have not played this')
	await expect(app.getByText('Test Arcade')).toHaveCount(0)

	await theirs.getByTestId('arcade-offer-accept').click()
	const header = app.getByTestId(/^section-arcade-/)
	await expect(header).toContainText(/At an arcade · 1\s*Test Arcade/)
	await expect(rowOf(app, friend).getByTestId('online-dot')).toBeVisible()
	await expectNearTop(app, friend)
	await theirs.reload()
	await expect(theirs.getByTestId('game-dock')).toBeVisible()
	await expect(theirs.getByTestId('arcade-offer')).toBeHidden()

	await Promise.all([theirs.close(), game.close()])
	await server.passTime(12 * 60_000)
	await app.clock.fastForward('12:00')
	await expect(rowOf(app, friend)).toContainText(/Played here 1[12] min ago/)
	await expect(rowOf(app, friend).getByTestId('online-dot')).toHaveCount(0)
	await expect(app.getByTestId('section-offline')).toBeHidden()

	await header.click()
	await expect(app.getByTestId('arcade')).toContainText('Test Arcade')
	await expect(app.getByTestId('friends-at-arcade')).toContainText('1 friend here')
	await app.getByTestId(`visitor-${friend.id}`).click()
	await shown(app, 'arcade-link').click()
	await expect(shown(app, 'friends-at-arcade')).toBeVisible()
	await app.getByTestId('tab-friends').click()

	await app.clock.fastForward('03:00:00')
	await expect(rowOf(app, friend)).toContainText(/Last seen 3 hours ago$/)
	await expect(header).toBeHidden()
})

test('removals, blocks and hiding reach the list with no further request', async ({
	openApp,
	server,
}) => {
	const [me, remover, blocker, hider] = [
		await server.player(),
		await server.player(),
		await server.player(),
		await server.player(),
	]
	const app = await onTab('friends', openApp(me))
	await expect(app.getByText('No friends yet')).toBeVisible()
	for (const friend of [remover, blocker, hider]) {
		await TestSocket.open(friend)
		await befriend(me, friend)
	}
	await expect(app.getByTestId('section-online')).toHaveText('Online3')
	await app.route('**/friends', (route) => route.fulfill({ status: 500 }))

	await remover.call(removeFriend, { params: { playerId: me.id } })
	await expect(app.getByTestId('section-online')).toHaveText('Online2')
	await blocker.call(blockPlayer, { body: { playerId: me.id } })
	await expect(app.getByTestId('section-online')).toHaveText('Online1')
	await hider.call(updateMe, { body: { onlineVisibility: 'nobody' } })
	await expect(rowOf(app, hider)).toContainText(/Offline$/)
	await expect(app.getByTestId('section-offline')).toHaveText('Offline1')
})

test('two players find, ask, cancel, accept and remove each other', async ({ openApp, server }) => {
	const [me, other] = [await server.player(), await server.player({ displayName: 'Дарья' })]
	const [app, theirs] = [
		await onTab('friends', openApp(me)),
		await onTab('friends', openApp(other)),
	]
	await app.getByTestId('find-players').click()
	await app.getByTestId('player-search').fill('ДАР')
	await app.getByTestId(`request-${other.id}`).click()
	await expect(theirs.getByTestId(`incoming-${me.id}`)).toBeVisible()
	await shown(app, `cancel-${other.id}`).click()
	await expect(theirs.getByText('No friends yet')).toBeVisible()

	await app.getByTestId(`found-${other.id}`).click()
	await expect(app.getByTestId('profile-status')).toHaveText('Online')
	await shown(app, `request-${other.id}`).click()
	await theirs.getByTestId(`accept-${me.id}`).click()
	await expectOrder(theirs, 'online', me)
	await expect(app.getByTestId('profile-status')).toContainText('In the app')

	await theirs.getByTestId(`more-${me.id}`).click()
	await theirs.getByTestId('action-remove').click()
	await theirs.getByTestId('confirm-dialog-confirm').click()
	await expect(shown(app, `request-${other.id}`)).toHaveText('Add friend')
	expect((await me.call(listFriends)).friends).toEqual([])
})

test('Compare shows both ratings and who leads on each shared chart', async ({
	openApp,
	server,
}) => {
	const [me, rival] = [await server.player(), await server.player({ displayName: 'Rival' })]
	await befriend(me, rival)
	const charts = await server.charts(10, 10, 10, 10, 10)
	const [mine, theirs] = [await server.game(me), await server.game(rival)]
	for (const chart of charts) await theirs.play(chart.id, 900_000)
	for (const [index, score] of [950_000, 910_000, 900_000, 800_000].entries())
		await mine.play(charts[index]!.id, score)

	const app = await onTab('friends', openApp(me))
	await holdAndChoose(rowOf(app, rival), 'compare')
	await expect(app.getByTestId('compare-me')).toContainText('Unranked')
	await expect(app.getByTestId('compare-them')).toContainText('9.0000')
	await expect(app.getByTestId('compare-tally')).toHaveText('You lead 2–1')
	await expect(app.getByTestId(`compared-${charts[0]!.id}`)).toContainText('You lead by 50,000')
	await expect(app.getByTestId(`compared-${charts[2]!.id}`)).toContainText('Tied')
	await expect(app.getByTestId(`compared-${charts[3]!.id}`)).toContainText('They lead by 100,000')
	await expect(app.getByTestId(`compared-${charts[4]!.id}`)).toHaveCount(0)
})

test('a stranger in a ranking is compared with, and asked', async ({ openApp, server }) => {
	const [me, star] = [await server.player(), await server.player({ displayName: 'Star' })]
	const game = await server.game(star)
	for (const chart of await server.charts(10, 10, 10, 10, 10)) await game.play(chart.id, 900_000)
	const app = await openApp(me)
	await app.getByTestId('tab-rankings').click()
	const row = shown(app, 'ranking-row').filter({ hasText: 'Star' })
	await holdAndChoose(row, 'request')
	await expect(app.getByTestId('toast-success')).toHaveText('Request sent to Star')
	expect((await star.call(listFriends)).incoming).toMatchObject([{ player: { id: me.id } }])

	await row.click()
	await app.getByTestId('open-compare').click()
	await expect(app.getByText('No charts in common yet')).toBeVisible()
	await star.call(updateMe, { body: { profileVisibility: 'friends' } })
	await expect(app.getByText('You can compare only with players')).toBeVisible()
})

test('a long list under another screen mounts no more rows', async ({ openApp, server }) => {
	const me = await server.player()
	for (let count = 0; count < 40; count++) await befriend(me, await server.player())
	const [online, asker] = [await server.player(), await server.player()]
	await befriend(me, online)
	await TestSocket.open(online)
	await asker.call(requestFriend, { body: { playerId: me.id } })
	const app = await onTab('friends', openApp(me))
	await expect(rowOf(app, online)).toBeVisible()

	await app.getByTestId('open-requests').click()
	await expect(shown(app, `incoming-${asker.id}`)).toBeVisible()
	await me.call(acceptFriend, { params: { playerId: asker.id } })
	await expect(app.getByTestId('back-to-friends')).toBeVisible()
	expect(await app.getByTestId(/^friend-[\da-f]{8}/).count()).toBeLessThan(25)
})
