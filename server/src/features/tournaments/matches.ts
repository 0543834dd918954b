import { drawBracket, isBye, settleBracket } from '@rhythm/core/rules/bracket'
import { and, eq, isNull } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { entries, matches, tournaments } from '#schema/tournaments'
import { reviseTournament } from './lock'

type MatchRow = typeof matches.$inferSelect

export async function createMatches(tx: Tx, tournamentId: string, seeds: number): Promise<void> {
	const drawn = drawBracket(seeds).map((match) => ({ ...match, tournamentId }))
	if (drawn.length > 0) await tx.insert(matches).values(drawn)
}

export function countUndecided(tx: Tx, tournamentId: string): Promise<number> {
	return tx.$count(
		matches,
		and(eq(matches.tournamentId, tournamentId), isNull(matches.winnerSeed)),
	)
}

/** Brings a locked tournament's bracket up to date, and gives the number of results that it voids. */
export async function settleMatches(tx: Tx, tournamentId: string): Promise<number> {
	const stored = await tx
		.select()
		.from(matches)
		.where(eq(matches.tournamentId, tournamentId))
		.orderBy(matches.round, matches.slot)
	const absent = await tx
		.select({ seed: entries.seed })
		.from(entries)
		.where(and(eq(entries.tournamentId, tournamentId), eq(entries.active, false)))
	const settled = settleBracket(stored, new Set(absent.flatMap(({ seed }) => seed ?? [])))

	let voided = 0
	for (const [index, match] of settled.entries()) {
		if (match === stored[index]) continue
		if (stored[index]?.winnerSeed) voided++
		const { seedA, seedB, winnerSeed, walkover } = match
		await tx
			.update(matches)
			.set({ seedA, seedB, winnerSeed, walkover })
			.where(eq(matches.id, match.id))
	}
	return voided
}

async function loadMatch(tx: Tx, id: string): Promise<MatchRow> {
	const [match] = await tx.select().from(matches).where(eq(matches.id, id))
	if (!match) throw notFound('match')
	return match
}

/** The seed of a player who may be named the winner of this match. */
async function requireContender(tx: Tx, match: MatchRow, playerId: string): Promise<number> {
	const [entry] = await tx
		.select()
		.from(entries)
		.where(and(eq(entries.tournamentId, match.tournamentId), eq(entries.playerId, playerId)))
	if (!entry?.seed || ![match.seedA, match.seedB].includes(entry.seed))
		throw new Refusal(409, 'not_in_match', 'That player is not in this match.', 'playerId')
	if (!isBye(match) && (match.seedA === null || match.seedB === null))
		throw new Refusal(409, 'match_not_ready', 'This match still waits for an earlier winner.')
	if (!entry.active && entry.seed !== match.winnerSeed)
		throw new Refusal(409, 'entrant_suspended', 'That player is suspended.', 'playerId')
	return entry.seed
}

export async function enterWinner(
	tx: Tx,
	matchId: string,
	playerId: string,
): Promise<{ tournamentId: string; clearedResults: number }> {
	const { tournamentId } = await loadMatch(tx, matchId)
	await reviseTournament(tx, tournamentId)
	// Read again: it may have changed while this waited for the lock.
	const match = await loadMatch(tx, matchId)
	const winnerSeed = await requireContender(tx, match, playerId)
	if (winnerSeed === match.winnerSeed) return { tournamentId, clearedResults: 0 }

	await tx.update(matches).set({ winnerSeed, walkover: false }).where(eq(matches.id, matchId))
	const clearedResults = await settleMatches(tx, tournamentId)
	// A correction can leave a finished tournament with matches to play again.
	if ((await countUndecided(tx, tournamentId)) > 0)
		await tx
			.update(tournaments)
			.set({ status: 'bracket' })
			.where(eq(tournaments.id, tournamentId))
	return { tournamentId, clearedResults }
}
