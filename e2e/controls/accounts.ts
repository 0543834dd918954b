import { expect } from '@playwright/test'
import {
	deleteMe,
	getMe,
	logIn,
	oneTimeSignIn,
	register,
	resetPassword,
	setEmail,
	setPassword,
	updateMe,
} from '@rhythm/core/contract/accounts'
import { removeAvatar, setAvatar } from '@rhythm/core/contract/avatar'
import { getServerInfo } from '@rhythm/core/contract/server-info'
import { changeSettings } from '../../server/test/friends'
import { coverPng } from '../../server/test/pack-files'
import { PASSWORD, type Player } from '../../server/test/world'
import { fillProfile } from '../support/accounts'
import { journey, type Control, type Scene } from './table'

const EMAIL = 'dana@example.com'
const NEW_EMAIL = 'dana@example.org'
const NEW_PASSWORD = 'a brand new one'

const isHome = ({ guide }: Scene) => expect(guide.find('home-name')).toHaveText('Dana')

function signOut({ guide }: Scene) {
	return guide.tap('open-settings', 'sign-out', 'confirm-dialog-confirm', 'open-sign-in')
}

export const welcomeJourney = journey({
	name: 'Welcome',
	setUp: async () => ({}),
	controls: [
		{
			testID: 'server-submit',
			reach: ({ guide }) => guide.tap('open-server'),
			sends: getServerInfo,
			recovers: 'pressedAgain',
			check: ({ guide }) => expect(guide.find('server-sheet')).toBeHidden(),
		},
		{
			testID: 'create-account-submit',
			async reach({ guide, app }) {
				await guide.tap('open-create-account')
				await guide.find('email').fill(EMAIL)
				await guide.find('password').fill(PASSWORD)
				await fillProfile(app, 'Dana')
			},
			sends: register,
			check: isHome,
		},
		{
			testID: 'sign-in-submit',
			async reach(scene) {
				await signOut(scene)
				await scene.guide.find('email').fill(EMAIL)
				await scene.guide.find('password').fill(PASSWORD)
			},
			sends: logIn,
			check: isHome,
		},
		{
			testID: 'send-code',
			async reach(scene) {
				await signOut(scene)
				await scene.guide.tap('forgot-password')
				await scene.guide.find('reset-email').fill(EMAIL)
			},
			sends: oneTimeSignIn,
			says: 'Code sent',
		},
		{
			testID: 'reset-password-submit',
			async reach({ guide, server }) {
				await guide.find('one-time-code').fill(server.codeSentTo(EMAIL)!)
				await guide.find('new-password').fill(NEW_PASSWORD)
			},
			sends: resetPassword,
			says: 'Password saved',
			check: isHome,
		},
	],
})

export const accountJourney = journey({
	name: 'the account',
	setUp: async (server) => ({ me: await server.player() }),
	controls: [
		{
			testID: 'change-avatar',
			async reach({ guide, app }) {
				const picture = { name: 'me.png', mimeType: 'image/png', buffer: await coverPng() }
				app.on('filechooser', (chooser) => chooser.setFiles(picture))
				await guide.tap('open-settings')
			},
			sends: setAvatar,
			says: 'Your picture is changed',
		},
		{ testID: 'remove-avatar', sends: removeAvatar, says: 'Your picture is removed' },
		{
			testID: 'name-submit',
			async reach({ guide }) {
				await guide.tap('open-change-name')
				await guide.find('display-name').fill('Dana')
			},
			sends: updateMe,
			says: 'Name changed',
		},
		{
			testID: 'move-submit',
			async reach({ guide }) {
				await guide.tap('open-change-place', 'region')
				await guide.find('region-picker-search').fill('texas')
				await guide.tap('region-picker-US-TX')
			},
			sends: updateMe,
			says: 'You now rank in Texas',
		},
		{
			testID: 'password-submit',
			async reach({ guide }) {
				await guide.tap('open-change-password')
				await guide.find('old-password').fill(PASSWORD)
				await guide.find('new-password').fill(NEW_PASSWORD)
			},
			sends: setPassword,
			says: 'Password saved',
		},
		{
			testID: 'send-new-email-code',
			async reach({ guide }) {
				await guide.tap('open-change-email')
				await guide.find('old-password').fill(NEW_PASSWORD)
				await guide.find('new-email').fill(NEW_EMAIL)
			},
			sends: oneTimeSignIn,
			says: 'Code sent',
		},
		{
			testID: 'email-submit',
			reach: ({ guide, server }) =>
				guide.find('new-email-code').fill(server.codeSentTo(NEW_EMAIL)!),
			sends: setEmail,
			says: `Your e-mail is now ${NEW_EMAIL}`,
		},
		{
			testID: 'delete-account-submit',
			async reach({ guide }) {
				await guide.tap('open-delete-account')
				await guide.find('delete-confirmation').fill('DELETE')
			},
			sends: deleteMe,
			says: 'Your account is deleted',
		},
	],
})

/** A switch or a choice, and what the server then has. */
function setting(testID: string, saved: object): Control<{ me: Player }> {
	return {
		testID,
		sends: updateMe,
		check: async ({ me }) => expect(await me.call(getMe)).toMatchObject(saved),
	}
}

export const settingsJourney = journey({
	name: 'settings that save on a tap',
	async setUp(server) {
		const me = await server.player()
		const charts = await server.charts(6, 8, 10, 12, 15)
		const game = await server.game(me, await server.device({ arcadeId: await server.arcade() }))
		for (const { id } of charts) await game.play(id, 900_000)
		await changeSettings(me, { profileVisibility: 'friends' })
		return { me }
	},
	controls: [
		{ ...setting('arcade-offer-accept', { shareArcade: true }), source: 'arcade-offer' },
		{
			...setting('list-me', { listedLocally: true }),
			reach: ({ guide }) => guide.tap('tab-rankings', 'scope', 'scope-region'),
		},
		{
			...setting('appear-offline', { appearOffline: true }),
			reach: ({ guide }) => guide.tap('tab-friends'),
		},
		{
			...setting('appear-offline', { appearOffline: false }),
			reach: ({ guide }) => guide.tap('tab-home', 'open-settings', 'open-privacy'),
		},
		setting('share-arcade', { shareArcade: false }),
		setting('listed-locally', { listedLocally: false }),
		{
			...setting('profile-visibility-nobody', { profileVisibility: 'nobody' }),
			source: '${testID}-${audience}',
		},
		{
			...setting('alert-messages', { alerts: { messages: false } }),
			source: 'alert-${kind}',
			reach: ({ guide }) => guide.back().then(() => guide.tap('open-notifications')),
		},
	],
})
