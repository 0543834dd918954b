import { MAX_SECONDS_AGO } from '@rhythm/core/rules/late-plays'
import { and, eq, inArray, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'
import { before, SECOND } from '#platform/clock'
import { type Db, list, type Tx } from '#platform/database/db'
import { batchOf, sweepRows } from '#platform/database/sweep'
import { notFound } from '#platform/refusal'
import { gameSessions } from '#schema/games'
import { dropCodesDecidedBy } from './codes'
import { gamesChanged, playingChanged } from './events'

/*
 * A sign-in ends in one of three ways, which differ in the late plays that its token still takes.
 * One that idled out takes those made before the idle limit, and each of them puts the limit off.
 * One that was ended also takes none made after its end. One that was revoked takes none at all.
 */

/** Gives how many sign-ins met the condition, whether or not they had ended already. */
async function signOutWhere(
	tx: Tx,
	condition: SQL | undefined,
	changes: PgUpdateSetSource<typeof gameSessions> = {},
): Promise<number> {
	const { id, playerId, signedIn, live } = gameSessions
	const found = await tx
		.select({ id, playerId, signedIn, live })
		.from(gameSessions)
		.where(condition)
		.orderBy(id)
		.for('update')
	if (found.length === 0) return 0
	const ids = found.map((session) => session.id)
	await tx
		.update(gameSessions)
		.set({ ...changes, signedIn: false, live: false, chartId: null })
		.where(sql`${id} = any(${list(ids)})`)
	for (const session of found) {
		if (session.signedIn) tx.announce(gamesChanged({ playerId: session.playerId }))
		if (session.live)
			tx.announce(playingChanged({ playerId: session.playerId, started: false }))
	}
	return found.length
}

function revokeWhere(tx: Tx, condition: SQL | undefined): Promise<number> {
	return signOutWhere(tx, condition, { tokenHash: null })
}

function endWhere(tx: Tx, condition: SQL | undefined, now: Date): Promise<number> {
	return signOutWhere(tx, condition, { endedAt: sql`coalesce(${gameSessions.endedAt}, ${now})` })
}

function isOwn(playerId: string, id: string): SQL | undefined {
	return and(eq(gameSessions.id, id), eq(gameSessions.playerId, playerId))
}

function hasIdledOut(now: Date): SQL {
	return sql`${gameSessions.signedIn} and ${lte(gameSessions.idleAt, now)}`
}

export async function endOwnGameSession(
	tx: Tx,
	playerId: string,
	id: string,
	now: Date,
): Promise<void> {
	if ((await endWhere(tx, isOwn(playerId, id), now)) === 0) throw notFound('game sign-in')
}

/** For "This wasn't me". */
export async function revokeOwnGameSession(tx: Tx, playerId: string, id: string): Promise<void> {
	if ((await revokeWhere(tx, isOwn(playerId, id))) === 0) throw notFound('game sign-in')
}

/** Ends one that has idled out too, so that no late play can carry it into the next player's turn. */
export async function endGameSessionOn(tx: Tx, deviceId: string, now: Date): Promise<void> {
	await endWhere(tx, and(eq(gameSessions.deviceId, deviceId), isNull(gameSessions.endedAt)), now)
}

export async function revokeGameSessionsOn(tx: Tx, deviceId: string): Promise<void> {
	await revokeWhere(tx, eq(gameSessions.deviceId, deviceId))
}

/** Revokes all of the player's play tokens, and the approvals that could still become one. */
export async function endGameSessionsOf(tx: Tx, playerId: string): Promise<void> {
	await dropCodesDecidedBy(tx, playerId)
	await revokeWhere(
		tx,
		and(eq(gameSessions.playerId, playerId), isNotNull(gameSessions.tokenHash)),
	)
}

/** For an account that is being deleted. */
export async function eraseGameSessions(tx: Tx, playerId: string): Promise<void> {
	await tx.delete(gameSessions).where(eq(gameSessions.playerId, playerId))
}

export async function endIdleGameSessions(tx: Tx, now: Date): Promise<void> {
	await signOutWhere(tx, batchOf(gameSessions, hasIdledOut(now)))
}

/** Does for these sign-ins at once what `endIdleGameSessions` would do shortly. */
export async function endIfIdle(tx: Tx, ids: string[], now: Date): Promise<void> {
	await signOutWhere(tx, and(inArray(gameSessions.id, ids), hasIdledOut(now)))
}

/** Forgets the sign-ins whose every play would now come too late. */
export async function sweepEndedGameSessions(db: Db, now: Date): Promise<void> {
	const { signedIn, endedAt, idleAt } = gameSessions
	const oldestPlay = before(now, MAX_SECONDS_AGO * SECOND)
	await sweepRows(
		db,
		gameSessions,
		sql`not ${signedIn} and least(${endedAt}, ${idleAt}) < ${oldestPlay}`,
	)
}
