import { deleteMe, getMe } from '@rhythm/core/contract/accounts'
import { blockPlayer, requestFriend, updateFriend } from '@rhythm/core/contract/friends'
import { befriend, changeSettings } from '../server/test/friends'
import { TestSocket } from '../server/test/socket'
import type { Player } from '../server/test/world'
import { holdAndChoose, onTab, openSetting, shown } from './support/app'
import { expectOrder, rowOf } from './support/friends'
import { expect, test } from './support/test'

test('acceptance 8, profile visibility: a profile set to nobody shows another player only the name and avatar', async ({
	openApp,
	server,
}) => {
	const [owner, viewer] = [await server.player({ displayName: 'Shy Sam' }), await server.player()]
	const [chart] = await server.charts(10)
	await (await server.game(owner)).play(chart!.id, 987_654)
	const [own, app] = [await openApp(owner), await onTab('friends', openApp(viewer))]
	await app.getByTestId('open-find-players').click()
	await app.getByTestId('player-search').fill('shy')
	await app.getByTestId(`found-${owner.id}`).click()
	await expect(app.getByTestId('profile')).toContainText('987,654')
	await expect(app.getByTestId('profile-place')).toHaveText('California, United States')
	await expect(app.getByTestId('profile-status')).toHaveText('Online')

	await openSetting(own, 'privacy')
	await own.getByTestId('online-visibility-friends').click()
	await expect(app.getByTestId('profile-status')).toHaveText('Offline')
	await own.getByTestId('profile-visibility-nobody').click()
	await expect(app.getByText('This profile is private')).toBeVisible()
	await own.getByTestId('listed-locally').click()
	await expect.poll(() => owner.call(getMe)).toMatchObject({ listedLocally: true })
	await expect(app.getByTestId('profile-head')).toHaveText('SShy Sam')
	await expect(app.getByTestId('profile')).not.toContainText(/987,654|Level|Rank/)
	await expect
		.poll(() => app.evaluate<string>('JSON.stringify(localStorage)'))
		.not.toContain('987654')
})

test('Appear offline takes one tap, and holds across a restart and a second phone', async ({
	openApp,
	server,
}) => {
	const [me, friend] = [await server.player(), await server.player()]
	await befriend(me, friend)
	const [app, theirs] = [
		await onTab('friends', openApp(me)),
		await onTab('friends', openApp(friend)),
	]
	await expect(app.getByTestId('appear-offline')).toHaveText(/Appear offline/)
	await expect(rowOf(theirs, me)).toContainText('In the app')

	// While the save hangs, the switch says that it has not taken effect.
	let letThrough = () => {}
	const released = new Promise<void>((resolve) => (letThrough = resolve))
	await app.route('**/me', (route) => released.then(() => route.continue()), { times: 1 })
	await app.getByTestId('appear-offline').click()
	await expect(app.getByTestId('appear-offline')).toHaveText('Not hidden yet…')
	await expect(app.getByTestId('appear-offline')).not.toBeChecked()
	letThrough()
	await expect(app.getByTestId('appear-offline')).toHaveText(/Appearing offline/)
	await expect(rowOf(theirs, me)).toContainText(/Offline$/)

	await app.reload()
	await app.getByTestId('tab-friends').click()
	const second = await onTab('friends', openApp(me))
	for (const phone of [app, second]) {
		await expect(rowOf(phone, friend)).toContainText('In the app')
		await expect(phone.getByTestId('appear-offline')).toBeChecked()
	}
	await expect(rowOf(theirs, me)).toContainText(/Offline$/)

	await second.getByTestId('appear-offline').click()
	await expect(app.getByTestId('appear-offline')).not.toBeChecked()
	await expect(rowOf(theirs, me)).toContainText('In the app')
})

