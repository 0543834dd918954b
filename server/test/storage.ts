import { hash, randomUUID } from 'node:crypto'
import { cpSync, existsSync, rmSync } from 'node:fs'
import { mkdtemp, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import pg from 'pg'
import { openPlatform } from '#platform/platform'
import { loadSettings } from '#platform/settings'
import manifest from '../../package.json' with { type: 'json' }
import { MIGRATIONS_FOLDER } from '../migrations-folder'

/** Set to a PostgreSQL server to run the suite there; each test server makes its own database. */
const { TEST_DATABASE_URL = '' } = process.env
export const ON_POSTGRES = Boolean(TEST_DATABASE_URL)

/** Making a database takes seconds and copying one does not, so templates outlive a run. */
const TEMPLATE = `rhythm_template_${hash(
	'sha1',
	JSON.stringify([
		manifest.dependencies['@electric-sql/pglite'],
		readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }),
	]),
)}`

export interface Storage {
	env: { DATA_DIR: string; DATABASE_URL?: string }
	remove: () => Promise<void>
}

interface StorageOptions {
	/** A PostgreSQL server's address, or empty for the embedded engine. */
	postgres?: string
	/** False leaves the database without tables. */
	migrated?: boolean
}

function scratchFolder(): Promise<string> {
	return mkdtemp(join(tmpdir(), 'rhythm-test-'))
}

async function open(env: Storage['env'], migrated: boolean): Promise<void> {
	await (await openPlatform(loadSettings(env), { migrated })).close()
}

async function copyEmbedded(DATA_DIR: string, migrated: boolean): Promise<void> {
	const template = join(tmpdir(), migrated ? TEMPLATE : `${TEMPLATE}_blank`)
	if (!existsSync(template)) {
		const draft = await scratchFolder()
		if (migrated) await copyEmbedded(draft, false)
		await open({ DATA_DIR: draft }, migrated)
		// Another worker may have got there first.
		await rename(draft, template).catch(() => rm(draft, { recursive: true }))
	}
	cpSync(join(template, 'database'), join(DATA_DIR, 'database'), { recursive: true })
}

async function administer(postgres: string, statement: string): Promise<number | null> {
	const client = new pg.Client(postgres)
	await client.connect()
	return (await client.query(statement).finally(() => client.end())).rowCount
}

async function postgresTemplate(postgres: string): Promise<string> {
	if (await administer(postgres, `select from pg_database where datname = '${TEMPLATE}'`))
		return TEMPLATE
	const draft = await createStorage({ postgres, migrated: false })
	await open(draft.env, true)
	const name = new URL(draft.env.DATABASE_URL ?? '').pathname.slice(1)
	// Another worker may have got there first.
	await administer(postgres, `alter database ${name} rename to ${TEMPLATE}`).catch(() => null)
	await draft.remove()
	return TEMPLATE
}

/** An empty database and data folder, by default on the engine under test. */
export async function createStorage({
	postgres = TEST_DATABASE_URL,
	migrated = true,
}: StorageOptions = {}): Promise<Storage> {
	const DATA_DIR = await scratchFolder()
	const name = `test_${randomUUID().replaceAll('-', '')}`
	async function remove(): Promise<void> {
		rmSync(DATA_DIR, { recursive: true, force: true })
		if (postgres) await administer(postgres, `drop database if exists ${name} with (force)`)
	}
	if (!postgres) {
		await copyEmbedded(DATA_DIR, migrated)
		return { env: { DATA_DIR }, remove }
	}
	const template = migrated ? await postgresTemplate(postgres) : 'template0'
	await administer(postgres, `create database ${name} template ${template}`)
	return { env: { DATA_DIR, DATABASE_URL: new URL(name, postgres).href }, remove }
}
