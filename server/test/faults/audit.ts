import { statSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'
import { openPlatform } from '#platform/platform'
import { loadSettings } from '#platform/settings'
import { startCli } from '../cli'
import type { ServeProcess } from '../serve-process'
import { KINDS, METERS, SONGS_PER_PACK, type Traffic } from './traffic'

interface StoredPack {
	songs: number
	charts: number
	cover: string
	archive: string
	bytes: number
}

/** Stops the server, and fails if an acknowledged write is gone or any write is half there. */
export async function audit(server: ServeProcess, { acknowledged }: Traffic): Promise<void> {
	const check = await startCli(['check-rankings'], server.env).ended
	expect(check).toMatchObject({ code: 0, stdout: 'Everything agrees with the plays.\n' })
	expect(await server.end('SIGTERM')).toBe(0)

	const { db, media, close } = await openPlatform(loadSettings(server.env))
	try {
		for (const kind of KINDS) {
			const rows = await db.rows<{ id: string }>(sql`select id from ${sql.identifier(kind)}`)
			const stored = new Set(rows.map(({ id }) => id))
			expect(
				acknowledged[kind].filter((id) => !stored.has(id)),
				`lost ${kind}`,
			).toEqual([])
		}

		const miscounted = await db.rows(sql`
			select id from conversations
			where last_seq <> (select count(*) from messages where conversation_id = conversations.id)`)
		expect(miscounted).toEqual([])

		// A kill can leave a draft, which nobody can see and a job sweeps away.
		const packs = await db.rows<StoredPack>(sql`
			select cover_key as cover, archive_key as archive, archive_bytes as bytes,
				count(distinct songs.id)::int as songs, count(charts.id)::int as charts
			from packs left join songs on pack_id = packs.id left join charts on song_id = songs.id
			where not official and not is_draft group by packs.id`)
		for (const { songs, charts, cover, archive, bytes } of packs) {
			expect([songs, charts]).toEqual([SONGS_PER_PACK, SONGS_PER_PACK * METERS.length])
			expect(statSync(join(media.folder, archive)).size).toBe(bytes)
			expect(statSync(join(media.folder, cover)).size).toBeGreaterThan(0)
		}
	} finally {
		await close()
	}
}
