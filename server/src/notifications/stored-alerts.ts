import { type RaisedAlert, SWITCH_OF } from '@rhythm/core/contract/alerts'
import { and, desc, eq, inArray, isNotNull, lt, or, sql } from 'drizzle-orm'
import { before, latestCredible } from '#platform/clock'
import type { Db, Tx } from '#platform/database/db'
import { records } from '#platform/database/records'
import { sweepRows } from '#platform/database/sweep'
import { alerts } from '#schema/alerts'
import { keepAllowed } from './allowed'
import { ALERT_LIFETIME, type Notice, policyOf } from './policies'

const MOST_WAITING = 100

interface Numbered {
	id: string
	notice: Notice
}

function isStored({ notice }: Numbered): boolean {
	const { atMostEvery, waits } = policyOf(notice)
	return atMostEvery !== undefined || waits === true
}

function topicOf(notice: Notice): string {
	return `${SWITCH_OF[notice.kind]}:${policyOf(notice).about?.(notice) ?? notice.senderId ?? ''}`
}

const ROW_TYPES = {
	recipientId: 'uuid',
	topic: 'text',
	id: 'uuid',
	senderId: 'uuid',
	unseen: 'jsonb',
	quietSince: 'timestamptz',
}

/**
 * Stores the alerts that have a rate or wait to be seen, and leaves out each that comes too soon
 * after the last on its topic. The database decides, so a rate holds across processes.
 */
export async function keepWithinRates<Item extends Numbered>(
	tx: Tx,
	items: Item[],
	now: Date,
): Promise<Item[]> {
	const rows = items.filter(isStored).map(({ id, notice }) => {
		const { recipientId, senderId, ...details } = notice
		const { waits, atMostEvery } = policyOf(notice)
		const unseen = waits ? JSON.stringify(details) : null
		const quietSince = atMostEvery === undefined ? null : before(now, atMostEvery)
		return { recipientId, topic: topicOf(notice), id, senderId, unseen, quietSince }
	})
	if (rows.length === 0) return items
	// Rows are written in key order, so two transactions cannot deadlock. An alert dated in the
	// future was raised while the clock was wrong, and holds back no other.
	const stored = await tx.rows<{ id: string }>(sql`
		with new as (select * from ${records('new', rows, ROW_TYPES)})
		insert into alerts (recipient_id, topic, id, sender_id, raised_at, unseen)
		select distinct on (recipient_id, topic) recipient_id, topic, id, sender_id, ${now}, unseen
		from new order by recipient_id, topic
		on conflict (recipient_id, topic) do update
		set (id, sender_id, raised_at, unseen) =
			(excluded.id, excluded.sender_id, excluded.raised_at, excluded.unseen)
		where alerts.raised_at > ${latestCredible(now)} or not exists (
			select from new where new.id = excluded.id and alerts.raised_at > quiet_since)
		returning id`)
	const storedIds = new Set(stored.map(({ id }) => id))
	return items.filter((item) => !isStored(item) || storedIds.has(item.id))
}

/** Newest first. Switches and privacy are checked again, as they may have changed meanwhile. */
export async function loadWaitingAlerts(
	db: Db,
	recipientId: string,
): Promise<Required<RaisedAlert>[]> {
	const rows = await db
		.select({ id: alerts.id, senderId: alerts.senderId, unseen: alerts.unseen })
		.from(alerts)
		.where(and(eq(alerts.recipientId, recipientId), isNotNull(alerts.unseen)))
		.orderBy(desc(alerts.raisedAt), alerts.topic)
	const waiting = rows.map(({ id, senderId, unseen }) => ({
		id,
		notice: { ...(unseen as object), recipientId, senderId: senderId ?? undefined } as Notice,
	}))
	// The list is cut last, so that its length says nothing of the alerts that are left out.
	const allowed = await keepAllowed(db, waiting)
	return allowed.slice(0, MOST_WAITING).map(({ id, alert }) => ({ id, alert }))
}

export async function markSeenAlerts(db: Db, recipientId: string, ids: string[]): Promise<void> {
	await db
		.update(alerts)
		.set({ unseen: null })
		.where(and(eq(alerts.recipientId, recipientId), inArray(alerts.id, ids)))
}

export async function eraseAlerts(tx: Tx, playerId: string): Promise<void> {
	await tx
		.delete(alerts)
		.where(or(eq(alerts.recipientId, playerId), eq(alerts.senderId, playerId)))
}

export async function sweepAlerts(db: Db, now: Date): Promise<void> {
	await sweepRows(db, alerts, lt(alerts.raisedAt, before(now, ALERT_LIFETIME)))
}
