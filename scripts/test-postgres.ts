// Runs the server's tests on a throwaway PostgreSQL instead of the embedded database.
import { startPostgres } from './postgres'
import { succeeds } from './run'

const { url } = await startPostgres({ fsync: 'off' })
const ok = succeeds('vitest run server/', { env: { ...process.env, TEST_DATABASE_URL: url } })
process.exitCode = ok ? 0 : 1
