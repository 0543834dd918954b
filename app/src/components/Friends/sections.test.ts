import type { Friend, FriendList } from '@rhythm/core/contract/friends'
import { applyFrame, withNobodyOnline } from '@/api/queries/friends/changes'
import { listItems } from './sections'

const NOW = Date.parse('2030-05-01T12:00:00.000Z')
const minutesAgo = (minutes: number) => new Date(NOW - minutes * 60_000).toISOString()
const card = (name: string) => ({ id: name, displayName: name, avatarUrl: null })
const visit = (name: string, minutes: number) => ({ id: name, name, playedAt: minutesAgo(minutes) })

function friend(name: string, details: Partial<Friend> = {}): Friend {
	return { player: card(name), online: false, favourite: false, rating: null, ...details }
}

const LIST: FriendList = {
	friends: [
		friend('Hidden'),
		friend('Émile', { lastSeenAt: minutesAgo(300), rating: 20 }),
		friend('Zed', { online: true, playing: { gameType: 'pad' }, rating: 5 }),
		friend('ミク', { lastSeenAt: minutesAgo(5), arcade: visit('Pier', 12), rating: 3 }),
		friend('ann', { online: true, arcade: visit('Pier', 59) }),
		friend('Bo', { online: true, arcade: visit('Mall', 61), rating: 9 }),
		friend('Star', { favourite: true, lastSeenAt: minutesAgo(900) }),
	],
	incoming: [{ player: card('Asker') }],
	outgoing: [{ player: card('Asked') }],
}

function shown(list: FriendList, view: Partial<Parameters<typeof listItems>[1]> = {}) {
	return listItems(list, { sort: 'recent', name: '', now: NOW, live: true, ...view })
		.map((item) =>
			'section' in item
				? `[${item.section === 'arcade' ? item.arcade.name : item.section} ${item.count}]`
				: item.player.displayName,
		)
		.join(' ')
}

test.each([
	['recent', '[online 2] Zed Bo [Pier 2] ann ミク [offline 3] Star Émile Hidden'],
	['name', '[online 2] Bo Zed [Pier 2] ann ミク [offline 3] Star Émile Hidden'],
	['rank', '[online 2] Bo Zed [Pier 2] ミク ann [offline 3] Star Émile Hidden'],
] as const)('sorts by %s within each section, favourites first', (sort, friends) => {
	expect(shown(LIST, { sort })).toBe(`${friends} [incoming 1] Asker [outgoing 1] Asked`)
})

test.each([
	[' EMI ', '[offline 1] Émile'],
	['ﾐｸ', '[Pier 1] ミク'],
	['asker', '[incoming 1] Asker'],
	['.*', ''],
])('filters by %j whatever its case, accents or width', (name, expected) => {
	expect(shown(LIST, { name })).toBe(expected)
})

test('friends stand under their arcade for an hour, online or not, the busiest arcade first', () => {
	const at = (minutes: number) => shown(LIST, { now: NOW + minutes * 60_000 })
	expect(at(-2)).toContain('[online 1] Zed [Pier 2] ann ミク [Mall 1] Bo [offline 3]')
	expect(at(1)).toContain('[online 3] Zed ann Bo [Pier 1] ミク [offline 3]')
	expect(at(48)).toContain('[online 3] Zed ann Bo [offline 4] Star ミク')
})

test('the friend who has just left leads the offline, after the favourites', () => {
	const left = applyFrame(LIST, {
		type: 'presence.update',
		playerId: 'Zed',
		online: false,
		lastSeenAt: minutesAgo(2),
	})
	expect(shown(left)).toContain('[offline 4] Star Zed Émile')
})

test('a friend who hides keeps nothing of their status, and no other row changes', () => {
	const { friends } = applyFrame(LIST, {
		type: 'presence.update',
		playerId: 'ミク',
		online: false,
	})
	expect(friends.filter((row) => !LIST.friends.includes(row))).toStrictEqual([
		friend('ミク', { rating: 3 }),
	])
})

test('a friend accepted while online is filed under Online, once, however often it is said', () => {
	const change = { state: 'friend', friend: friend('Asker', { online: true }) } as const
	const frames = Array(3).fill({ type: 'friendship.update', playerId: 'Asker', change })
	expect(shown(frames.reduce(applyFrame, LIST), { name: 'asker' })).toBe('[online 1] Asker')
})

test('a status that trails a removal does not bring the friend back', () => {
	const removed = applyFrame(LIST, {
		type: 'friendship.update',
		playerId: 'Bo',
		change: { state: 'none' },
	})
	expect(
		shown(applyFrame(removed, { type: 'presence.update', playerId: 'Bo', online: true })),
	).not.toContain('Bo')
})

test('an old list has nobody online or playing', () => {
	const old = withNobodyOnline(LIST, NOW)
	expect(shown(old, { live: false })).toContain('[unknown 5] Star Bo Zed Émile Hidden')
	expect(old.friends.filter((row) => row.online || row.playing)).toEqual([])
})
