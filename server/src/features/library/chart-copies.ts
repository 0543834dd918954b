import { sql } from 'drizzle-orm'
import { type Db, list, type Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { IS_LIVE } from '#queries/charts'
import type { charts } from '#schema/library'

/*
 * A row of `charts` is one pack's copy of a chart. The once-published copies with the same hash and
 * style are one chart. This file works out what they have in common, and writes it into each.
 */

/** What all the copies of a chart agree on. */
type Shared = Pick<typeof charts.$inferSelect, 'firstCopyId' | 'difficulty' | 'dormant'>

export interface Copy extends Shared {
	id: string
	/** The same for all the copies of one chart. */
	chartKey: string
	meter: number
	correction: number | null
	packId: string
	authorId: string | null
	official: boolean
	isLive: boolean
}

export interface Meter {
	chartId: string
	difficulty: number
}

/**
 * Gives the copies of each chart that these ids name, in the order of their first publication. A
 * never-published copy names none.
 */
export async function loadCopies(db: Db, ids: readonly string[]): Promise<Copy[][]> {
	const copies = await db.rows<Copy>(sql`
		with named as (
			select charts.id, hash, style
			from charts join songs on songs.id = song_id join packs on packs.id = pack_id
			where charts.id = any(${list(ids)}) and published_at is not null
		)
		select charts.id, coalesce(hash || coalesce(style, ''), charts.id::text) as "chartKey",
			first_copy_id as "firstCopyId", difficulty, dormant, coalesce(meter, difficulty) as meter,
			correction, packs.id as "packId", author_id as "authorId", official, ${IS_LIVE} as "isLive"
		from charts join songs on songs.id = song_id join packs on packs.id = pack_id
		where published_at is not null and charts.id = any(array(
			select id from named
			union select twin.id from named
			join charts as twin on twin.hash = named.hash and twin.style is not distinct from named.style
		))
		order by published_at, packs.settled_charts is not null, packs.id, songs.position, charts.position`)
	const byChart = new Map<string, Copy[]>()
	for (const copy of copies)
		if (!byChart.get(copy.chartKey)?.push(copy)) byChart.set(copy.chartKey, [copy])
	return [...byChart.values()]
}

/**
 * The difficulty is a moderator's correction, else an official live copy's meter, else that of the
 * live copy published first. The first copy never changes, because plays are stored under its id.
 */
function sharedBy(copies: Copy[]): Shared {
	const first = copies[0]!
	const live = copies.filter(({ isLive }) => isLive)
	const source = live.find(({ official }) => official) ?? live[0] ?? first
	const knownFirstId = copies.find(({ firstCopyId }) => firstCopyId)?.firstCopyId
	return {
		firstCopyId: copies.length > 1 ? (knownFirstId ?? first.id) : null,
		difficulty: copies.find(({ correction }) => correction)?.correction ?? source.meter,
		dormant: live.length === 0,
	}
}

function changesWorth(copy: Copy, shared: Shared): boolean {
	return (
		copy.difficulty !== shared.difficulty ||
		copy.dormant !== shared.dormant ||
		(copy.firstCopyId ?? copy.id) !== (shared.firstCopyId ?? copy.id)
	)
}

/** Brings the copies of these charts into line. Gives those whose plays now count differently. */
export async function settleCopies(tx: Tx, ids: readonly string[]): Promise<string[]> {
	const settled = (await loadCopies(tx, ids)).flatMap((copies) => {
		const shared = sharedBy(copies)
		return copies
			.filter((copy) => changesWorth(copy, shared) || copy.firstCopyId !== shared.firstCopyId)
			.map((copy) => ({ ...copy, ...shared, needsRecount: changesWorth(copy, shared) }))
	})
	if (settled.length === 0) return []
	const types = {
		id: 'uuid',
		firstCopyId: 'uuid',
		difficulty: 'int',
		dormant: 'boolean',
		meter: 'int',
	}
	await tx.rows(sql`
		update charts set (first_copy_id, difficulty, dormant, meter) =
			(settled.first_copy_id, settled.difficulty, settled.dormant, settled.meter)
		from ${records('settled', settled, types)} where charts.id = settled.id`)
	return settled.filter(({ needsRecount }) => needsRecount).map(({ id }) => id)
}

/** Notes a moderator's corrections on every copy. They take effect when the charts are settled. */
export async function noteCorrections(tx: Tx, meters: Meter[]): Promise<void> {
	const wanted = new Map(meters.map(({ chartId, difficulty }) => [chartId, difficulty]))
	const corrected = (await loadCopies(tx, [...wanted.keys()])).flatMap((copies) => {
		const correction = copies.map(({ id }) => wanted.get(id)).find(Boolean)
		return copies.map(({ id }) => ({ id, correction }))
	})
	await tx.rows(sql`
		update charts set correction = corrected.correction
		from ${records('corrected', corrected, { id: 'uuid', correction: 'int' })}
		where charts.id = corrected.id`)
}
