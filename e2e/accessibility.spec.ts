import type { Page } from '@playwright/test'
import axe from 'axe-core'
import type { Player } from '../server/test/world'
import { expect, test } from './support/test'
import { Guide } from './tour/guide'
import { screensAndSheets } from './tour/registered'
import { SIGNED_IN_LEGS, tourWelcome } from './tour/stops'
import { fillWorld } from './tour/world'

const nextPaint = () =>
	new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))

async function runAxe(tags: string[]) {
	const { violations } = await window.axe.run({
		runOnly: tags,
		rules: { 'color-contrast-enhanced': { enabled: false } },
		resultTypes: ['violations'],
	})
	return violations
}

/** The themes differ in colour alone, so the light one needs only the rules about colour. */
async function violationsOn(app: Page) {
	const found = []
	for (const colorScheme of ['light', 'dark'] as const) {
		await app.emulateMedia({ colorScheme })
		await app.evaluate(nextPaint)
		const rules = colorScheme === 'dark' ? ['wcag2a', 'wcag2aa'] : ['cat.color']
		const violations = await app.evaluate(runAxe, rules)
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

	async function guideFor(player?: Player) {
		const app = await openApp(player)
		// Once for the page, since loading axe costs more than a scan.
		await app.evaluate(axe.source)
		return new Guide(app, scan)
	}

	await tourWelcome(await guideFor())
	const world = await fillWorld(server)
	const guide = await guideFor(world.me)
	for (const leg of SIGNED_IN_LEGS) await leg(guide, world)

	expect([...visited].sort()).toEqual(screensAndSheets())
})
