import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { MIGRATIONS_FOLDER } from '../../../migrations-folder'
import { SECOND } from '../clock'
import type { EventBus } from '../event-bus'
import type { Log } from '../log'
import { OperatorError } from '../refusal'
import { beginSnapshot, tableNames } from './copy'
import { CASING, type Db, type Engine, withRows } from './db'
import { rootCause } from './errors'
import { PostgresRelay } from './postgres-relay'
import { PostgresWatchdog } from './postgres-watchdog'

const POOL_SIZE = 10

// Counts and sums stay far below 2^53, and the embedded engine gives them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

const statementNames = new Map<string, string>()

function handleOf(client: pg.Pool | pg.PoolClient): Db {
	return withRows(drizzle({ client, casing: CASING }), (text, values) => {
		if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`)
		return client.query({ name: statementNames.get(text), text, values })
	})
}

function unusable(problem: string, error: unknown): OperatorError {
	const { message, code } = rootCause(error)
	return new OperatorError(`DATABASE_URL ${problem}: ${message || code}`)
}

async function prepare(pool: pg.Pool, migrated: boolean): Promise<void> {
	let client: pg.PoolClient | undefined
	try {
		client = await pool.connect()
		await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
		if (migrated) await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER })
	} catch (error) {
		throw unusable(client ? 'cannot be brought up to date' : 'cannot be reached', error)
	} finally {
		// Closing the connection frees the lock.
		client?.release(true)
	}
}

export async function openPostgres(
	url: string,
	bus: EventBus,
	log: Log,
	migrated: boolean,
): Promise<Engine> {
	const target: pg.ClientConfig = {
		connectionString: url,
		connectionTimeoutMillis: 10 * SECOND,
		keepAlive: true,
		// Compiling a short query takes longer than running it.
		options: '-c timezone=UTC -c jit=off',
	}
	const watchdog = new PostgresWatchdog(target)
	const connection = { ...target, stream: watchdog.createSocket }
	const pool = new pg.Pool({ ...connection, max: POOL_SIZE, idleTimeoutMillis: 0 })
	pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'))
	// A borrowed connection reports its loss through its query; unheard, the event would crash us.
	pool.on('connect', (client) => client.on('error', () => undefined))
	await prepare(pool, migrated)

	const relay = new PostgresRelay(connection, bus, log)
	await relay.connect().catch((error: unknown) => {
		throw unusable('cannot carry events', error)
	})
	const handles = new WeakMap<pg.PoolClient, Db>()

	const engine: Engine = {
		db: handleOf(pool),
		async transaction(work) {
			const client = await pool.connect()
			const db = handles.get(client) ?? handleOf(client)
			handles.set(client, db)
			let broken = false
			try {
				await client.query('begin')
				const result = await work(db)
				await client.query('commit')
				return result
			} catch (error) {
				await client.query('rollback').catch(() => (broken = true))
				throw error
			} finally {
				client.release(broken)
			}
		},
		async readSnapshot(_scratch, work) {
			const tables = await tableNames(engine.db)
			return engine.transaction(async (db) => work(await beginSnapshot(db, tables)))
		},
		async close() {
			await relay.close()
			// Other processes' events came in until now, and their listeners need the pool.
			await bus.settled()
			await pool.end()
			await watchdog.close()
		},
	}
	return engine
}
