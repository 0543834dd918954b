import { getMe } from '@rhythm/core/contract/accounts'
import { requestFriend } from '@rhythm/core/contract/friends'
import { screen } from '@testing-library/react-native'
import { fill, hold, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'
import { queuedOn, report } from '../../../../server/test/reports'

test('a long press on a player leads to a report with its reason and note', async () => {
	const [player, pest] = [await world.player(), await world.player()]
	await pest.call(requestFriend, { body: { playerId: player.id } })
	await player.call(requestFriend, { body: { playerId: pest.id } })
	openApp(player)
	await tap('tab-friends')
	await hold(`friend-${pest.id}`)
	await tap('action-report-user')
	await tap('report-reason-spam')
	await fill('report-note', 'Adverts')
	await tap('report-submit')
	await screen.findByText(/Report sent/)
	expect(await queuedOn(await world.moderator(), pest.id)).toMatchObject([
		{ reason: 'spam', note: 'Adverts' },
	])
})

test('a moderator finds a report, with its note, under Settings', async () => {
	const moderator = await world.moderator()
	await report(moderator, 'user', (await world.player()).id, 'Look at this name')
	openApp(moderator)
	await tap('open-settings')
	await tap('open-moderation')
	expect(await screen.findByText('Look at this name')).toBeOnTheScreen()
})

test('deleting the account returns to Welcome', async () => {
	const player = await world.player()
	openApp(player)
	await tap('open-settings')
	await tap('open-delete-account')
	await fill('delete-confirmation', 'DELETE')
	await tap('delete-account-submit')
	await screen.findByTestId('welcome')
	expect((await player.send(getMe)).status).toBe(401)
})
