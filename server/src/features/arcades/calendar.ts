import { eq, sql } from 'drizzle-orm'
import { type Db, only } from '#platform/database/db'
import { invalidInput, notFound } from '#platform/refusal'
import { arcadeEvents } from '#schema/arcades'
import { requireArcade } from './require-arcade'

type ArcadeEvent = typeof arcadeEvents.$inferSelect

const MAX_SHOWN = 50

export async function addEvent(
	db: Db,
	event: Omit<ArcadeEvent, 'id'>,
	now: Date,
): Promise<{ id: string }> {
	await requireArcade(db, event.arcadeId)
	if (event.startsAt < now) throw invalidInput('startsAt', 'That time has passed.')
	return only(await db.insert(arcadeEvents).values(event).returning({ id: arcadeEvents.id }))
}

export async function removeEvent(db: Db, id: string): Promise<void> {
	const removed = await db.delete(arcadeEvents).where(eq(arcadeEvents.id, id)).returning()
	if (removed.length === 0) throw notFound('event')
}

export function loadUpcomingEvents(
	db: Db,
	arcadeId: string,
	now: Date,
): Promise<Omit<ArcadeEvent, 'arcadeId'>[]> {
	return db.rows(sql`
		select id, title, starts_at as "startsAt" from arcade_events
		where arcade_id = ${arcadeId} and starts_at >= ${now} order by starts_at, id limit ${MAX_SHOWN}`)
}
