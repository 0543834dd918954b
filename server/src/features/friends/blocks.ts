import type { PlayerCard } from '@rhythm/core/contract/player'
import { and, desc, eq, or } from 'drizzle-orm'
import type { Db, Tx } from '#platform/database/db'
import { Refusal } from '#platform/refusal'
import { toCard } from '#queries/cards'
import { profiles } from '#schema/accounts'
import { blocks } from '#schema/friends'
import { blockChanged, blockListChanged } from './events'
import { announcePair, endFriendship, notAvailable, type Pair } from './friendships'

async function hasBlocked(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
	const match = and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))
	return (await db.$count(blocks, match)) > 0
}

export async function isBlockedEitherWay(db: Db, { playerId, otherId }: Pair): Promise<boolean> {
	return (await hasBlocked(db, playerId, otherId)) || hasBlocked(db, otherId, playerId)
}

export async function requireNoBlock(tx: Tx, { playerId, otherId }: Pair): Promise<void> {
	if (await hasBlocked(tx, playerId, otherId)) {
		throw new Refusal(409, 'you_blocked', 'You have blocked this player. Unblock them first.')
	}
	if (await hasBlocked(tx, otherId, playerId)) throw notAvailable()
}

function announceBlock(tx: Tx, pair: Pair): void {
	announcePair(tx, pair, blockChanged)
	tx.announce(blockListChanged({ playerId: pair.playerId }))
}

export async function addBlock(
	tx: Tx,
	pair: Pair,
	{ now, maxBlocks }: { now: Date; maxBlocks: number },
): Promise<void> {
	const { playerId, otherId } = pair
	if (await hasBlocked(tx, playerId, otherId)) return
	if ((await tx.$count(blocks, eq(blocks.blockerId, playerId))) >= maxBlocks) {
		throw new Refusal(409, 'too_many_blocks', `You can block ${maxBlocks} players at most.`)
	}
	await tx.insert(blocks).values({ blockerId: playerId, blockedId: otherId, createdAt: now })
	await endFriendship(tx, pair)
	announceBlock(tx, pair)
}

export async function liftBlock(tx: Tx, pair: Pair): Promise<void> {
	const lifted = await tx
		.delete(blocks)
		.where(and(eq(blocks.blockerId, pair.playerId), eq(blocks.blockedId, pair.otherId)))
		.returning()
	if (lifted.length > 0) announceBlock(tx, pair)
}

export async function loadBlocked(db: Db, playerId: string): Promise<{ player: PlayerCard }[]> {
	const rows = await db
		.select({
			playerId: profiles.playerId,
			displayName: profiles.displayName,
			avatarKey: profiles.avatarKey,
		})
		.from(blocks)
		.innerJoin(profiles, eq(profiles.playerId, blocks.blockedId))
		.where(eq(blocks.blockerId, playerId))
		.orderBy(desc(blocks.createdAt), blocks.blockedId)
	return rows.map((row) => ({ player: toCard(row) }))
}

export async function eraseBlocks(tx: Tx, playerId: string): Promise<void> {
	const erased = await tx
		.delete(blocks)
		.where(or(eq(blocks.blockerId, playerId), eq(blocks.blockedId, playerId)))
		.returning()
	for (const { blockerId } of erased) tx.announce(blockListChanged({ playerId: blockerId }))
}
