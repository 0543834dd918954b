import { type editArcade, newArcade } from '@rhythm/core/contract/arcades'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { foldForSearch } from '@rhythm/core/rules/text'
import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { type Db, only, type Tx } from '#platform/database/db'
import { parseInput } from '#platform/parse-input'
import { notFound } from '#platform/refusal'
import { arcades } from '#schema/arcades'
import { devices } from '#schema/games'

type NewArcade = z.output<typeof newArcade>

function toRow(arcade: NewArcade): typeof arcades.$inferInsert {
	return { ...arcade, searchKey: foldForSearch(arcade.name) }
}

export async function addArcade(db: Db, arcade: NewArcade): Promise<{ id: string }> {
	return only(await db.insert(arcades).values(toRow(arcade)).returning({ id: arcades.id }))
}

/** The lock also holds back a machine that is being added to it. */
export async function lockArcade(tx: Tx, id: string): Promise<typeof arcades.$inferSelect> {
	const [arcade] = await tx.select().from(arcades).where(eq(arcades.id, id)).for('update')
	if (!arcade) throw notFound('arcade')
	return arcade
}

/** The result is checked whole, since a new country needs a region of its own. */
export async function changeArcade(
	tx: Tx,
	{ params: { id }, body }: ParsedInput<typeof editArcade>,
): Promise<void> {
	const current = await lockArcade(tx, id)
	const moves = body.country !== undefined && body.country !== current.country
	const changed = { ...current, ...(moves && { region: '' }), ...body }
	const row = toRow(parseInput(newArcade, changed, 'body'))
	await tx.update(arcades).set(row).where(eq(arcades.id, id))
}

export async function loadMachineIds(db: Db, arcadeId: string): Promise<string[]> {
	const machines = await db
		.select({ id: devices.id })
		.from(devices)
		.where(eq(devices.arcadeId, arcadeId))
	return machines.map(({ id }) => id)
}

export async function deleteArcade(tx: Tx, id: string): Promise<void> {
	await tx.delete(arcades).where(eq(arcades.id, id))
}
