import { logOut } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/friends'
import { sql } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { pushTokens } from '#schema/friends'
import { befriend, comeOnline, makeFavourite, rowOf, takeFrames } from '#test/friends'
import { useServer } from '#test/use-server'

const server = await useServer()
const two = () => Promise.all([server.player(), server.player()])
const ask = (asker, { id }) => asker.send(api.requestFriend, { body: { playerId: id } })
const act = (player, route, { id }) => player.send(route, { params: { playerId: id } })
const block = (player, { id }) => player.call(api.blockPlayer, { body: { playerId: id } })
const card = ({ id, displayName }) => ({ id, displayName, avatarUrl: null })
const EMPTY = { friends: [], incoming: [], outgoing: [] }

describe('requests', () => {
	test('a request shows on both sides, and accepting makes one row each', async () => {
		const [ann, bo] = await two()
		await ask(ann, bo)
		expect((await ask(ann, bo)).body).toEqual({ state: 'outgoing' })
		expect(await ann.call(api.listFriends)).toEqual({
			...EMPTY,
			outgoing: [{ player: card(bo) }],
		})
		expect(await bo.call(api.listFriends)).toEqual({
			...EMPTY,
			incoming: [{ player: card(ann) }],
		})

		expect((await act(ann, api.acceptFriend, bo)).status).toBe(404)
		await act(bo, api.acceptFriend, ann)
		expect((await act(bo, api.acceptFriend, ann)).body).toEqual({ state: 'friend' })
		expect(await ann.call(api.listFriends)).toEqual({
			...EMPTY,
			friends: [{ player: card(bo), online: false, favourite: false, rating: null }],
		})
	})

	test('crossing requests make a friendship, even at the same moment', async () => {
		const [ann, bo] = await two()
		const answers = await Promise.all([ask(ann, bo), ask(bo, ann)])
		expect(answers.map(({ body }) => body.state).sort()).toEqual(['friend', 'outgoing'])
		expect(await rowOf(ann, bo)).toBeDefined()
		expect(await rowOf(bo, ann)).toBeDefined()
	})

	test('declining and cancelling clear both sides, and a late decline spares a friendship', async () => {
		const [ann, bo] = await two()
		await ask(ann, bo)
		await act(bo, api.declineFriend, ann)
		expect(await ann.call(api.listFriends)).toEqual(EMPTY)
		await ask(ann, bo)
		await act(ann, api.removeFriend, bo)
		expect(await bo.call(api.listFriends)).toEqual(EMPTY)
		await befriend(ann, bo)
		await act(bo, api.declineFriend, ann)
		expect(await rowOf(ann, bo)).toBeDefined()
	})

	test('cancelling a request that has just been accepted keeps the friendship', async () => {
		const [ann, bo] = await two()
		await befriend(ann, bo)
		expect((await act(ann, api.cancelRequest, bo)).body).toEqual({ state: 'friend' })
		expect(await rowOf(bo, ann)).toBeDefined()
	})

	test('a repeated or overtaken answer says how the two now stand', async () => {
		const [ann, bo] = await two()
		const twice = async (...call) => [(await act(...call)).body, (await act(...call)).body]
		const none = { state: 'none' }
		await ask(ann, bo)
		expect((await act(bo, api.cancelRequest, ann)).body).toEqual({ state: 'incoming' })
		expect(await twice(ann, api.cancelRequest, bo)).toEqual([none, none])
		expect((await act(bo, api.acceptFriend, ann)).body.code).toBe('request_gone')
		await ask(ann, bo)
		expect(await twice(bo, api.declineFriend, ann)).toEqual([none, none])
		await befriend(ann, bo)
		expect((await act(bo, api.declineFriend, ann)).body).toEqual({ state: 'friend' })
		await block(ann, bo)
		for (let tap = 0; tap < 2; tap++)
			expect((await act(ann, api.unblockPlayer, bo)).status).toBe(204)
	})

	test('you cannot ask or block yourself', async () => {
		const ann = await server.player()
		expect(await ask(ann, ann)).toMatchObject({ status: 400, body: { field: 'playerId' } })
		expect((await ann.send(api.blockPlayer, { body: { playerId: ann.id } })).status).toBe(400)
	})

	test('each step reaches the other side live', async () => {
		const [ann, bo] = await two()
		const socket = await comeOnline(bo)
		await ask(ann, bo)
		expect(await takeFrames(server, socket)).toEqual(
			expect.arrayContaining([
				{
					type: 'friendship.update',
					playerId: ann.id,
					change: { state: 'incoming', player: card(ann) },
				},
				{ type: 'alerts', rows: [{ alert: { kind: 'request', player: card(ann) } }] },
				{ type: 'friends.alert', alerts: [{ kind: 'request', player: card(ann) }] },
			]),
		)
		await act(ann, api.removeFriend, bo)
		expect(await takeFrames(server, socket)).toEqual([
			{ type: 'friendship.update', playerId: ann.id, change: { state: 'none' } },
		])
	})

	test('the 1,001st friend is refused, whoever asks or accepts', async () => {
		const [ann, bo] = await two()
		const cy = await server.player()
		await ask(cy, ann)
		await server.platform.db.rows(sql`
			with added as (
				insert into users (created_at) select ${server.clock.now()} from generate_series(1, 1000)
				returning id, created_at)
			insert into friendships (player_id, other_id, status, created_at)
			select ${ann.id}, id, 'accepted', created_at from added`)
		expect((await ask(ann, bo)).body.code).toBe('too_many_friends')
		expect((await act(ann, api.acceptFriend, cy)).body.code).toBe('too_many_friends')
		expect(await ask(bo, ann)).toEqual(await ask(bo, { id: randomUUID() }))
	})
})

