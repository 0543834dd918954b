import type { Pack, PackDetail, Song, SongDetail } from '@rhythm/core/contract/library'
import { type SQL, sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { notFound } from '#platform/refusal'
import { IS_LIVE } from '#queries/charts'
import { coverUrlOf } from '#visibility/pictures'
import { CREDITS_COLUMNS, type CreditsRow, toCredits } from './credits'
import type { Viewer } from './pack-access'

const SONG = sql.raw(`json_build_object(
	'id', songs.id, 'title', songs.title, 'subtitle', subtitle, 'artist', artist,
	'lengthSec', length_sec, 'bpmMin', songs.bpm_min, 'bpmMax', songs.bpm_max,
	'charts', (
		select json_agg(json_build_object(
			'id', id, 'gameType', game_type, 'difficulty', difficulty, 'noteCount', note_count,
			'hash', hash, 'style', style, 'name', name, 'variant', variant
		) order by position) from charts where song_id = songs.id
	))`)

/** A game has no `viewer`. */
function visibleTo(viewer?: Viewer): SQL {
	if (viewer?.role === 'moderator') return sql`true`
	return sql`(packs.status = 'published' or packs.author_id = ${viewer?.playerId ?? null})`
}

export async function showPack(db: Db, packId: string, viewer?: Viewer): Promise<PackDetail> {
	const [row] = await db.rows<Pack & CreditsRow>(sql`
		select title, description, official, ${CREDITS_COLUMNS},
			(select json_agg(${SONG} order by position) from songs where pack_id = packs.id) as songs
		from packs where id = ${packId} and ${visibleTo(viewer)}`)
	if (!row) throw notFound('pack')
	const { id, title, description, status, official, songs } = row
	return { id, title, description, status, official, songs, ...toCredits(row) }
}

/** A song that scores may name stays visible, though its pack's title and cover do not. */
export async function showSong(db: Db, songId: string, viewer?: Viewer): Promise<SongDetail> {
	const [row] = await db.rows<
		CreditsRow & { song: Song; title: string; visible: boolean | null }
	>(sql`
		select ${SONG} as song, packs.title, ${CREDITS_COLUMNS}, ${visibleTo(viewer)} as visible
		from songs join packs on packs.id = songs.pack_id
		where songs.id = ${songId} and (${visibleTo(viewer)} or ${IS_LIVE})`)
	if (!row) throw notFound('song')
	const { song, id, title, visible } = row
	return { ...song, pack: visible ? { id, title, coverUrl: coverUrlOf(row) } : null }
}
