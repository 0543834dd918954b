import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import { type Manifest, tableFile } from '#features/backup/manifest'
import { copyTableIn, countRows, tableNames } from '#platform/database/copy'
import type { Tx } from '#platform/database/db'
import { withoutIndexes } from '../seed/bulk-load'

/** Keeps Drizzle's own record. Its migrator cannot stop half way, or run in our transaction. */
async function apply(tx: Tx, migrations: MigrationMeta[]): Promise<void> {
	await tx.execute('create schema if not exists drizzle')
	await tx.execute(`create table if not exists drizzle.__drizzle_migrations
		(id serial primary key, hash text not null, created_at bigint)`)
	for (const { sql: statements, hash, folderMillis } of migrations) {
		for (const statement of statements) await tx.execute(statement)
		await tx.execute(sql`
			insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`)
	}
}

/** Makes the tables as they were at the backup, fills them, and then migrates them as an upgrade would. */
export async function loadTables(
	tx: Tx,
	folder: string,
	manifest: Manifest,
	migrations: MigrationMeta[],
): Promise<void> {
	await tx.execute(`set local maintenance_work_mem = '256MB'`)
	await apply(tx, migrations.slice(0, manifest.migrations.length))
	await withoutIndexes(tx, async () => {
		for (const table of await tableNames(tx)) {
			// A migration may have put rows there, and the backup has them too.
			await tx.execute(sql`truncate ${sql.identifier(table)}`)
			await copyTableIn(tx, table, join(folder, tableFile(table)))
			if ((await countRows(tx, table)) !== manifest.tables[table])
				throw new Error(`the backup of ${table} lacks rows, or has too many`)
		}
	})
	for (const [name, value] of Object.entries(manifest.sequences))
		await tx.execute(sql`select setval(quote_ident(${name}), ${value})`)
	await apply(tx, migrations.slice(manifest.migrations.length))
}