test('a favourite sorts first, and is not told', async () => {
	const [ann, bo, cy] = await Promise.all(
		['Ann', 'bob', 'Cyd'].map((displayName) => server.player({ displayName })),
	)
	await befriend(ann, bo, cy)
	const names = async () =>
		(await ann.call(api.listFriends)).friends.map(({ player }) => player.displayName)
	expect(await names()).toEqual(['bob', 'Cyd'])
	await makeFavourite(ann, cy)
	expect(await names()).toEqual(['Cyd', 'bob'])

	const socket = await comeOnline(bo)
	await makeFavourite(ann, bo)
	expect(await takeFrames(server, socket)).toEqual([])
	expect(await rowOf(bo, ann)).toMatchObject({ favourite: false })
})

describe('blocks', () => {
	test('a block ends the friendship, and unblocking does not bring it back', async () => {
		const [ann, bo] = await two()
		await befriend(ann, bo)
		await block(ann, bo)
		await block(ann, bo)
		expect(await bo.call(api.listFriends)).toEqual(EMPTY)
		expect(await ann.call(api.listBlocks)).toEqual({ rows: [{ player: card(bo) }] })
		expect(await bo.call(api.listBlocks)).toEqual({ rows: [] })
		expect((await ask(ann, bo)).body.code).toBe('you_blocked')

		await act(ann, api.unblockPlayer, bo)
		expect(await ann.call(api.listFriends)).toEqual(EMPTY)
		expect((await ask(bo, ann)).status).toBe(200)
	})

	test('a blocked player gets the same refusal as any other, and cannot lift the block', async () => {
		const [ann, bo] = await two()
		await block(ann, bo)
		await act(bo, api.unblockPlayer, ann)
		const refusal = await ask(bo, ann)
		expect(refusal.status).toBe(404)
		expect(refusal).toEqual(await ask(bo, { id: randomUUID() }))
	})

	test('a block that races a request leaves no request', async () => {
		const [ann, bo] = await two()
		await Promise.all([ask(bo, ann), block(ann, bo)])
		expect(await ann.call(api.listFriends)).toEqual(EMPTY)
	})
})

test('a push token follows the phone and ends with its session', async () => {
	const [ann, bo] = await two()
	const stored = async () =>
		(await server.platform.db.select().from(pushTokens)).map(({ token }) => token)
	await ann.call(api.registerPushToken, { body: { token: 'old' } })
	await ann.call(api.registerPushToken, { body: { token: 'new' } })
	await bo.call(api.registerPushToken, { body: { token: 'new' } })
	await ann.call(logOut)
	expect(await stored()).toEqual(['new'])
	await bo.call(logOut)
	expect(await stored()).toEqual([])
})
