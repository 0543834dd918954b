import { createArcadeEvent } from '@rhythm/core/contract/arcades'
import { leaveGroup } from '@rhythm/core/contract/chat'
import { blockPlayer, requestFriend } from '@rhythm/core/contract/friends'
import { correctChartDifficulty } from '@rhythm/core/contract/library'
import { listPendingPacks, rejectPack } from '@rhythm/core/contract/pack-sharing'
import { enterTournament } from '@rhythm/core/contract/tournaments'
import { say, startChat, talker } from '../../server/test/chat'
import { befriend, changeSettings } from '../../server/test/friends'
import { pendingPack, publishedPack } from '../../server/test/packs'
import { report, resolve } from '../../server/test/reports'
import type { TestServer } from '../../server/test/server'
import { TestTournament } from '../../server/test/tournaments'
import type { Player } from '../../server/test/world'
import type { Tab } from '../support/app'
import type { Guide } from '../tour/guide'
import type { List } from './table'
import type { ListWorld } from './world'

type Row = List<ListWorld>
type Scene = ListWorld & { server: TestServer }
type TestID = string | RegExp

const tap =
	(...testIDs: TestID[]) =>
	(guide: Guide) =>
		guide.tap(...testIDs)
const backAndTap =
	(...testIDs: TestID[]) =>
	(guide: Guide) =>
		guide.back().then(() => guide.tap(...testIDs))

function adaIsRenamed(displayName: string): Pick<Row, 'change' | 'gains'> {
	return { change: ({ ada }) => changeSettings(ada, { displayName }), gains: displayName }
}

function scores(game: 'mine' | 'adas', score: number): Pick<Row, 'change' | 'gains'> {
	return {
		change: ({ games, chartIds }) => games[game].play(chartIds.at(-1)!, score),
		gains: score.toLocaleString('en'),
	}
}

function someone(
	displayName: string,
	act: (newcomer: Player, scene: Scene) => Promise<unknown>,
): Pick<Row, 'change' | 'gains'> {
	return {
		change: async (scene) => act(await scene.server.player({ displayName }), scene),
		gains: displayName,
	}
}

const home: Row[] = [
	{ testID: 'home', ...scores('adas', 911_111) },
	{ testID: 'now-playing', reach: tap('open-now-playing'), ...scores('mine', 922_222) },
	{
		testID: 'sessions',
		reach: tap('close-now-playing', 'open-my-profile', 'latest-sessions-heading'),
		...scores('mine', 100_000),
		gains: '2 plays',
	},
	{
		testID: 'session-screen',
		reach: tap(/^session-[\da-f]{8}/),
		...scores('mine', 933_333),
	},
]

const settings: Row[] = [
	{
		testID: 'games-signed-in',
		reach: tap('open-settings', 'open-games'),
		change: async ({ server, me }) => server.game(me, await server.device({ name: 'Attic' })),
		gains: 'Attic',
	},
	{
		testID: 'blocked-players',
		reach: backAndTap('open-blocked'),
		...someone('Pest', ({ id }, { me }) => me.call(blockPlayer, { body: { playerId: id } })),
	},
	{
		testID: 'report-queue',
		reach: backAndTap('open-moderation'),
		...someone('Troll', ({ id }, { ada }) => report(ada, 'user', id)),
	},
	{
		testID: 'suspended-list',
		reach: tap('moderation-tab-suspended'),
		...someone('Cheat', async ({ id }, { ada, colleague }) =>
			resolve(colleague, await report(ada, 'user', id), 'suspend'),
		),
	},
	{
		testID: 'action-log',
		reach: tap('moderation-tab-log'),
		...someone('Harmless', async ({ id }, { ada, colleague }) =>
			resolve(colleague, await report(ada, 'user', id), 'dismiss'),
		),
	},
	{
		testID: 'pending-packs',
		reach: tap('moderation-tab-reports', 'open-pending-packs'),
		change: ({ bo }) => pendingPack(bo, { title: 'Fresh Steps' }),
		gains: 'Fresh Steps',
	},
	{
		testID: 'pack-review',
		reach: tap('shared-pack-row'),
		async change({ colleague }) {
			const [params] = (await colleague.call(listPendingPacks, { query: {} })).rows
			await colleague.call(rejectPack, { params: params!, body: { reason: 'No audio.' } })
		},
		gains: 'No audio.',
	},
]

const rankings: Row[] = [
	{ testID: 'ranking-list', ...adaIsRenamed('Ada Ranked') },
	{ testID: 'profile', reach: tap('ranking-row'), ...adaIsRenamed('Ada Profiled') },
	{ testID: 'best-scores', reach: tap('profile-bests'), ...scores('adas', 911_111) },
	{ testID: 'compare', reach: backAndTap('open-compare'), ...scores('adas', 922_222) },
	{ testID: 'rating', reach: backAndTap('open-rating'), ...scores('adas', 933_333) },
	{ testID: 'leaderboard-list', reach: tap('counted-score'), ...scores('adas', 944_444) },
]

