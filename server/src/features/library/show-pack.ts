import type { PackDetail, Song, SongDetail } from '@rhythm/core/contract/library'
import { gradeOf } from '@rhythm/core/rules/scoring'
import { and, eq, type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { IS_LIVE } from '#queries/charts'
import { charts } from '#schema/library'
import { bests } from '#schema/plays'
import { coverUrlOf } from '#visibility/pictures'
import { CREDITS_COLUMNS, type CreditsRow, toCredits } from './credits'
import type { Viewer } from './pack-access'
import { songJson } from './pack-songs'

type PackHead = Omit<PackDetail, 'songs'>

/** A game has no `viewer`. */
function visibleTo(viewer?: Viewer): SQL {
	if (viewer?.role === 'moderator') return sql`not packs.is_draft`
	return sql`(packs.status = 'published' or packs.author_id = ${viewer?.playerId ?? null})`
}

export async function showPackHead(db: Db, packId: string, viewer?: Viewer): Promise<PackHead> {
	const [row] = await db.rows<PackHead & CreditsRow>(sql`
		select title, description, official, archive_key is not null as "hasZip", ${CREDITS_COLUMNS}
		from packs where id = ${packId} and ${visibleTo(viewer)}`)
	if (!row) throw notFound('pack')
	const { id, title, description, status, official, hasZip } = row
	return { id, title, description, status, official, hasZip, ...toCredits(row) }
}

async function loadOwnBests(
	db: Db,
	songId: string,
	playerId: string,
): Promise<SongDetail['myBests']> {
	const rows = await db
		.select({ chartId: charts.id, score: bests.score })
		.from(charts)
		.innerJoin(bests, eq(bests.chartId, charts.countsAs))
		.where(
			and(eq(charts.songId, songId), eq(bests.playerId, playerId), eq(bests.padOnly, false)),
		)
		.orderBy(charts.position)
	return rows.map((best) => ({ ...best, grade: gradeOf(best.score) }))
}

/** A song whose charts take plays stays visible, though its pack's title and cover may not. */
export async function showSong(db: Db, songId: string, viewer?: Viewer): Promise<SongDetail> {
	const [row] = await db.rows<
		CreditsRow & { song: Song; title: string; visible: boolean | null; isLive: boolean }
	>(sql`
		select ${songJson()} as song, packs.title, ${CREDITS_COLUMNS},
			${visibleTo(viewer)} as visible, ${IS_LIVE} as "isLive"
		from songs join packs on packs.id = songs.pack_id
		where songs.id = ${songId} and (${visibleTo(viewer)} or ${IS_LIVE})`)
	if (!row) throw notFound('song')
	const { song, id, title, visible, isLive } = row
	return {
		...song,
		packId: id,
		isLive,
		pack: visible ? { id, title, coverUrl: coverUrlOf(row) } : null,
		myBests: viewer ? await loadOwnBests(db, songId, viewer.playerId) : [],
	}
}
