import { getMe, issueOneTimeCode } from '@rhythm/core/contract/accounts'
import { screen, waitFor } from '@testing-library/react-native'
import { useSessionStore } from '@/stores/session'
import { PASSWORD } from '../../../../server/test/world'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'

test('creates an account and opens Home at level 1', async () => {
	openApp()
	await tap('open-create-account')
	await fill('display-name', 'Welcome Test')
	await fill('email', 'welcome@example.com')
	await fill('password', PASSWORD)
	await tap('country')
	await fill('country-picker-search', 'hong')
	await tap('country-picker-HK')
	await tap('create-account-submit')
	await expectText('home-level', 'Level 1')
})

test('signs in by password, with no offer of a code on a server that sends no mail', async () => {
	const player = await world.player()
	openApp()
	await tap('open-sign-in')
	await fill('email', player.email)
	await fill('password', 'not the password')
	await tap('sign-in-submit')
	await expectText('toast-error', /password is wrong/)
	expect(screen.queryByTestId('switch-proof')).toBeNull()

	await fill('password', PASSWORD)
	await tap('sign-in-submit')
	await expectText('home-name', player.displayName)
})

test("with no mail, a forgotten password is replaced by the operator's code", async () => {
	const { email, displayName } = await world.player()
	openApp()
	await tap('open-sign-in')
	await fill('email', email)
	await tap('forgot-password')
	await expectText('ask-operator', /Ask whoever runs it/)

	const { code } = await world.operator.call(issueOneTimeCode, { body: { email } })
	await fill('one-time-code', code)
	await fill('new-password', 'remembered now')
	await tap('reset-password-submit')
	await expectText('home-name', displayName)
})

test('changing the server signs out first', async () => {
	const player = await world.player()
	// Another address, as far as the app can tell.
	const elsewhere = world.url.replace('127.0.0.1', 'localhost')
	openApp(player)
	await tap('open-settings')
	await tap('open-server')
	await fill('server-address', elsewhere)
	await tap('server-submit')

	expect(await screen.findByTestId('welcome')).toBeOnTheScreen()
	expect(useSessionStore.getState()).toEqual({ server: elsewhere, session: null, abandoned: [] })
	await waitFor(() => expect(player.call(getMe)).rejects.toThrow('401'))
})