const songs: Row[] = [
	{
		testID: 'my-packs',
		reach: tap('open-my-packs'),
		change: ({ me }) => pendingPack(me, { title: 'My Own' }),
		gains: 'My Own',
	},
	{
		testID: 'pack-list',
		reach: (guide) => guide.back(),
		change: ({ bo, colleague }) => publishedPack(bo, colleague, { title: 'Fresh Steps' }),
		gains: 'Fresh Steps',
	},
	{
		testID: 'pack',
		reach: (guide) => guide.find('pack-list').getByText('Garage Tapes').click(),
		...adaIsRenamed('Ada Author'),
	},
	{
		testID: 'song',
		reach: tap('song-row'),
		change: ({ colleague, pack }) =>
			colleague.call(correctChartDifficulty, {
				params: pack.songs[0]!.charts[0]!,
				body: { difficulty: 27 },
			}),
		gains: '27',
	},
	{
		testID: 'chart-list',
		reach: (guide) => guide.openTab('songs').then(() => guide.tap('songs-tab-charts')),
		change: ({ server }) => server.charts({ gameType: 'touch', difficulty: 1 }),
		gains: 'Touch',
	},
	{
		// The server now answers 404, which must replace the saved scores.
		testID: 'leaderboard-list',
		async reach(guide) {
			await guide.find('chart-list').getByText('Song 2').click()
		},
		change: async ({ bo, colleague, officialPackId }) =>
			resolve(colleague, await report(bo, 'pack', officialPackId), 'hide'),
		loses: 'Bo Rival',
	},
]

const compete: Row[] = [
	{
		testID: 'tournament-list',
		async change(scene) {
			scene.cups.push(
				await TestTournament.announce(scene.server, scene.chartIds, 'Winter Cup'),
			)
		},
		gains: 'Winter Cup',
	},
	{
		testID: 'tournament',
		reach: tap('tournament-row'),
		async change({ cups: [cup], bo }) {
			await cup!.advance()
			await bo.call(enterTournament, { params: cup!.params })
		},
		gains: 'Bo Rival',
	},
	{
		testID: 'arcade-list',
		reach: backAndTap('compete-tab-arcades'),
		change: ({ server }) => server.arcade('Zone One'),
		gains: 'Zone One',
	},
	{
		testID: 'machine-list',
		reach: tap('arcade-row'),
		change: ({ server, arcadeId }) => server.device({ name: 'Corner cabinet', arcadeId }),
		gains: 'Corner cabinet',
	},
	{
		testID: 'event-list',
		reach: tap('arcade-tab-events'),
		change: ({ server, arcadeId }) =>
			server.operator.call(createArcadeEvent, {
				params: { id: arcadeId },
				body: { title: 'Free play', startsAt: '2099-01-01T18:00:00Z' },
			}),
		gains: 'Free play',
	},
	{ testID: 'board-list', reach: tap('arcade-tab-boards'), ...adaIsRenamed('Ada Holder') },
	{ testID: 'arcade-board', reach: tap(/^best-/), ...adaIsRenamed('Ada Local') },
]

const friends: Row[] = [
	{ testID: 'friends', ...someone('Cyd', (cyd, { me }) => befriend(me, cyd)) },
	{
		testID: 'requests',
		async reach(guide, { me, colleague }) {
			await colleague.call(requestFriend, { body: { playerId: me.id } })
			await guide.tap('open-requests')
		},
		...someone('Asker', (asker, { me }) =>
			asker.call(requestFriend, { body: { playerId: me.id } }),
		),
	},
	{
		testID: 'found-players',
		async reach(guide) {
			await backAndTap('open-find-players')(guide)
			await guide.find('player-search').fill('Ada')
		},
		...someone('Ada Second', async () => undefined),
	},
	{
		testID: 'conversations',
		reach: backAndTap('open-conversations'),
		async change({ server, me }) {
			const writer = await talker(server)
			await say(writer.socket, await startChat(writer, me), 'Nice score')
		},
		gains: 'Nice score',
	},
	{
		testID: 'member-choices',
		reach: tap('new-conversation'),
		...someone('Dee', (dee, { me }) => befriend(me, dee)),
	},
	{
		testID: 'messages',
		reach: (guide, { groupId }) => backAndTap(`conversation-${groupId}`)(guide),
		change: ({ ada, groupId }) => say(ada.socket, groupId, 'Saturday?'),
		gains: 'Saturday?',
	},
	{
		testID: 'chat-members',
		reach: tap('chat-people'),
		change: ({ bo, groupId }) => bo.call(leaveGroup, { params: { id: groupId } }),
		loses: 'Bo Rival',
	},
]

/** Each walk starts on a tab of a new app, and visits its lists in order. */
export const WALKS: { name: string; tab: Tab; lists: Row[] }[] = [
	{ name: 'Home', tab: 'home', lists: home },
	{ name: 'Settings', tab: 'home', lists: settings },
	{ name: 'Rankings', tab: 'rankings', lists: rankings },
	{ name: 'Songs', tab: 'songs', lists: songs },
	{ name: 'Compete', tab: 'compete', lists: compete },
	{ name: 'Friends', tab: 'friends', lists: friends },
]
