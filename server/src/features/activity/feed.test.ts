import { deleteMe } from '@rhythm/core/contract/accounts'
import { FEED_SCOPES, listActivity } from '@rhythm/core/contract/activity'
import { PLAYS_PER_FRAME } from '@rhythm/core/contract/feed-frames'
import { VISIBILITIES } from '@rhythm/core/contract/fields'
import { blockPlayer } from '@rhythm/core/contract/friends'
import { beforeEach, expect, test } from 'vitest'
import { hidePack, hidePlay } from '#flows/hide-scores'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { encodeCursor } from '#platform/cursor'
import { feedOf, openFeed } from '#test/feed'
import { befriend, changeSettings, comeOnline, ping, takeFrames } from '#test/friends'
import { useServer } from '#test/use-server'
import { maySeeStatus } from '#visibility/rules'

const server = await useServer()
const { db, transact, jobs } = server.platform
const [chart] = await server.charts(10)
// Frames then go out only when a test passes time.
await jobs.stop()
beforeEach(() => db.execute('update plays set hidden = true'))

async function gamer() {
	const player = await server.player()
	const game = await server.game(player)
	return Object.assign(player, { play: (chartId = chart.id) => game.play(chartId, 900_000) })
}
const block = (blocker, { id }) => blocker.call(blockPlayer, { body: { playerId: id } })

test('the feed pages through plays, newest first, for friends or for everyone', async () => {
	const [viewer, stranger, ...friends] = await Promise.all([1, 2, 3, 4].map(gamer))
	await befriend(viewer, ...friends)
	const made = []
	for (const player of [viewer, stranger, ...friends, friends[0], friends[0], stranger, viewer])
		made.unshift({ player, id: await player.play() })

	const idsOf = (plays) => plays.map(({ id }) => id)
	expect(await feedOf(viewer, 'everyone')).toEqual(idsOf(made))
	expect(await feedOf(viewer, 'friends')).toEqual(
		idsOf(made.filter(({ player }) => player !== stranger)),
	)
	expect((await viewer.call(listActivity)).rows[1]).toMatchObject({
		player: { id: stranger.id },
		chartId: chart.id,
		chart: { title: 'Song 1', difficulty: 10 },
		score: 900_000,
		grade: 'A',
	})
})

test('with more friends than a page holds, ties and hidden friends lose no play', async () => {
	const viewer = await server.player()
	await db.execute(`
		with made as (
			insert into users (created_at) select now() from generate_series(1, 130) returning id
		), named as (
			insert into profiles (player_id, display_name, name_key, search_key, country, region, appear_offline)
			select id, id, id, id, 'US', 'US-CA', row_number() over () > 70 from made returning *
		), tied as (
			insert into friendships (player_id, other_id, status, created_at)
			select '${viewer.id}', id, 'accepted', now() from made
		)
		insert into plays (id, player_id, chart_id, played_at, score, on_pad, audience)
		select gen_random_uuid(), player_id, '${chart.id}',
			now() - n * interval '1 hour' + appear_offline::int * interval '1 minute', 1, true, 2
		from named, generate_series(1, 2) as n`)
	const all = await feedOf(viewer, 'everyone', 100)
	expect(all).toHaveLength(140)
	expect(await feedOf(viewer, 'friends', 50)).toEqual(all)
})

test('under every setting, lists and frames follow the rule for online status', async () => {
	const [player, friend, stranger, blocked, blocker] = await Promise.all(
		[1, 2, 3, 4, 5].map(gamer),
	)
	await befriend(player, friend)
	await block(player, blocked)
	await block(blocker, player)
	const views = []
	for (const [viewer, relation] of [
		[player, 'self'],
		[friend, 'friend'],
		[stranger, 'stranger'],
		[blocked, 'blocked'],
		[blocker, 'blocked'],
	]) {
		for (const scope of FEED_SCOPES)
			views.push({ viewer, relation, scope, live: await openFeed(server, viewer, scope) })
	}
	const everySetting = VISIBILITIES.flatMap((profileVisibility) =>
		VISIBILITIES.map((onlineVisibility) => ({
			profileVisibility,
			onlineVisibility,
			appearOffline: false,
		})),
	)
	everySetting.push({ ...everySetting[0], appearOffline: true }, everySetting[0])

	const made = []
	for (const settings of everySetting) {
		await changeSettings(player, settings)
		made.unshift({ id: await player.play(), then: settings })
		for (const { viewer, relation, scope, live } of views) {
			const sees = (privacy) =>
				maySeeStatus(privacy, relation) && (scope === 'everyone' || relation !== 'stranger')
			expect(await live.frames()).toEqual(sees(settings) ? [[made[0].id]] : [])
			expect(await feedOf(viewer, scope, 50)).toEqual(
				made.filter(({ then }) => sees(then) && sees(settings)).map(({ id }) => id),
			)
		}
	}
}, 120_000)

