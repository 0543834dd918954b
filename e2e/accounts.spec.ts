import type { Page } from '@playwright/test'
import { getMe, logIn } from '@rhythm/core/contract/accounts'
import { PASSWORD } from '../server/test/world'
import { askForCode, fillProfile } from './support/accounts'
import { expect, test } from './support/test'

async function signIn(app: Page, email: string, password = PASSWORD) {
	await app.getByTestId('email').fill(email)
	await app.getByTestId('password').fill(password)
	await app.getByTestId('sign-in-submit').click()
}

test('acceptance 1, account creation: a new account starts at level 1 with no scores, and shows in Settings', async ({
	openApp,
}) => {
	const app = await openApp()
	await app.getByTestId('open-create-account').click()
	await expect(app.getByText('start visible to everyone')).toBeVisible()
	await app.getByTestId('email').fill(' Mika@Example.com ')
	await app.getByTestId('password').fill(PASSWORD)
	await fillProfile(app, 'ミカ Step')
	await app.getByTestId('create-account-submit').click()

	await expect(app.getByTestId('home-level')).toHaveText('Level 1')
	await expect(app.getByText('No scores yet')).toBeVisible()
	await app.reload()
	await app.getByTestId('open-settings').click()
	await expect(app.getByTestId('settings-account')).toContainText('ミカ Step')
	await expect(app.getByTestId('settings-account')).toContainText('mika@example.com')
	await expect(app.getByTestId('settings-account')).toContainText('Japan')
})

test('bad input is named beside its field, and nothing typed is lost', async ({
	openApp,
	server,
}) => {
	const taken = await server.player({ displayName: 'Taken' })
	const app = await openApp()
	await app.getByTestId('open-create-account').click()
	await app.getByTestId('display-name').fill('ab')
	await app.getByTestId('email').fill('nobody')
	await app.getByTestId('password').fill('short')
	await app.getByTestId('create-account-submit').click()
	await expect(app.getByTestId('display-name-error')).toHaveText('Use 3 to 20 characters.')
	await expect(app.getByTestId('email-error')).toContainText('Enter an e-mail address')
	await expect(app.getByTestId('password-error')).toHaveText('Use 8 to 200 characters.')
	await expect(app.getByTestId('country-error')).toHaveText('Choose your country.')

	await app.getByTestId('email').fill('new@example.com')
	await app.getByTestId('password').fill(PASSWORD)
	await fillProfile(app, 'TAKEN')
	await app.getByTestId('create-account-submit').click()
	await expect(app.getByTestId('display-name-error')).toContainText('That display name is taken')

	await app.getByTestId('display-name').fill('Free')
	await app.getByTestId('email').fill(taken.email)
	await app.getByTestId('create-account-submit').click()
	await expect(app.getByTestId('email-error')).toContainText('already has an account')

	await app.getByLabel(/back/i).click()
	await app.getByRole('button', { name: 'Keep editing' }).click()
	await expect(app.getByTestId('password')).toHaveValue(PASSWORD)
	await app.getByLabel(/back/i).click()
	await app.getByRole('button', { name: 'Discard' }).click()
	await expect(app.getByTestId('open-sign-in')).toBeVisible()
})

test('a first sign-in by code warns, clears the password and offers a new one', async ({
	openApp,
	server,
}) => {
	const player = await server.player()
	const { email } = player
	const app = await openApp()
	await askForCode(app, email)
	await app.getByTestId('one-time-code').fill('0000 0000')
	await app.getByTestId('sign-in-submit').click()
	await expect(app.getByTestId('one-time-code-error')).toContainText('wrong or has expired')
	await app.getByTestId('one-time-code').fill(server.codeSentTo(email)!)
	await app.getByTestId('sign-in-submit').click()
	await expect(app.getByTestId('confirm-dialog')).toContainText('clears your password')
	expect((await player.call(getMe)).hasPassword).toBe(true)
	await app.getByTestId('confirm-dialog-confirm').click()

	await app.getByTestId('password-offer-accept').click()
	await app.getByTestId('new-password').fill('a brand new one')
	await app.getByTestId('password-submit').click()
	await expect(app.getByTestId('home-level')).toBeVisible()
	await expect(app.getByTestId('password-offer')).toHaveCount(0)
	await server.guest.call(logIn, { body: { email, password: 'a brand new one' } })
})

