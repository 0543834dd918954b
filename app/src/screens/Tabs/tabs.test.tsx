import { acceptFriend, requestFriend } from '@rhythm/core/contract/friends'
import { screen } from '@testing-library/react-native'
import { tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'

test('a tab answers a tap straight after the launch', async () => {
	openApp(await world.player())
	await tap('tab-rankings')
	expect(await screen.findByTestId('rankings')).toBeTruthy()
})

test('the Friends tab says how many requests wait', async () => {
	const [me, first, second] = await Promise.all([world.player(), world.player(), world.player()])
	for (const other of [first, second])
		await other.call(requestFriend, { body: { playerId: me.id } })
	openApp(me)
	const tab = await screen.findByLabelText('Friends, 2 friend requests')
	expect(tab.props.testID).toBe('tab-friends')

	await me.call(acceptFriend, { params: { playerId: first.id } })
	expect(await screen.findByLabelText('Friends, 1 friend request')).toBeTruthy()
})
