import { afterAll } from 'vitest'
import { startPostgres, type ThrowawayPostgres } from '../../../scripts/postgres'
import { Client } from '../client'
import { ServeProcess } from '../serve-process'
import { createStorage, type Storage } from '../storage'

export type Engine = 'embedded' | 'postgres'

export interface Rig {
	postgres: ThrowawayPostgres
	storage: (engine: Engine) => Promise<Storage['env']>
	serve: typeof ServeProcess.start
}

/** A test file's own PostgreSQL, folders and processes. All are gone when the file ends. */
export async function useRig(): Promise<Rig> {
	const postgres = await startPostgres()
	const storages: Storage[] = []
	const servers: ServeProcess[] = []
	afterAll(async () => {
		try {
			await Promise.all(servers.map((server) => server.end('SIGKILL')))
			await Promise.all(storages.map((storage) => storage.remove()))
		} finally {
			postgres.stop()
		}
	})
	return {
		postgres,
		async storage(engine) {
			const storage = await createStorage(
				// Left without tables, so that processes which start together race to migrate it.
				engine === 'postgres'
					? { postgres: postgres.url, migrated: false }
					: { postgres: '' },
			)
			storages.push(storage)
			return storage.env
		},
		async serve(settings) {
			const server = await ServeProcess.start(settings)
			servers.push(server)
			return server
		},
	}
}

/** The same caller, at another process. */
export function via({ url }: ServeProcess, { token }: Client): Client {
	return new Client(url, token)
}