test('a block from the profile ends the friendship, and Settings lifts it', async ({
	openApp,
	server,
}) => {
	const [me, friend] = [await server.player(), await server.player()]
	await befriend(me, friend)
	const [app, theirs] = [
		await onTab('friends', openApp(me)),
		await onTab('friends', openApp(friend)),
	]
	await rowOf(theirs, me).click()
	await expect(theirs.getByTestId('profile-status')).toContainText('In the app')

	await rowOf(app, friend).click()
	await app.getByTestId('profile-more').click()
	await app.getByTestId('action-block').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(shown(app, `unblock-${friend.id}`)).toBeVisible()
	await expect(shown(theirs, `request-${me.id}`)).toBeVisible()
	await expect(theirs.getByTestId('profile-status')).toHaveText('Offline')
	await theirs.getByTestId('tab-home').click()
	await expect(theirs.getByTestId('friends-rail')).toHaveCount(0)
	await theirs.getByTestId('tab-friends').click()

	await openSetting(app, 'blocked')
	await app.getByTestId('blocked-players').getByTestId(`unblock-${friend.id}`).click()
	await expect(app.getByText('Nobody is blocked')).toBeVisible()
	await expect(theirs.getByTestId('profile-status')).toHaveText('Online')
})

test('an open feed loses the plays of a player who hides, blocks or leaves', async ({
	openApp,
	server,
}) => {
	const me = await server.player()
	const [chart] = await server.charts(10)
	const ways = {
		Hider: (player: Player) => changeSettings(player, { appearOffline: true }),
		Blocker: (player: Player) => player.call(blockPlayer, { body: { playerId: me.id } }),
		Leaver: (player: Player) => player.call(deleteMe),
	}
	const app = await openApp(me)
	await app.getByRole('tab', { name: 'Everyone' }).click()
	for (const [displayName, vanish] of Object.entries(ways)) {
		const player = await server.player({ displayName })
		await (await server.game(player)).play(chart!.id, 900_000)
		await expect(app.getByText(displayName)).toBeVisible()
		await vanish(player)
		await expect(app.getByText(displayName)).toBeHidden()
	}
})

test('a feed that is scrolled down loses them too', async ({ openApp, server }) => {
	const [chart] = await server.charts(10)
	const hider = await server.player({ displayName: 'Hider' })
	const game = await server.game(hider)
	const oldest = await game.play(chart!.id, 1)
	for (let score = 2; score <= 30; score++) await game.play(chart!.id, score)
	const app = await openApp(await server.player())
	await app.getByRole('tab', { name: 'Everyone' }).click()
	await expect(app.getByText('Hider').first()).toBeAttached()
	await app.mouse.move(200, 400)
	await expect(async () => {
		await app.mouse.wheel(0, 2000)
		await expect(app.getByTestId(`play-${oldest}`)).toBeInViewport({ timeout: 500 })
	}).toPass()

	await changeSettings(hider, { appearOffline: true })
	await expect(app.getByText('Hider')).toHaveCount(0)
})

test('a favourite sorts first and alerts on arrival', async ({ openApp, server }) => {
	const [me, first, star] = [
		await server.player(),
		await server.player({ displayName: 'Abe' }),
		await server.player({ displayName: 'Zoë' }),
	]
	await befriend(me, first)
	await befriend(me, star)
	const app = await onTab('friends', openApp(me))
	await expectOrder(app, first, star)
	await holdAndChoose(rowOf(app, star), 'favourite')
	await expectOrder(app, star, first)

	await app.getByTestId('tab-home').click()
	await TestSocket.open(first)
	await TestSocket.open(star)
	await expect(app.getByTestId('toast-info')).toHaveText('Zoë is online')
	await app.getByTestId('toast-action').click()
	await expectOrder(app, 'online', star, first)
})

test('alerts follow the switches in Settings, which can send a test', async ({
	openApp,
	server,
}) => {
	const [me, star, asker] = [
		await server.player(),
		await server.player(),
		await server.player({ displayName: 'Asker' }),
	]
	await befriend(me, star)
	await me.call(updateFriend, { params: { playerId: star.id }, body: { favourite: true } })
	const app = await openApp(me)
	await openSetting(app, 'notifications')
	await expect(app.getByText('Alerts arrive only while the app is open.')).toBeVisible()
	await app.getByTestId('alert-favourites').click()
	await expect(app.getByTestId('alert-favourites')).not.toBeChecked()
	await expect
		.poll(() => me.call(getMe))
		.toMatchObject({ alerts: { favourites: false, friendRequests: true } })

	await TestSocket.open(star)
	await asker.call(requestFriend, { body: { playerId: me.id } })
	await expect(app.getByTestId('toast-info')).toHaveText('Asker wants to be your friend')
	await app.getByTestId('test-notification').click()
	await expect(app.getByTestId('toast-info')).toHaveText('This is how an alert looks.')
})
