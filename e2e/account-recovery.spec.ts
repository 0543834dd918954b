import type { Page } from '@playwright/test'
import { logIn, oneTimeSignIn, setPassword } from '@rhythm/core/contract/accounts'
import { createSignInCode } from '@rhythm/core/contract/game-sign-in'
import { PASSWORD } from '../server/test/world'
import { askForCode, fillProfile } from './support/accounts'
import { openSetting, shown } from './support/app'
import { expect, test } from './support/test'

const NEW_PASSWORD = 'a brand new one'

/** The next write to `path` arrives, and its answer does not. */
async function loseAnswerTo(app: Page, path: string) {
	let lost = false
	await app.route(`**${path}`, async (route) => {
		if (lost || route.request().method() === 'GET') return route.fallback()
		lost = true
		await route.fetch()
		return route.abort('connectionreset')
	})
}

async function submitTwice(app: Page, path: string, testID: string) {
	await loseAnswerTo(app, path)
	await app.getByTestId(testID).click()
	await app.getByRole('button', { name: 'Retry' }).click()
}

async function sendCode(app: Page, testID = 'send-code') {
	await shown(app, testID).click()
	await expect(app.getByTestId('toast')).toContainText('Code sent')
}

test('a forgotten password is replaced with one mail, even if the answer is lost', async ({
	openApp,
	server,
}) => {
	const { email } = await server.player()
	const wrong = { body: { email, password: 'forgotten' } }
	for (let guess = 0; guess < 10; guess++) await server.guest.send(logIn, wrong)
	const app = await openApp()
	await app.getByTestId('open-sign-in').click()
	await app.getByTestId('email').fill(email)
	await app.getByTestId('password').fill('forgotten')
	await app.getByTestId('sign-in-submit').click()
	await expect(app.getByTestId('toast')).toContainText('Too many tries. Try again in 15 minutes.')

	await app.getByTestId('forgot-password').click()
	await sendCode(app)
	await app.getByTestId('one-time-code').fill(server.codeSentTo(email)!)
	await app.getByTestId('new-password').fill(NEW_PASSWORD)
	await submitTwice(app, '/auth/reset', 'reset-password-submit')
	await expect(app.getByTestId('home-name')).toBeVisible()
	await server.guest.call(logIn, { body: { email, password: NEW_PASSWORD } })
	expect(server.sentMail).toHaveLength(1)
})

test('after a sign-in by code, Change password does not ask for the old one', async ({
	openApp,
	server,
}) => {
	const email = 'dana@example.com'
	await server.guest.call(oneTimeSignIn, { body: { email } })
	const player = await server.player({
		email,
		password: undefined,
		code: server.codeSentTo(email),
	})
	await player.call(setPassword, { body: { password: PASSWORD } })

	const app = await openApp()
	await askForCode(app, email)
	await app.getByTestId('one-time-code').fill(server.codeSentTo(email)!)
	await submitTwice(app, '/auth/otp', 'sign-in-submit')
	await openSetting(app, 'change-password')
	await app.getByTestId('new-password').fill(NEW_PASSWORD)
	await app.getByTestId('password-submit').click()
	await expect(app.getByTestId('toast-success')).toContainText('Password saved')
})

test('with each answer lost, an account is made, changed and deleted, and the app says so', async ({
	openApp,
	server,
}) => {
	const app = await openApp()
	const success = app.getByTestId('toast-success')
	await app.getByTestId('open-create-account').click()
	await app.getByTestId('email').fill('dana@gmail')
	await app.getByTestId('password').fill(PASSWORD)
	await fillProfile(app, 'Dana')
	await app.getByTestId('create-account-submit').click()
	await expect(app.getByTestId('email-error')).toContainText('Enter an e-mail address')
	await app.getByTestId('email').fill('dana@example.com')
	await submitTwice(app, '/auth/register', 'create-account-submit')
	await expect(app.getByTestId('home-name')).toHaveText('Dana')

	await openSetting(app, 'change-password')
	await app.getByTestId('old-password').fill(PASSWORD)
	await app.getByTestId('new-password').fill(NEW_PASSWORD)
	await submitTwice(app, '/me/password', 'password-submit')
	await expect(success).toContainText('Password saved')

	await app.getByTestId('open-change-email').click()
	await app.getByTestId('old-password').fill(NEW_PASSWORD)
	await app.getByTestId('new-email').fill('dana@example.org')
	await sendCode(app, 'send-new-email-code')
	await app.getByTestId('new-email-code').fill(server.codeSentTo('dana@example.org')!)
	await submitTwice(app, '/me/email', 'email-submit')
	await expect(app.getByTestId('settings-account')).toContainText('dana@example.org')

	await app.getByTestId('open-delete-account').click()
	await app.getByTestId('delete-confirmation').fill('DELETE')
	await submitTwice(app, '/me', 'delete-account-submit')
	await expect(app.getByTestId('welcome')).toBeVisible()
	await expect(success).toContainText('Your account is deleted')
})

test('Deny with its answer lost ends in "denied"', async ({ openApp, server }) => {
	const { code } = await (await server.device()).call(createSignInCode)
	const app = await openApp(await server.player())
	await app.getByTestId('open-scan').click()
	await app.getByTestId('code-field').fill(code)
	await app.getByTestId('code-submit').click()
	await loseAnswerTo(app, '/deny')
	await app.getByTestId('deny').click()
	await expect(app.getByTestId('toast')).toContainText('Sign-in denied')
})
