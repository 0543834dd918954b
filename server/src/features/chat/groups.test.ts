import { randomUUID } from 'node:crypto'
import {
	getUnread,
	leaveGroup,
	listConversations,
	startConversation,
} from '@rhythm/core/contract/chat'
import { expect, test } from 'vitest'
import { startGroup, talker, textsOf } from '#test/chat'
import { befriend } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
const trio = () => Promise.all([talker(server), talker(server), talker(server)])

test('a repeat with the same id makes one group, and an outsider cannot take the id', async () => {
	const [ann, bo, cy] = await trio()
	await befriend(ann, bo, cy)
	const body = { id: randomUUID(), memberIds: [bo.id, cy.id] }
	const answers = await Promise.all([1, 2].map(() => ann.call(startConversation, { body })))
	expect(answers).toEqual([{ id: body.id }, { id: body.id }])
	expect((await bo.call(listConversations)).rows).toHaveLength(1)

	const outsider = await server.player()
	await befriend(outsider, bo, cy)
	expect((await outsider.send(startConversation, { body })).body.code).toBe(
		'conversation_id_taken',
	)
})

test('leaving tells the others once, and is not an unread message', async () => {
	const [ann, bo, cy] = await trio()
	const params = { id: await startGroup(ann, bo, cy) }
	await bo.call(leaveGroup, { params })
	await bo.call(leaveGroup, { params })

	expect((await ann.socket.next('message.new')).message).toMatchObject({
		kind: 'left',
		senderId: bo.id,
	})
	expect(await textsOf(cy, params.id)).toEqual(['Left the group'])
	expect(await cy.call(getUnread)).toEqual({ unread: 0 })
})
