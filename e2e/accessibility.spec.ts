import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { requestFriend } from '@rhythm/core/contract/friends'
import { befriend, changeSettings } from '../server/test/friends'
import { report } from '../server/test/reports'
import { onFriendsTab, openSetting, rowOf } from './support/friends'
import { fillShareForm, onSongsTab } from './support/songs'
import { expect, test } from './support/test'

async function expectAccessible(app: Page, testId: string) {
	await expect(app.getByTestId(testId)).toBeVisible()
	const { violations } = await new AxeBuilder({ page: app })
		.withTags(['wcag2a', 'wcag2aa'])
		.analyze()
	expect
		.soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
		.toEqual([])
}

for (const colorScheme of ['dark', 'light'] as const) {
	test(`the account screens break no WCAG AA rule in the ${colorScheme} theme`, async ({
		openApp,
		server,
	}) => {
		const guest = await openApp(undefined, { colorScheme })
		await expectAccessible(guest, 'welcome')
		await guest.getByTestId('open-create-account').click()
		await guest.getByTestId('create-account-submit').click()
		await expectAccessible(guest, 'email-error')

		const player = await server.player()
		await server.game(player)
		const app = await openApp(player, { colorScheme })
		await expectAccessible(app, 'game-session')
		await app.getByTestId('open-settings').click()
		await expectAccessible(app, 'settings-account')
	})

	test(`the moderation screens break no WCAG AA rule in the ${colorScheme} theme`, async ({
		openApp,
		server,
	}) => {
		const moderator = await server.moderator()
		await report(moderator, 'user', (await server.player()).id, 'A note')
		const app = await openApp(moderator, { colorScheme })
		await openSetting(app, 'moderation')
		await expectAccessible(app, 'report')
		await app.getByTestId('report-author').click({ delay: 700 })
		await app.getByTestId('action-report-user').click()
		await expect(app.getByTestId('action-sheet')).toBeHidden()
		await expectAccessible(app, 'report-sheet')
	})

	test(`the friends screens break no WCAG AA rule in the ${colorScheme} theme`, async ({
		openApp,
		server,
	}) => {
		const [me, friend, asker] = [
			await server.player(),
			await server.player(),
			await server.player(),
		]
		await befriend(me, friend)
		await asker.call(requestFriend, { body: { playerId: me.id } })
		await changeSettings(friend, { shareArcade: true })
		const [chart] = await server.charts(10)
		const cabinet = await server.device({ arcadeId: await server.arcade() })
		for (const player of [me, friend])
			await (await server.game(player, cabinet)).play(chart!.id, 950_000)

		const app = await onFriendsTab(openApp(me, { colorScheme }))
		await expectAccessible(app, 'arcade-line')
		await rowOf(app, friend).click()
		await expectAccessible(app, 'profile-song')
		await app.getByTestId('open-compare').click()
		await expectAccessible(app, 'compare-tally')
		await openSetting(app, 'privacy')
		await expectAccessible(app, 'privacy')
	})

	test(`the songs screens break no WCAG AA rule in the ${colorScheme} theme`, async ({
		openApp,
		server,
	}) => {
		await server.charts(10)
		const app = await onSongsTab(openApp(await server.moderator(), { colorScheme }))
		await expectAccessible(app, 'pack-row')
		await app.getByTestId('pack-row').click()
		await expectAccessible(app, 'song-row')
		await app.getByTestId('song-row').click()
		await expectAccessible(app, 'song-chart')
		await app.getByTestId('tab-songs').click()
		await app.getByTestId('songs-tab-charts').click()
		await expectAccessible(app, 'chart-row')
		await fillShareForm(app)
		await expectAccessible(app, 'pack-form')
		await app.getByTestId('pack-submit').click()
		await expectAccessible(app, 'publish-pack')
	})
}
