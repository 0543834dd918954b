import { setImmediate } from 'node:timers/promises'
import type { NewSong } from '@rhythm/core/contract/library'
import { and, eq, inArray, lt, notExists, sql } from 'drizzle-orm'
import { before, HOUR } from '#platform/clock'
import { only, type Tx } from '#platform/database/db'
import type { Platform } from '#platform/platform'
import { charts, packs, songs } from '#schema/library'
import { insertSongs } from './create-pack'

/*
 * The embedded database serves one transaction at a time, and storing a large pack takes seconds. So
 * its songs go a few at a time into a draft, which is a pack that no list holds and whose id nobody
 * is told. One short transaction then hands them all to the real pack.
 */

const ROWS_STORED_AT_ONCE = 300
const SONGS_SWEPT_AT_ONCE = 10
/** Far longer than any upload takes to store. */
const DRAFT_LIFETIME = HOUR

/** A song costs about as much as three charts, because of its search index. */
function countFitting(waiting: NewSong[]): number {
	let rows = 0
	const last = waiting.findIndex(
		(song) => (rows += song.charts.length + 3) >= ROWS_STORED_AT_ONCE,
	)
	return last < 0 ? waiting.length : last + 1
}

/** Gives the draft's id. A draft that no pack takes is swept. */
export async function storeDraft(
	{ db, transact, clock }: Platform,
	newSongs: NewSong[],
	official: boolean,
): Promise<string> {
	const blank = { title: '', searchKey: '', status: 'withdrawn', isDraft: true } as const
	const draft = only(
		await db
			.insert(packs)
			.values({ ...blank, official, createdAt: clock.now() })
			.returning(),
	)
	const waiting = [...newSongs]
	while (waiting.length > 0) {
		const position = newSongs.length - waiting.length
		const some = waiting.splice(0, countFitting(waiting))
		await transact((tx) => insertSongs(tx, draft, some, position))
		// The embedded database never yields to the event loop by itself.
		await setImmediate()
	}
	return draft.id
}

/** Gives a pack the draft's songs. Any that it had go to the draft, to be swept with it. */
export async function takeDraft(tx: Tx, packId: string, draftId: string): Promise<void> {
	await tx
		.update(songs)
		.set({
			packId: sql`case pack_id when ${packId} then ${draftId}::uuid else ${packId}::uuid end`,
		})
		.where(inArray(songs.packId, [packId, draftId]))
	const isEmpty = notExists(tx.select().from(songs).where(eq(songs.packId, draftId)))
	await tx.delete(packs).where(and(eq(packs.id, draftId), isEmpty))
}

async function sweepSomeOf(tx: Tx, draftId: string): Promise<void> {
	const some = await tx
		.select({ id: songs.id })
		.from(songs)
		.where(eq(songs.packId, draftId))
		.limit(SONGS_SWEPT_AT_ONCE)
	const songIds = some.map(({ id }) => id)
	await tx.delete(charts).where(inArray(charts.songId, songIds))
	await tx.delete(songs).where(inArray(songs.id, songIds))
	if (some.length < SONGS_SWEPT_AT_ONCE) await tx.delete(packs).where(eq(packs.id, draftId))
}

export async function sweepDrafts(
	{ transact, clock }: Platform,
	stopped: AbortSignal,
): Promise<void> {
	const isLeftOver = and(
		sql`${packs.isDraft}`,
		lt(packs.createdAt, before(clock.now(), DRAFT_LIFETIME)),
	)
	while (!stopped.aborted) {
		const found = await transact(async (tx) => {
			const [draft] = await tx
				.select({ id: packs.id })
				.from(packs)
				.where(isLeftOver)
				.limit(1)
				.for('update', { skipLocked: true })
			if (draft) await sweepSomeOf(tx, draft.id)
			return draft !== undefined
		})
		if (!found) return
		await setImmediate()
	}
}
