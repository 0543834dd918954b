import { updateMe } from '@rhythm/core/contract/accounts'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { getPlayer } from '@rhythm/core/contract/players'
import { listPlayerBests } from '@rhythm/core/contract/plays'
import { getRankHistory } from '@rhythm/core/contract/rank-history'
import { getPlayerRanks, getRatingBreakdown } from '@rhythm/core/contract/rankings'
import { QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import { call } from '@/api/client'
import { queryClient } from '@/api/query-client'
import { keyOf } from '@/api/route-hooks'
import { openApp, socketOpened, world } from '../../../../jest/open-app'

const PARTS = [getPlayer, getPlayerRanks, getRatingBreakdown, getRankHistory, listPlayerBests]

function partOf(route, id) {
	const input = { params: { id }, query: {} }
	return { queryKey: keyOf(route, input), queryFn: () => call(route, input), staleTime: 0 }
}

const cachedParts = ({ id }) =>
	PARTS.filter((route) => {
		const data = queryClient.getQueryData(partOf(route, id).queryKey)
		return route === getPlayer ? data?.level !== undefined : data !== undefined
	})

async function afterVisits() {
	const [me, shy, other] = await Promise.all([world.player(), world.player(), world.player()])
	openApp(me)
	await socketOpened()
	for (const { id } of [shy, other])
		await Promise.all(PARTS.map((route) => queryClient.fetchQuery(partOf(route, id))))
	expect(cachedParts(shy)).toEqual(PARTS)
	return { me, shy, other }
}

test.each(PARTS)('learning from $path that a profile is hidden drops every part', async (route) => {
	const { shy, other } = await afterVisits()
	await shy.call(updateMe, { body: { profileVisibility: 'nobody' } })
	const onScreen = new QueryObserver(queryClient, partOf(route, shy.id))
	const leave = onScreen.subscribe(() => {})

	await waitFor(() => expect(cachedParts(shy)).toEqual([]))
	await waitFor(() => expect(onScreen.getCurrentResult().isPending).toBe(false))
	expect(cachedParts(other)).toEqual(PARTS)
	leave()
})

test('a block made on another phone drops every part', async () => {
	const { me, shy, other } = await afterVisits()
	await me.call(blockPlayer, { body: { playerId: shy.id } })
	await waitFor(() => expect(cachedParts(shy)).toEqual([]))
	expect(cachedParts(other)).toEqual(PARTS)
})