test('a code for an address with no account goes on to create one', async ({ openApp, server }) => {
	const app = await openApp()
	await askForCode(app, 'new@example.com')
	await app.getByTestId('one-time-code').fill(server.codeSentTo('new@example.com')!)
	await app.getByTestId('sign-in-submit').click()
	await fillProfile(app, 'Newcomer')
	await app.getByTestId('create-account-submit').click()
	await expect(app.getByTestId('home-name')).toHaveText('Newcomer')
})

test('the next player on a phone sees nothing of the last', async ({ openApp, server }) => {
	const first = await server.player({ displayName: 'First Player' })
	const second = await server.player({ displayName: 'Second Player' })
	await server.game(first, await server.device({ name: 'Attic pad' }))
	const app = await openApp(first)
	const saved = () => app.evaluate<string>('JSON.stringify(localStorage)')
	await expect.poll(saved).toContain('Attic pad')

	await app.getByTestId('open-settings').click()
	await app.getByTestId('sign-out').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(async () => {
		await expect(first.call(getMe)).rejects.toThrow('401')
	}).toPass()

	// With no answers coming, anything on screen could only be left over.
	await app.route(/\/(me|players)\b/, () => undefined)
	await app.getByTestId('open-sign-in').click()
	await signIn(app, second.email, 'not the password')
	await expect(app.getByTestId('toast')).toContainText('password is wrong')
	await signIn(app, second.email)
	await expect(app.getByTestId('home-name')).toHaveText('Second Player')
	await expect.poll(saved).toContain('Second Player')
	for (const trace of ['First Player', 'Attic pad', first.email, first.id, first.token]) {
		expect((await app.content()) + (await saved())).not.toContain(trace)
	}
})

test('a player changes their name and password, which signs out their other phone', async ({
	openApp,
	server,
}) => {
	const player = await server.player()
	const app = await openApp(player)
	const otherPhone = await openApp()
	await otherPhone.getByTestId('open-sign-in').click()
	await signIn(otherPhone, player.email)
	await expect(otherPhone.getByTestId('home-name')).toHaveText(player.displayName)

	await app.getByTestId('open-settings').click()
	await app.getByTestId('open-change-name').click()
	await app.getByTestId('display-name').fill('Renamed')
	await app.getByTestId('name-submit').click()
	await expect(app.getByTestId('settings-account')).toContainText('Renamed')
	await expect(otherPhone.getByTestId('home-name')).toHaveText('Renamed')

	await app.getByTestId('open-change-password').click()
	await app.getByTestId('old-password').fill('not the password')
	await app.getByTestId('new-password').fill('a brand new one')
	await app.getByTestId('password-submit').click()
	await expect(app.getByTestId('old-password-error')).toContainText('not your current password')
	await app.getByTestId('old-password').fill(PASSWORD)
	await app.getByTestId('password-submit').click()
	await expect(app.getByTestId('toast')).toContainText('Password saved')
	await expect(otherPhone.getByTestId('welcome')).toBeVisible()
})

test('an address where no server answers is refused, and the player stays signed in', async ({
	openApp,
	server,
}) => {
	const app = await openApp(await server.player())
	await app.getByTestId('open-settings').click()
	await app.getByTestId('open-server').click()
	await app.getByTestId('server-address').fill('not an address')
	await app.getByTestId('server-submit').click()
	await expect(app.getByTestId('server-address-error')).toContainText('Enter an address')

	await app.getByTestId('server-address').fill('http://rhythm.example.com')
	await expect(app.getByTestId('server-address-error')).toContainText('needs https')

	await app.route('**/server', (route) => route.fulfill({ body: 'Some other site' }))
	await app.getByTestId('server-address').fill(`${server.url}/app/`)
	await app.getByTestId('server-submit').click()
	await expect(app.getByTestId('server-address-error')).toContainText(
		'No Rhythm Companion server',
	)
	await expect(app.getByTestId('settings-account')).toBeVisible()
})
