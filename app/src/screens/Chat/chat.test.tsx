import { screen, waitFor } from '@testing-library/react-native'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'
import { say, startChat, talker, textsOf } from '../../../../server/test/chat'

async function openChat() {
	const [me, friend] = [await world.player(), await talker(world)]
	const id = await startChat(me, friend)
	await say(friend.socket, id, 'Hello')
	openApp(me)
	await tap('tab-friends')
	await tap('open-conversations')
	await tap(`conversation-${id}`)
	await screen.findByTestId('message-field')
	return { friend, id }
}

test('a chat is marked as read, and takes a reply of at most 1,000 characters', async () => {
	const { friend, id } = await openChat()
	await friend.socket.next('message.read')

	await fill('message-field', 'x'.repeat(1001))
	expect(screen.getByTestId('message-length')).toHaveTextContent(/This one has 1,001/)
	expect(screen.getByTestId('send-message')).toBeDisabled()

	await fill('message-field', ' Hi! ')
	await tap('send-message')
	expect(screen.getByTestId('message-field')).toHaveDisplayValue('')
	await waitFor(async () => expect(await textsOf(friend, id)).toEqual(['Hello', 'Hi!']))

	const answer = await say(friend.socket, id, 'Rematch?')
	await expectText(`message-${answer.id}`, /Rematch\?/)
	expect(screen.queryByTestId('sending')).toBeNull()
	friend.socket.socket.close()
})
