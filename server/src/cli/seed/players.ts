import type { GameType } from '@rhythm/core/contract/fields'
import { sql } from 'drizzle-orm'
import { nameColumns } from '#features/accounts/names'
import { before, DAY, MINUTE } from '#platform/clock'
import { list, type Tx } from '#platform/database/db'
import { mintToken } from '#platform/tokens'
import { profiles, sessions, users } from '#schema/accounts'
import { friendships } from '#schema/friends'
import { presence } from '#schema/presence'
import { insertAll } from './bulk-load'
import type { Names } from './names'
import { pickPlace } from './places'
import type { Random } from './random'
import { pickSkill } from './scores'

const DEVICE_LOTS: GameType[] = ['pad', 'pad', 'pad', 'keyboard', 'keyboard', 'touch']

export interface GeneratedPlayer {
	id: string
	/** From 1, in the order of the ids. */
	number: number
	/** How far through the world's players this one is, from 0 to 1. */
	position: number
	email: string
	displayName: string
	avatarKey: string | null
	country: string
	region: string
	skill: number
	/** Of the player's usual device. */
	gameType: GameType
	lastSeenAt: Date
}

export function makePlayer(
	random: Random,
	names: Names,
	{
		index,
		total,
		now,
		avatarKey = null,
	}: { index: number; total: number; now: Date; avatarKey?: string | null },
): GeneratedPlayer {
	const position = index / total
	const place = pickPlace(random)
	return {
		id: random.id(position),
		number: index + 1,
		position,
		email: `player${index + 1}@example.invalid`,
		displayName: names.next(place.country),
		avatarKey,
		...place,
		skill: pickSkill(random),
		gameType: random.pick(DEVICE_LOTS),
		lastSeenAt: before(now, 10 * MINUTE + Math.floor(random.fraction() ** 2 * 30 * DAY)),
	}
}

/** The accounts have no password, and addresses that cannot receive mail. */
export async function insertPlayers(
	tx: Tx,
	players: readonly GeneratedPlayer[],
	createdAt: Date,
): Promise<void> {
	await insertAll(
		tx,
		users,
		players.map(({ id, email }) => ({ id, email, createdAt })),
	)
	await insertAll(
		tx,
		profiles,
		players.map(({ id, displayName, avatarKey, country, region }) => ({
			playerId: id,
			...nameColumns(displayName),
			avatarKey,
			country,
			region,
		})),
	)
	await insertAll(
		tx,
		presence,
		players.map(({ id, lastSeenAt }) => ({ playerId: id, lastSeenAt })),
	)
}

/** Seats the players in a ring, each a friend of the nearest on both sides. */
export async function befriend(
	tx: Tx,
	players: readonly GeneratedPlayer[],
	friendsEach: number,
	createdAt: Date,
): Promise<void> {
	await tx.rows(sql`
		with ring as (
			select * from unnest(${list(players.map(({ id }) => id))}::uuid[]) with ordinality as ring (id, seat)
		)
		insert into ${friendships} (player_id, other_id, status, created_at)
		select one.id, other.id, 'accepted', ${createdAt.toISOString()}
		from ring as one join ring as other on one.seat <> other.seat
		where least(abs(one.seat - other.seat), ${players.length} - abs(one.seat - other.seat))
			<= ${Math.floor(friendsEach / 2)}
		order by 1, 2`)
}

export async function signIn(
	tx: Tx,
	players: readonly GeneratedPlayer[],
	createdAt: Date,
): Promise<(GeneratedPlayer & { token: string })[]> {
	const minted = players.map((player) => ({ player, ...mintToken('session') }))
	await insertAll(
		tx,
		sessions,
		minted.map(({ player, tokenHash }) => ({ playerId: player.id, tokenHash, createdAt })),
	)
	return minted.map(({ player, token }) => ({ ...player, token }))
}
