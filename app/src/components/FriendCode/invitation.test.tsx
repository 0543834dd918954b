import { randomUUID } from 'node:crypto'
import { appLink, invitationIn } from '@rhythm/core/rules/invitation'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'
import { dropInvitation } from '@/stores/invitation'
import { takeInitialLink, watchLinks } from '@/stores/opened-link'
import { useSessionStore } from '@/stores/session'
import { PASSWORD } from '../../../../server/test/world'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'
import { followLink, links } from '../../../jest/stand-ins/links'

// Another server, as far as the app can tell.
const elsewhere = world.url.replace('127.0.0.1', 'localhost')
const chosenServer = () => useSessionStore.getState().server

function openLink(server: string, playerId: string) {
	act(() => followLink(appLink({ server, playerId })))
}

beforeAll(watchLinks)
afterEach(() => act(dropInvitation))

test('Invite hands the share sheet a link to the player', async () => {
	const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
	const player = await world.player()
	openApp(player)
	await tap('tab-friends')
	await tap('open-find-players')
	await tap('invite-friend')
	const [link] = /http\S+/.exec(share.mock.lastCall[0].message)
	expect(invitationIn(link)).toEqual({ server: world.url, playerId: player.id })
})

test('a signed-in app keeps its server, and opens the sender only if they are on it', async () => {
	const sender = await world.player()
	openApp(await world.player())
	await screen.findByTestId('open-scan')
	openLink(elsewhere, randomUUID())
	await expectText('toast-error', /another server, localhost/)
	openLink(elsewhere, sender.id)
	await expectText('profile-name', sender.displayName)
	expect(useSessionStore.getState()).toMatchObject({ server: world.url, session: {} })
})

test('a signed-out app asks before changing its server, and forgets the password typed so far', async () => {
	const [sender, player] = [await world.player(), await world.player()]
	openApp()
	await tap('open-sign-in')
	await fill('password', PASSWORD)

	openLink(elsewhere, sender.id)
	await expectText('confirm-dialog', /Use the server localhost:\d+\?/)
	await tap('confirm-dialog-cancel')
	expect(chosenServer()).toBe(world.url)
	await expectText('server-note', /127\.0\.0\.1/)

	openLink(elsewhere, sender.id)
	await tap('confirm-dialog-confirm')
	await tap('invited-sign-in')
	await waitFor(() => expect(screen.queryByTestId('create-account')).toBeNull())
	await expectText('server-note', /localhost/)
	expect(screen.getByTestId('password')).toHaveDisplayValue('')

	await fill('email', player.email)
	await fill('password', PASSWORD)
	await tap('sign-in-submit')
	await expectText('profile-name', sender.displayName)
})

test('a link to a public server without TLS is refused unasked', async () => {
	openApp()
	await screen.findByTestId('welcome')
	openLink('http://rhythm.example.com', randomUUID())
	await expectText('toast-error', /not lead to a secure server/)
	expect(screen.queryByTestId('confirm-dialog')).toBeNull()
	expect(chosenServer()).toBe(world.url)
})

test('a link that starts a signed-in app opens its sender', async () => {
	const [sender, player] = [await world.player(), await world.player()]
	links.initial = appLink({ server: world.url, playerId: sender.id })
	takeInitialLink()
	openApp(player)
	await expectText('profile-name', sender.displayName)
})
