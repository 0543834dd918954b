import { type Db, only } from '#platform/database/db'
import { arcades } from '#schema/arcades'

export async function addArcade(
	db: Db,
	arcade: typeof arcades.$inferInsert,
): Promise<{ id: string }> {
	return only(await db.insert(arcades).values(arcade).returning({ id: arcades.id }))
}
