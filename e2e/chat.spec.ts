import { getUnread } from '@rhythm/core/contract/chat'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { hideMessage } from '../server/src/features/chat/messages'
import { say, startChat, talker, textsOf } from '../server/test/chat'
import { befriend, changeSettings } from '../server/test/friends'
import { holdAndChoose, onTab, setOffline, shown } from './support/app'
import { openChat, send, tapLine, twoFriends } from './support/chat'
import { rowOf } from './support/friends'
import { expect, test } from './support/test'

test('two phones chat, with an alert, unread counts and read state', async ({
	openApp,
	server,
}) => {
	const [ann, bo] = [await talker(server, 'Ann'), await talker(server, 'Bob')]
	await befriend(ann, bo)
	const [annApp, boApp] = [
		await onTab('friends', openApp(ann)),
		await onTab('friends', openApp(bo)),
	]
	await shown(boApp, 'open-conversations').click()
	await expect(shown(boApp, 'conversations')).toContainText('No conversations')

	await rowOf(annApp, bo).click()
	await shown(annApp, 'message-player').click()
	const text = '<b>{{name}}</b> $t(chat.title)'
	await send(annApp, text)
	await expect(shown(annApp, 'messages')).toContainText('Sent')
	await expect(boApp.getByTestId('toast')).toContainText(`Ann: ${text}`)
	await expect(shown(boApp, `unread-${await startChat(ann, bo)}`)).toHaveText('1')

	await boApp.getByTestId('toast-action').click()
	await expect(shown(boApp, 'messages')).toContainText(text)
	await expect(shown(annApp, 'messages')).toContainText('Read')
	await send(boApp, 'Hi Ann')
	await expect(shown(annApp, 'messages')).toContainText('Hi Ann')
	await expect(annApp.getByTestId('toast')).toHaveCount(0)
	await expect.poll(() => ann.call(getUnread)).toEqual({ unread: 0 })
})

test('with its switch off, a message counts as unread and does not alert', async ({
	openApp,
	server,
}) => {
	const { ann, bo, id } = await twoFriends(server)
	await changeSettings(ann, { alerts: { messages: false } })
	const app = await onTab('friends', openApp(ann))
	await expect(shown(app, 'open-conversations')).toContainText('1')
	await say(bo.socket, id, 'Psst')
	await expect(shown(app, 'open-conversations')).toContainText('2')
	expect(await app.getByTestId('toast').count()).toBe(0)
})

test('acceptance 9, blocking: blocking a friend removes them from the list, and a message is refused', async ({
	openApp,
	server,
}) => {
	const { ann, bo, id } = await twoFriends(server)
	const [annApp, boApp] = [await onTab('friends', openApp(ann)), await openApp(bo)]
	const line = await tapLine(boApp)
	const chat = await openChat(boApp, id)
	await expect(chat).toContainText('Hello')

	line.deaf = true
	await holdAndChoose(rowOf(annApp, bo), 'block')
	await annApp.getByTestId('confirm-dialog-confirm').click()
	await expect(rowOf(annApp, bo)).toHaveCount(0)
	await shown(annApp, 'open-conversations').click()
	await expect(shown(annApp, 'conversations')).toContainText('No conversations')
	expect((await ann.socket.next('conversation.changed')).conversationId).toBe(id)

	line.deaf = false
	await send(boApp, 'Still there?')
	await expect(boApp.getByTestId('toast-error')).toContainText('cannot be sent')
	await expect(chat).not.toContainText('Still there?')
	await line.socket?.close()
	await expect(shown(boApp, 'chat-gone')).toBeVisible()
})

test('after a dropped socket nothing is missing or doubled', async ({ openApp, server }) => {
	const { ann, bo, id } = await twoFriends(server)
	const app = await openApp(ann)
	const line = await tapLine(app)
	const chat = await openChat(app, id)
	await expect(chat).toContainText('Hello')

	line.deaf = true
	const missed = Array.from({ length: 120 }, (_, count) => `Missed ${count}.`)
	for (const text of missed) await say(bo.socket, id, text)
	await send(app, 'Unanswered')
	await expect(shown(app, 'sending')).toBeVisible()
	await line.socket?.close()
	await expect(shown(app, 'sending')).toHaveCount(0)
	await expect(chat.getByText('Unanswered')).toBeInViewport()
	expect(await textsOf(bo, id)).toEqual(['Hello', ...missed, 'Unanswered'])

	const seen = new Set<string>()
	await chat.hover()
	await expect(async () => {
		for (const text of await chat.getByText(/^(Missed|Hello)/).allTextContents()) seen.add(text)
		await app.mouse.wheel(0, -400)
		expect(seen).toEqual(new Set(['Hello', ...missed]))
	}).toPass({ intervals: [150] })
})

test('offline, the chat opens, sending is off and the draft stays', async ({ openApp, server }) => {
	const { ann, bo, id } = await twoFriends(server)
	const app = await openApp(ann)
	await expect(await openChat(app, id)).toContainText('Hello')
	await setOffline(app, true)
	await shown(app, 'message-field').fill('Later')
	await expect(shown(app, 'send-message')).toBeDisabled()

	await setOffline(app, false)
	await app.reload()
	await openChat(app, id)
	await expect(shown(app, 'message-field')).toHaveValue('Later')
	await shown(app, 'send-message').click()
	await expect.poll(() => textsOf(bo, id)).toEqual(['Hello', 'Later'])
})

test('a long press reports a message, and a hidden one leaves the open chat', async ({
	openApp,
	server,
}) => {
	const { ann, bo, id, greeting } = await twoFriends(server)
	const app = await openApp(ann)
	const chat = await openChat(app, id)
	await holdAndChoose(shown(app, `message-${greeting.id}`), 'report-message')
	await expect(app.getByTestId('report-sheet')).toBeVisible()

	await server.platform.transact((tx) => hideMessage(tx, greeting.id))
	await expect(chat).toContainText('No messages yet')
	await bo.call(blockPlayer, { body: { playerId: ann.id } })
	await expect(shown(app, 'chat-gone')).toBeVisible()
})

test('a group is made from friends, and left', async ({ openApp, server }) => {
	const { ann, bo } = await twoFriends(server)
	const cy = await talker(server, 'Cyd')
	await befriend(ann, cy)
	const app = await onTab('friends', openApp(ann))
	await shown(app, 'open-conversations').click()
	await shown(app, 'new-conversation').click()
	for (const { id } of [bo, cy]) await shown(app, `choose-${id}`).click()
	await shown(app, 'start-conversation').click()
	await send(app, 'Arcade at six?')

	const { message } = await cy.socket.next('message.new')
	const { conversationId } = message
	cy.socket.send({ type: 'message.read', conversationId, messageId: message.id })
	await expect(shown(app, `message-${message.id}`)).toContainText('Read by 1')

	await shown(app, 'chat-people').click()
	await expect(shown(app, `member-${cy.id}`)).toBeVisible()
	await shown(app, 'leave-group').click()
	await app.getByTestId('confirm-dialog-confirm').click()
	await expect(shown(app, 'conversations')).toContainText('Hello')
	await expect(shown(app, `conversation-${conversationId}`)).toHaveCount(0)
})
