import { hash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdtemp, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import pg from 'pg'
import { openPlatform } from '#platform/platform'
import { loadSettings } from '#platform/settings'
import { MIGRATIONS_FOLDER } from '../migrations-folder'

/** Set to a PostgreSQL server to run the suite there; each test server makes its own database. */
const { TEST_DATABASE_URL } = process.env
export const ON_POSTGRES = Boolean(TEST_DATABASE_URL)

export interface Storage {
	env: { DATA_DIR: string; DATABASE_URL?: string }
	remove: () => Promise<void>
}

function scratchFolder(): Promise<string> {
	return mkdtemp(join(tmpdir(), 'rhythm-test-'))
}

/** Creating an embedded database takes seconds, and copying a migrated one does not. */
async function embeddedTemplate(): Promise<string> {
	const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }))
	const template = join(tmpdir(), `rhythm-template-${hash('sha1', migrations)}`)
	if (!existsSync(template)) {
		const draft = await scratchFolder()
		await (await openPlatform(loadSettings({ DATA_DIR: draft }))).close()
		// Another test file may have got there first.
		await rename(draft, template).catch(() => rm(draft, { recursive: true }))
	}
	return join(template, 'database')
}

async function administer(postgres: string, statement: string): Promise<void> {
	const client = new pg.Client(postgres)
	await client.connect()
	await client.query(statement).finally(() => client.end())
}

/** An empty database and data folder, by default on the engine under test. */
export async function createStorage(postgres = TEST_DATABASE_URL): Promise<Storage> {
	const DATA_DIR = await scratchFolder()
	const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true })
	if (!postgres) {
		await cp(await embeddedTemplate(), join(DATA_DIR, 'database'), { recursive: true })
		return { env: { DATA_DIR }, remove: removeFolder }
	}
	const name = `test_${randomUUID().replaceAll('-', '')}`
	await administer(postgres, `create database ${name}`)
	return {
		env: { DATA_DIR, DATABASE_URL: new URL(name, postgres).href },
		remove: () =>
			administer(postgres, `drop database ${name} with (force)`).finally(removeFolder),
	}
}
