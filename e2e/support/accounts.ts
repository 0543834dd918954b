import { expect, type Page } from '@playwright/test'

export async function fillProfile(app: Page, displayName: string): Promise<void> {
	await app.getByTestId('display-name').fill(displayName)
	await app.getByTestId('country').click()
	await app.getByTestId('country-picker-search').fill('JAP')
	await app.getByRole('radio', { name: 'Japan' }).click()
	await app.getByTestId('region').click()
	await app.getByTestId('region-picker-search').fill('tokyo')
	await app.getByTestId('region-picker-JP-13').click()
}

export async function askForCode(app: Page, email: string): Promise<void> {
	await app.getByTestId('open-sign-in').click()
	await app.getByTestId('switch-proof').click()
	await app.getByTestId('email').fill(email)
	await app.getByTestId('send-code').click()
	await expect(app.getByTestId('toast')).toContainText(`Code sent to ${email}`)
}
