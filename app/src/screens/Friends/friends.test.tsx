import { updateMe } from '@rhythm/core/contract/accounts'
import {
	acceptFriend,
	blockPlayer,
	cancelRequest,
	listBlocks,
	listFriends,
	registerPushToken,
	requestFriend,
} from '@rhythm/core/contract/friends'
import { sendHeartbeat } from '@rhythm/core/contract/game-sign-in'
import { screen, waitFor, within } from '@testing-library/react-native'
import * as client from '@/api/client'
import { describeAlerts } from '@/components/Alerts/alert-host'
import { queryClient } from '@/api/query-client'
import { pushGateway } from '@/services/push'
import { expectText, fill, hold, tap } from '../../../jest/gestures'
import { openApp, socketOpened, world } from '../../../jest/open-app'
import type { Player } from '../../../../server/test/world'

const mockDrawnRows: string[] = []
jest.mock('@/components/Players/player-row', () => {
	const { PlayerRow } = jest.requireActual('@/components/Players/player-row')
	return {
		PlayerRow: (props: { player: { id: string } }) => {
			mockDrawnRows.push(props.player.id)
			return <PlayerRow {...props} />
		},
	}
})

async function friendOf(player: Player) {
	const friend = await world.player()
	await friend.call(requestFriend, { body: { playerId: player.id } })
	await player.call(requestFriend, { body: { playerId: friend.id } })
	return friend
}

async function openFriends(player: Player) {
	openApp(player)
	await tap('tab-friends')
}

const rowOf = async (player: Player) => within(await screen.findByTestId(`friend-${player.id}`))

test('one change redraws one row', async () => {
	const me = await world.player()
	const [chart] = await world.charts(12)
	const [busy, ...others] = [await friendOf(me), await friendOf(me), await friendOf(me)]
	const game = await world.game(busy)
	await openFriends(me)
	await (await rowOf(busy)).findByText('In the game · Pad')
	// Only a frame can bring this, so the socket is open and its catch-up fetch has begun.
	await game.play(chart!.id, 960_000)
	await expectText(`result-${busy.id}`, /Played Song 1.*You have not played this/)
	await waitFor(() => expect(queryClient.isFetching()).toBe(0))
	expect(mockDrawnRows).toEqual(expect.arrayContaining(others.map(({ id }) => id)))

	mockDrawnRows.length = 0
	await game.call(sendHeartbeat, { body: { chartId: chart!.id } })
	await (await rowOf(busy)).findByText('Playing Song 1')
	expect(mockDrawnRows).toEqual([busy.id])
})

test('a request shows on the tab, and accepting it makes a friend', async () => {
	const [me, asker] = [await world.player(), await world.player()]
	await openFriends(me)
	await screen.findByText('No friends yet')
	await asker.call(requestFriend, { body: { playerId: me.id } })
	expect(await screen.findByLabelText('1 friend request')).toBeOnTheScreen()

	await tap(`accept-${asker.id}`)
	await rowOf(asker)
	expect(screen.queryByTestId('open-requests')).toBeNull()
	expect((await asker.call(listFriends)).friends).toMatchObject([{ player: { id: me.id } }])
})

test('cancelling a request that has just been accepted says so, and keeps the friend', async () => {
	const [me, other] = [await world.player(), await world.player()]
	await me.call(requestFriend, { body: { playerId: other.id } })
	await openFriends(me)
	const call = client.call
	jest.spyOn(client, 'call').mockImplementation(async (route, ...rest) => {
		if (route === cancelRequest) await other.call(acceptFriend, { params: { playerId: me.id } })
		return call(route, ...rest)
	})
	await tap(`cancel-${other.id}`)
	await screen.findByText(/The request was already accepted/)
	await rowOf(other)
	expect((await other.call(listFriends)).friends).toHaveLength(1)
})

test("an empty list suggests the region's ranked players, and nobody who is private or blocked", async () => {
	const place = { country: 'NZ', region: 'NZ-OTA' }
	const charts = await world.charts(10, 10, 10, 10, 10)
	const [me, near, shy, blocked] = await Promise.all([1, 2, 3, 4].map(() => world.player(place)))
	for (const player of [near, shy, blocked]) {
		const game = await world.game(player!)
		for (const chart of charts) await game.play(chart.id, 900_000)
	}
	await shy!.call(updateMe, { body: { profileVisibility: 'friends' } })
	await me!.call(blockPlayer, { body: { playerId: blocked!.id } })
	await openFriends(me!)
	await expectText(`found-${near!.id}`, /#1 where you live/)
	expect(screen.getAllByTestId(/^found-/)).toHaveLength(1)

	await tap(`request-${near!.id}`)
	await expectText(`found-${near!.id}`, /Request sent/)
})

test('a player is found by name and asked', async () => {
	const [me, wanted] = [await world.player(), await world.player()]
	await openFriends(me)
	await tap('find-players')
	await fill('player-search', wanted.displayName.toUpperCase())
	await tap(`request-${wanted.id}`)
	await screen.findByText('Request sent')
	expect((await wanted.call(listFriends)).incoming).toMatchObject([{ player: { id: me.id } }])
})

test('a long press blocks a friend, after asking', async () => {
	const me = await world.player()
	const friend = await friendOf(me)
	await openFriends(me)
	await hold(`friend-${friend.id}`)
	await tap('action-block')
	await screen.findByText(`Block ${friend.displayName}?`)
	expect((await me.call(listBlocks)).rows).toEqual([])

	await tap('confirm-dialog-confirm')
	await screen.findByText('No friends yet')
	expect((await me.call(listBlocks)).rows).toMatchObject([{ player: { id: friend.id } }])
})

test('an open profile shrinks to the name and picture when its owner hides it', async () => {
	const me = await world.player()
	const friend = await friendOf(me)
	await openFriends(me)
	await tap(`friend-${friend.id}`)
	await expectText('profile-level', 'Level 1')
	await socketOpened()

	await friend.call(updateMe, { body: { profileVisibility: 'nobody' } })
	await screen.findByText('This profile is private')
	expect(screen.getByTestId('profile-head')).toHaveTextContent(`P${friend.displayName}`)
})

test('a blocked player is unblocked in Settings', async () => {
	const [me, blocked] = [await world.player(), await world.player()]
	await me.call(blockPlayer, { body: { playerId: blocked.id } })
	openApp(me)
	await tap('open-settings')
	await tap('open-blocked')
	await tap(`unblock-${blocked.id}`)
	await screen.findByText('Nobody is blocked')
	expect((await me.call(listBlocks)).rows).toEqual([])
})

test("a gateway's token goes to the server", async () => {
	const token = 'token-from-a-vendor'
	jest.spyOn(pushGateway, 'register').mockResolvedValueOnce(token)
	const calls = jest.spyOn(client, 'call')
	openApp(await world.player())
	await waitFor(() => expect(calls).toHaveBeenCalledWith(registerPushToken, { body: { token } }))
	const sent = calls.mock.calls.findIndex(([route]) => route === registerPushToken)
	await expect(calls.mock.results[sent]!.value).resolves.toBeUndefined()
})

test.each([
	[['playing'], 'A started playing'],
	[['online', 'playing'], 'A and B are online'],
	[['online', 'online', 'playing'], 'A and 2 more favourites are online'],
	[['online', 'request'], 'A is online\nB wants to be your friend'],
] as const)('the alerts %j read as one notification', (kinds, text) => {
	const alerts = kinds.map((kind, index) => ({
		kind,
		player: { id: '', displayName: 'ABC'[index]!, avatarUrl: null },
	}))
	expect(describeAlerts(alerts).join('\n')).toBe(text)
})
