import { eq, sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
import { releaseFiles } from '#platform/media/release'
import { notFound } from '#platform/refusal'
import { packs } from '#schema/library'

export async function markPackHidden(tx: Tx, packId: string): Promise<void> {
	const hidden = await tx
		.update(packs)
		.set({ status: 'hidden' })
		.where(eq(packs.id, packId))
		.returning({ id: packs.id })
	if (hidden.length === 0) throw notFound('pack')
}

/** Ends a player's authorship, removes their packs' files and withdraws those that might be public. */
export async function disownPacks(tx: Tx, authorId: string): Promise<void> {
	const theirs = await tx
		.select()
		.from(packs)
		.where(eq(packs.authorId, authorId))
		.for('no key update')
	await tx.rows(sql`
		update packs set author_id = null, cover_key = null, archive_key = null, archive_bytes = 0,
			skipped = '[]', guessed_encodings = '[]', rejection_reason = null,
			status = case when status in ('published', 'pending') then 'withdrawn' else status end
		where author_id = ${authorId}`)
	for (const { coverKey, archiveKey } of theirs) releaseFiles(tx, coverKey, archiveKey)
}
