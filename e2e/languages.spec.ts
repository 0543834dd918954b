import { openSetting } from './support/app'
import { expect, test } from './support/test'

test('a Japanese phone opens in Japanese, and finds places in either language', async ({
	openApp,
}) => {
	const app = await openApp(undefined, { locale: 'ja-JP' })
	await expect(app.locator('html')).toHaveAttribute('lang', 'ja')
	await app.getByRole('button', { name: '新規登録' }).click()
	await app.getByTestId('country').click()
	await app.getByTestId('country-picker-search').fill('日本')
	await app.getByTestId('country-picker-JP').click()
	await app.getByTestId('region').click()
	const regions = app.getByTestId('region-picker').getByRole('radio')
	await expect(regions.first()).toContainText('北海道')
	for (const search of ['愛知', 'Aichi']) {
		await app.getByTestId('region-picker-search').fill(search)
		await expect(regions).toHaveText([/愛知県/])
	}
})

test('a refusal is told in Spanish, and a language that the app lacks gets English', async ({
	openApp,
}) => {
	const app = await openApp(undefined, { locale: 'es-MX' })
	await app.getByTestId('open-sign-in').click()
	await app.getByTestId('email').fill('nadie@example.com')
	await app.getByTestId('password').fill('not the password')
	await app.getByTestId('sign-in-submit').click()
	await expect(app.getByText('El correo o la contraseña son incorrectos.')).toBeVisible()

	const french = await openApp(undefined, { locale: 'fr-FR' })
	await expect(french.getByRole('button', { name: 'Create account' })).toBeVisible()
})

test('a chosen language shows at once, and holds across a reload and a sign-out', async ({
	openApp,
	server,
}) => {
	const app = await openApp(await server.player())
	await openSetting(app, 'language')
	await app.getByTestId('language-ja').click()
	await expect(app.getByTestId('tab-friends')).toContainText('フレンド')
	await expect(app.getByRole('heading', { name: '設定', exact: true })).toBeVisible()
	await expect(app.locator('html')).toHaveAttribute('lang', 'ja')

	await app.reload()
	await expect(app.getByTestId('tab-friends')).toContainText('フレンド')
	await app.getByTestId('open-settings').click()
	await app.getByTestId('sign-out').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(app.getByRole('button', { name: '新規登録' })).toBeVisible()
})
