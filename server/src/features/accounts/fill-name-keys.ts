import { isNull, sql } from 'drizzle-orm'
import { list, type Tx } from '#platform/database/db'
import { lockKeys } from '#platform/database/lock-keys'
import type { Platform } from '#platform/platform'
import { profiles } from '#schema/accounts'
import { nameColumns } from './names'

const BATCH = 10_000

async function fillBatch(tx: Tx): Promise<number> {
	await lockKeys(tx, ['fill name keys'])
	const names = await tx
		.select({ playerId: profiles.playerId, displayName: profiles.displayName })
		.from(profiles)
		.where(isNull(profiles.skeleton))
		.limit(BATCH)
	const rows = names.map(({ playerId, displayName }) => ({
		playerId,
		...nameColumns(displayName),
	}))
	const column = (name: keyof (typeof rows)[number]): ReturnType<typeof list> =>
		list(rows.map((row) => row[name]))
	await tx.rows(sql`
		update profiles set search_key = keys.search_key, skeleton = keys.skeleton,
			folded_skeleton = keys.folded_skeleton
		from unnest(
			${column('playerId')}::uuid[], ${column('searchKey')}::text[],
			${column('skeleton')}::text[], ${column('foldedSkeleton')}::text[]
		) as keys (player_id, search_key, skeleton, folded_skeleton)
		where profiles.player_id = keys.player_id`)
	return rows.length
}

/** Finishes an upgrade. A migration cannot work these keys out, since SQL lacks Unicode's data. */
export async function fillNameKeys({ transact, log }: Platform): Promise<void> {
	let filled = 0
	while ((await transact(fillBatch)) === BATCH) {
		filled += BATCH
		log.info({ filled }, 'indexing names')
	}
}
