import { startPostgres } from '../../scripts/postgres'

/** Playwright's global setup. A database is ready far sooner here than on the embedded engine. */
export default async function startDatabase(): Promise<void> {
	process.env.TEST_DATABASE_URL ||= (await startPostgres({ fsync: 'off' })).url
}
