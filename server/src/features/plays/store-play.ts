import { eq, sql } from 'drizzle-orm'
import { type Db, type Tx } from '#platform/database/db'
import { notFound, Refusal } from '#platform/refusal'
import { plays } from '#schema/plays'
import { loadTitledCharts } from '#visibility/charts'
import { BEST_COLUMNS, JOIN_BEST_KINDS, POINTS, REPLACE_BEST, XP } from './counting-sql'
import { playRecorded } from './events'
import { packLock } from './pack-lock'

export type NewPlay = Omit<typeof plays.$inferSelect, 'hidden'>

/** `best` is a new best score, overall or on a pad: the only kind of play that can move a rating. */
export type Outcome = 'repeat' | 'played' | 'best'

/** Says why a play was not stored, unless it is one that was stored before. */
async function requireRepeat(db: Db, play: NewPlay): Promise<void> {
	const [stored] = await db.select().from(plays).where(eq(plays.id, play.id))
	if (!stored) {
		if (!(await loadTitledCharts(db, [play.chartId])).size) throw notFound('chart')
		throw new Refusal(409, 'pack_closed', "This chart's pack takes no new plays.", 'chartId')
	}
	if ((['playerId', 'chartId', 'score'] as const).some((field) => stored[field] !== play[field]))
		throw new Refusal(409, 'play_id_taken', 'Another play has this id. Make a new one.', 'id')
}

/** Stores a locked player's play, with the best scores and XP that it earns. */
export async function storePlay(tx: Tx, play: NewPlay): Promise<Outcome> {
	const { id, playerId, chartId, deviceId, arcadeId, playedAt, score, onPad } = play
	const [pack] = await tx.rows<{ id: string }>(sql`
		select pack_id as id, pg_advisory_xact_lock_shared(${packLock(sql`pack_id`)})
		from charts join songs on songs.id = song_id where charts.id = ${chartId}`)
	if (!pack) throw notFound('chart')

	// A later statement than the lock, so that it sees any change that it had to wait for.
	const [stored] = await tx.rows<{ isBest: boolean }>(sql`
		with stored as (
			insert into plays (id, player_id, chart_id, device_id, arcade_id, played_at, score, on_pad)
			select ${id}, ${playerId}, ${chartId}, ${deviceId}, ${arcadeId}, ${playedAt}, ${score}, ${onPad}
			from packs where id = ${pack.id} and status = 'published'
			on conflict do nothing returning *
		), play as (
			select stored.*, difficulty, game_type from stored join charts on charts.id = chart_id
		), earned as (
			insert into progress (player_id, xp) select player_id, ${XP} from play
			on conflict (player_id) do update set xp = progress.xp + excluded.xp
		), improved as (
			insert into bests (${BEST_COLUMNS})
			select player_id, pad_only, chart_id, id, played_at, score, ${POINTS}, game_type, true
			from play ${JOIN_BEST_KINDS}
			${REPLACE_BEST} where excluded.score > bests.score
			returning 1
		)
		select exists (select from improved) as "isBest" from stored`)
	if (!stored) {
		await requireRepeat(tx, play)
		return 'repeat'
	}
	tx.announce(playRecorded({ playerId, playId: id, chartId }))
	return stored.isBest ? 'best' : 'played'
}
