import { expect, test } from './support/test'

test('two phones are signed in as different players at once', async ({ server, openApp }) => {
	const first = await openApp(await server.player({ displayName: 'Mika' }))
	const second = await openApp(await server.player({ displayName: 'Noor' }))
	await expect(first.getByText('Mika')).toBeVisible()
	await expect(second.getByText('Noor')).toBeVisible()
})
