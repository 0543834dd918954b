import { getConversation, getUnread, leaveGroup } from '@rhythm/core/contract/chat'
import { say, startGroup, talker } from '../server/test/chat'
import { shown } from './support/app'
import { openChat, send, tapLine, twoFriends } from './support/chat'
import { expect, test } from './support/test'

async function sayMany(speaker, id, count) {
	for (let number = 0; number < count; number++) await say(speaker.socket, id, `Line ${number}.`)
}

test('only what has been on screen is read, and a line marks where the unread begin', async ({
	openApp,
	server,
}) => {
	const { ann, bo, id } = await twoFriends(server)
	const unread = async () => (await ann.call(getUnread)).unread
	await sayMany(bo, id, 40)
	const app = await openApp(ann)
	const chat = await openChat(app, id)
	await expect(shown(app, 'unread-line')).toBeInViewport()
	await expect.poll(unread).toBeLessThan(41)
	expect(await unread()).toBeGreaterThan(20)

	await shown(app, 'jump-to-newest').click()
	await expect(chat.getByText('Line 39.')).toBeInViewport()
	await expect.poll(unread).toBe(0)

	await chat.hover()
	await app.mouse.wheel(0, -60)
	await expect(shown(app, 'jump-to-newest')).toBeVisible()
	const missed = await say(bo.socket, id, 'Out of view')
	await expect(shown(app, 'jump-to-newest')).toContainText('1')
	await expect(app.getByTestId('tab-friends')).toContainText('1')
	const [reader] = (await bo.call(getConversation, { params: { id } })).others
	expect(reader.readSeq).toBeLessThan(missed.seq)

	await shown(app, 'jump-to-newest').click()
	await expect(shown(app, 'unread-line')).toBeInViewport()
	await expect.poll(unread).toBe(0)
})

test('what came while the chat was covered is not passed unseen', async ({ openApp, server }) => {
	const { ann, bo, id } = await twoFriends(server)
	const unread = async () => (await ann.call(getUnread)).unread
	const app = await openApp(ann)
	const chat = await openChat(app, id)
	await expect.poll(unread).toBe(0)
	await app.getByTestId('tab-home').click()
	await sayMany(bo, id, 40)

	await app.getByTestId('tab-friends').click()
	await expect(shown(app, 'unread-line')).toBeInViewport()
	await expect.poll(unread).toBeLessThan(40)
	expect(await unread()).toBeGreaterThan(20)
	await shown(app, 'jump-to-newest').click()
	await expect(chat.getByText('Line 39.')).toBeInViewport()
	await expect.poll(unread).toBe(0)
	await expect(shown(app, 'jump-to-newest')).toHaveCount(0)
})

test('a message with no answer yet is in view, and an invisible one cannot be sent', async ({
	openApp,
	server,
}) => {
	const { ann, bo, id } = await twoFriends(server)
	await sayMany(bo, id, 30)
	const app = await openApp(ann)
	const line = await tapLine(app)
	await openChat(app, id)
	await expect(shown(app, 'jump-to-newest')).toBeVisible()
	await shown(app, 'message-field').fill('\u200b')
	await expect(shown(app, 'send-message')).toBeDisabled()

	line.deaf = true
	await send(app, 'One\ntwo\nthree\nfour\nfive')
	await expect(shown(app, 'sending')).toBeInViewport({ ratio: 0.95 })
})

test('a group shows who left', async ({ openApp, server }) => {
	const [ann, bo, cy] = [await talker(server), await talker(server, 'Bob'), await talker(server)]
	const id = await startGroup(ann, bo, cy)
	const chat = await openChat(await openApp(ann), id)
	await bo.call(leaveGroup, { params: { id } })
	await expect(chat).toContainText('Bob left the group')
})
