import { fileURLToPath } from 'node:url'
import {
	test as base,
	type Browser,
	type BrowserContext,
	type BrowserContextOptions,
	expect,
	type Page,
} from '@playwright/test'
import { GAME_TYPES } from '@rhythm/core/contract/fields'
import type { StandInConfig } from '@rhythm/core/contract/stand-in'
import { servePages } from '../../server/src/cli/demo/pages'
import { TestServer } from '../../server/test/server'
import type { Player } from '../../server/test/world'
import { guardPages } from './page-guard'
import { storageOf } from './signed-in'

const BUILDS = fileURLToPath(new URL('../../dist', import.meta.url))

interface PageOptions extends BrowserContextOptions {
	/** One launched with other flags, such as a fake camera's. */
	browser?: Browser
}

interface Fixtures {
	/** Settings for the server, through `test.use`. */
	serverEnv: Record<string, string>
	/** The real server with an empty database and a clock to move, new for each test. */
	server: TestServer
	/** A blank page that shares nothing with the others. */
	newPage: (options?: PageOptions) => Promise<Page>
	/** The app on a phone of its own: signed in as the player, or else freshly installed. */
	openApp: (player?: Player, options?: PageOptions) => Promise<Page>
	/** The game stand-in, on its first screen. */
	openGame: (options?: PageOptions) => Promise<Page>
}

async function standInConfigOf(server: TestServer): Promise<StandInConfig> {
	const arcadeId = await server.arcade()
	const cabinets = GAME_TYPES.map(async (gameType) => {
		const name = `Test ${gameType} cabinet`
		return { name, gameType, token: (await server.device({ name, gameType, arcadeId })).token! }
	})
	return { gameKey: server.platform.settings.GAME_KEY, cabinets: await Promise.all(cabinets) }
}

export const test = base.extend<Fixtures>({
	serverEnv: [{}, { option: true }],

	async server({ serverEnv }, provide) {
		const server: TestServer = await TestServer.start({
			env: serverEnv,
			extend: (app) => servePages(app, BUILDS, () => standInConfigOf(server)),
		})
		await provide(server)
		await server.stop()
	},

	async newPage({ browser: usual, server }, provide) {
		const contexts: BrowserContext[] = []
		const faults: string[] = []
		await provide(async ({ browser = usual, ...options } = {}) => {
			const context = await browser.newContext({ baseURL: server.url, ...options })
			contexts.push(context)
			await guardPages(context, faults)
			return context.newPage()
		})
		await Promise.all(contexts.map((context) => context.close()))
		expect(faults).toEqual([])
	},

	async openApp({ newPage }, provide) {
		await provide(async (player, options) => {
			const page = await newPage({ storageState: player && storageOf(player), ...options })
			await page.goto('/app/')
			return page
		})
	},

	async openGame({ newPage }, provide) {
		await provide(async (options) => {
			const page = await newPage({ viewport: { width: 1100, height: 700 }, ...options })
			await page.goto('/game/')
			return page
		})
	},
})

export { expect }
