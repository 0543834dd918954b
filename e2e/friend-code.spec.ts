import type { Page } from '@playwright/test'
import { listFriends } from '@rhythm/core/contract/friends'
import { changeSettings } from '../server/test/friends'
import { PASSWORD } from '../server/test/world'
import { fillProfile } from './support/accounts'
import { onTab, shown } from './support/app'
import { launchWithCameraOn } from './support/fake-camera'
import { expect, test } from './support/test'

async function openFindPlayers(opening: Promise<Page>) {
	const app = await onTab('friends', opening)
	await app.getByTestId('open-find-players').click()
	return app
}

test('a friend is added by their code, which the game’s scanner also recognises', async ({
	server,
	openApp,
}) => {
	const niji = await server.player({ displayName: '虹色のリズム' })
	const neighbour = await server.player()
	await changeSettings(niji, { profileVisibility: 'friends' })
	const hers = await openFindPlayers(openApp(niji))
	const picture = await hers.getByRole('img', { name: 'Your friend code' }).screenshot()
	const browser = await launchWithCameraOn(picture, test.info().outputPath('camera.y4m'))
	try {
		const app = await openApp(neighbour, { browser })
		await app.getByRole('button', { name: 'Scan a sign-in code' }).click()
		await expect(app.getByTestId('toast-error')).toContainText('Not a game sign-in code')
		await app.getByRole('button', { name: 'Open player' }).click()
		await expect(shown(app, 'profile-name')).toHaveText('虹色のリズム')

		await app.reload()
		await openFindPlayers(Promise.resolve(app))
		await shown(app, 'scan-friend-code').click()
		await expect(shown(app, 'profile-name')).toHaveText('虹色のリズム')
		await expect(app.getByText('This profile is private')).toBeVisible()
		expect((await niji.call(listFriends)).incoming).toEqual([])

		await shown(app, `request-${niji.id}`).click()
		await expect(shown(app, `cancel-${niji.id}`)).toBeVisible()
		expect((await niji.call(listFriends)).incoming).toMatchObject([
			{ player: { id: neighbour.id } },
		])
	} finally {
		await browser.close()
	}
})

test('an invitation leads from its link, through a page that names nobody, to a friendship', async ({
	server,
	openApp,
	newPage,
}) => {
	const host = await server.player({ displayName: 'Mika Host' })
	const permissions = ['clipboard-read', 'clipboard-write']
	const hosts = await openFindPlayers(openApp(host, { permissions }))
	await shown(hosts, 'invite-friend').click()
	await expect(hosts.getByTestId('toast-success')).toContainText('Invitation copied')
	const [link] = /http\S+/.exec(await hosts.evaluate<string>('navigator.clipboard.readText()'))!

	const app = await newPage()
	const requested: string[] = []
	app.on('request', (request) => requested.push(new URL(request.url()).pathname))
	await app.goto(link)
	await expect(app.getByTestId('invitation-open-app')).toHaveAttribute(
		'href',
		`rhythmgame://invite?server=${encodeURIComponent(server.url)}&player=${host.id}`,
	)
	expect(await app.content()).not.toContain('Mika')
	expect(requested.filter((path) => !path.startsWith('/app/') || /react/.test(path))).toEqual([])

	await app.getByTestId('invitation-open-browser').click()
	await expect(app.getByTestId('server-note')).toContainText(new URL(server.url).host)
	// The invitation outlasts the app, as it must while the newcomer reads their mail.
	await app.reload()
	await app.getByTestId('email').fill('guest@example.com')
	await app.getByTestId('password').fill(PASSWORD)
	await fillProfile(app, 'Guest')
	await app.getByTestId('create-account-submit').click()
	await expect(shown(app, 'profile-name')).toHaveText('Mika Host')
	await shown(app, `request-${host.id}`).click()

	await hosts.getByTestId('tab-friends').click()
	await shown(hosts, /^accept-/)
		.first()
		.click()
	await expect
		.poll(async () => (await host.call(listFriends)).friends)
		.toMatchObject([{ player: { displayName: 'Guest' } }])
})