test('hidden plays take no room on a page or in a frame, and make no cursor', async () => {
	const [viewer, seen, hidden] = await Promise.all([1, 2, 3].map(gamer))
	await befriend(viewer, seen, hidden)
	await changeSettings(hidden, { appearOffline: true })
	const live = await openFeed(server, viewer, 'everyone')
	await hidden.play()
	const shown = [await seen.play(), await seen.play()].reverse()
	const pages = () =>
		Promise.all(
			FEED_SCOPES.flatMap((scope) =>
				[1, 2].map((limit) => viewer.call(listActivity, { query: { scope, limit } })),
			),
		)
	const before = await pages()
	expect(before.map(({ next }) => next !== null)).toEqual([true, false, true, false])
	for (let count = 0; count <= PLAYS_PER_FRAME; count++) await hidden.play()
	expect(await pages()).toEqual(before)
	expect(await live.frames()).toEqual([shown])
})

test('frames are batched, put friends before strangers, and go only to open feeds', async () => {
	const [viewer, friend, stranger] = await Promise.all([1, 2, 3].map(gamer))
	await befriend(viewer, friend)
	const live = await openFeed(server, viewer, 'everyone')
	const elsewhere = await comeOnline(viewer)
	const ofFriend = await friend.play()
	const others = []
	while (others.length < PLAYS_PER_FRAME + 2) others.unshift(await stranger.play())
	expect(await live.frames()).toEqual([[...others.slice(0, PLAYS_PER_FRAME - 1), ofFriend]])
	expect((await takeFrames(server, elsewhere)).map(({ type }) => type)).not.toContain(
		'feed.plays',
	)

	live.socket.send({ type: 'feed.watch', scope: null })
	await ping(live.socket)
	await friend.play()
	expect(await live.frames()).toEqual([])
})

test.each([
	['play', (tx, { playId }) => hidePlay(tx, playId)],
	['pack', (tx, { packId }) => hidePack(tx, packId)],
	['player', (tx, { player }) => suspendPlayer(tx, player.id)],
])('a hidden %s leaves the feed at once, and a frame that has not gone yet', async (_, hide) => {
	const [viewer, player] = await Promise.all([gamer(), gamer()])
	await befriend(viewer, player)
	const [{ id, packId }] = await server.charts(5)
	const live = await openFeed(server, viewer, 'everyone')
	const playId = await player.play(id)
	expect(await feedOf(viewer, 'friends')).toEqual([playId])
	await transact((tx) => hide(tx, { playId, packId, player }))
	for (const scope of FEED_SCOPES) expect(await feedOf(viewer, scope)).toEqual([])
	expect(await live.frames()).toEqual([])
})

test('plays come back when a suspension is lifted', async () => {
	const [viewer, player] = await Promise.all([gamer(), gamer()])
	const playId = await player.play()
	await transact((tx) => suspendPlayer(tx, player.id))
	await transact((tx) => liftSuspension(tx, player.id))
	expect(await feedOf(viewer, 'everyone')).toEqual([playId])
})

test('deleting an account shows nobody a play that was kept from them', async () => {
	const [viewer, open, shy, blocker, blocked] = await Promise.all([1, 2, 3, 4, 5].map(gamer))
	await changeSettings(open, { appearOffline: true })
	await open.play()
	await changeSettings(open, { appearOffline: false })
	const id = await open.play()
	for (const player of [shy, blocker, blocked]) await player.play()
	await changeSettings(shy, { onlineVisibility: 'friends' })
	await block(blocker, viewer)
	await block(viewer, blocked)
	for (const player of [open, shy, blocker, blocked]) await player.call(deleteMe)
	expect((await viewer.call(listActivity)).rows).toMatchObject([
		{ id, player: { id: null, displayName: 'Deleted player', avatarUrl: null } },
	])
})

test.each([
	{ scope: 'world' },
	{ cursor: 'nonsense' },
	{ cursor: encodeCursor([chart.id]) },
	{ cursor: encodeCursor(['0000-01-01T00:00:00Z', chart.id]) },
	{ cursor: encodeCursor(['9999-12-31T23:59:59-23:00', chart.id]) },
])('%o is refused by name', async (query) => {
	expect(await (await server.player()).send(listActivity, { query })).toMatchObject({
		status: 400,
		body: { field: Object.keys(query)[0] },
	})
})
