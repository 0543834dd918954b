// Saves this release's fixture: a small backup with rows in every table, for later releases to open.
import { rm } from 'node:fs/promises'
import manifest from '../package.json' with { type: 'json' }
import { ApiClient } from '../server/src/cli/api-client'
import { saveBackup } from '../server/src/cli/backup/commands'
import { countRows, tableNames } from '../server/src/platform/database/copy'
import { fillEveryTable } from '../server/test/lived-in-world'
import { TestServer } from '../server/test/server'

const file = `server/test/fixtures/${manifest.version}.tar.gz`
const server = await TestServer.start({ env: { GAME_KEY: 'fixture-game-key' } })
try {
	await fillEveryTable(server)
	const { db } = server.platform
	const empty: string[] = []
	for (const table of await tableNames(db))
		if ((await countRows(db, table)) === 0) empty.push(table)
	if (empty.length > 0) throw new Error(`fillEveryTable left these empty: ${empty.join(', ')}.`)
	await rm(file, { force: true })
	await saveBackup(new ApiClient(server.url, server.operator.token), file)
	console.log(`Saved ${file}`)
} finally {
	await server.stop()
}
