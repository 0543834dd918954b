import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { expect, test } from './support/test'
import { Guide } from './tour/guide'
import { screensAndSheets } from './tour/registered'
import { SIGNED_IN_LEGS, tourWelcome } from './tour/stops'
import { fillWorld } from './tour/world'

const nextPaint = () =>
	new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))

/** The themes differ in colour alone, so the light one needs only the rules about colour. */
async function violationsOn(app: Page) {
	const found = []
	for (const colorScheme of ['light', 'dark'] as const) {
		await app.emulateMedia({ colorScheme })
		await app.evaluate(nextPaint)
		const rules = colorScheme === 'dark' ? ['wcag2a', 'wcag2aa'] : ['cat.color']
		const { violations } = await new AxeBuilder({ page: app })
			.setLegacyMode()
			.options({ resultTypes: ['violations'] })
			.withTags(rules)
			.disableRules('color-contrast-enhanced')
			.analyze()
		for (const { id, nodes } of violations)
			found.push(...nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`))
	}
	return found
}

test('no screen or sheet breaks a WCAG AA rule, dark or light', async ({ openApp, server }) => {
	test.setTimeout(600_000)
	const visited = new Set()
	async function scan(app: Page, stop: string) {
		visited.add(stop.split('/')[0])
		expect.soft(await violationsOn(app), stop).toEqual([])
	}

	await tourWelcome(new Guide(await openApp(), scan))
	const world = await fillWorld(server)
	const guide = new Guide(await openApp(world.me), scan)
	for (const leg of SIGNED_IN_LEGS) await leg(guide, world)

	expect([...visited].sort()).toEqual(screensAndSheets())
})
