import { eq, sql } from 'drizzle-orm'
import type { Tx } from '#platform/database/db'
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

/** Ends a player's authorship, and withdraws those of their packs that were or might be public. */
export async function disownPacks(tx: Tx, authorId: string): Promise<void> {
	await tx.rows(sql`
		update packs set author_id = null,
			status = case when status in ('published', 'pending') then 'withdrawn' else status end
		where author_id = ${authorId}`)
}
