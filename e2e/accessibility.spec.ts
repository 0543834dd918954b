import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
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
}
