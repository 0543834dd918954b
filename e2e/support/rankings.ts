import type { Locator, Page } from '@playwright/test'
import { seedWorld, type SeedOptions } from '../../server/src/cli/seed/seed-world'
import { Client } from '../../server/test/client'
import type { TestServer } from '../../server/test/server'
import type { Player } from '../../server/test/world'
import { onTab } from './app'
import { rankingList, rowsOnScreen, type ShownRow } from './ranking-rows'
import { expect } from './test'

export async function openRankings(opening: Promise<Page>): Promise<Page> {
	const app = await onTab('rankings', opening)
	await expect(app.getByTestId('own-row')).toBeVisible()
	return app
}

export async function expectNames(app: Page, names: string[]): Promise<void> {
	await expect.poll(async () => (await rowsOnScreen(app)).map((row) => row.name)).toEqual(names)
}

export async function expectRankOnScreen(app: Page, rank: number): Promise<void> {
	const ranks = (rows: ShownRow[]): number[] => rows.map((row) => row.rank)
	await expect.poll(async () => ranks(await rowsOnScreen(app))).toContain(rank)
}

export function rowOf(app: Page, name: string): Locator {
	return rankingList(app)
		.getByTestId('ranking-row')
		.filter({ has: app.getByText(name, { exact: true }) })
}

export async function chooseScope(app: Page, testID: string): Promise<void> {
	await app.getByTestId('scope').click()
	await app.getByTestId(testID).click()
	await expect(app.getByTestId('scope-sheet')).toHaveCount(0)
}

/** Generates a world, and gives the players in it who are signed in. */
export async function seedPlayers(server: TestServer, options: SeedOptions): Promise<Player[]> {
	const world = await seedWorld(server.platform, { signedIn: 20, friendsEach: 6, ...options })
	return world.players.map(({ id, email, displayName, token }) =>
		Object.assign(new Client(server.url, token), { id, email, displayName, token }),
	)
}
