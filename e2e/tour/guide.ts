import { expect, type Locator, type Page } from '@playwright/test'
import { shown, type Tab } from '../support/app'

type TestID = string | RegExp

/** Walks through the app, and calls `inspect` at each stop. */
export class Guide {
	constructor(
		readonly app: Page,
		private readonly inspect: (app: Page, stop: string, landmark: Locator) => Promise<void>,
	) {}

	/** The first on the open tab: the other tabs lie behind it, hidden from assistive tools. */
	find(testID: TestID): Locator {
		const inFront = this.app.locator(':not([aria-hidden=true] *)')
		return shown(this.app, testID).and(inFront).first()
	}

	async tap(...testIDs: TestID[]): Promise<void> {
		for (const testID of testIDs) await this.find(testID).click()
	}

	/** The second press leads back to the tab's first screen. */
	async openTab(tab: Tab): Promise<void> {
		await this.tap(`tab-${tab}`, `tab-${tab}`)
	}

	async back(): Promise<void> {
		await this.app.getByRole('link', { name: /back$/i }).click()
	}

	/** `stop` is a screen's name in its navigator, with any variant after a slash. */
	async visit(stop: string, taps: TestID[], landmark: TestID): Promise<void> {
		await this.tap(...taps)
		await expect(this.find(landmark)).toBeVisible()
		await expect(this.find('skeleton')).toHaveCount(0)
		await this.inspect(this.app, stop, this.find(landmark))
	}

	/** Visits a screen, and returns to the one before. */
	async peek(stop: string, tap: TestID, landmark: TestID): Promise<void> {
		await this.visit(stop, [tap], landmark)
		await this.back()
	}

	/** Visits a sheet, and closes it. */
	async sheet(testID: string, ...taps: TestID[]): Promise<void> {
		await this.tap(...taps)
		await this.find(`${testID}-close`).click({ trial: true })
		await this.visit(testID, [], testID)
		await this.tap(`${testID}-close`)
		await expect(this.app.getByTestId(testID)).toBeHidden()
	}
}
