import { afterAll, expect, test } from 'vitest'
import { backUp, blankTarget, contentsAt, contentsOf, removeScratch } from '#test/backups'
import { fillEveryTable } from '#test/lived-in-world'
import { TestServer } from '#test/server'
import { restoreBackup } from './restore'

afterAll(removeScratch)

const EMBEDDED = ''
const POSTGRES = process.env.TEST_DATABASE_URL

test.each([
	['the embedded database into PostgreSQL', EMBEDDED, POSTGRES],
	['PostgreSQL into the embedded database', POSTGRES, EMBEDDED],
])('a backup moves from %s', async (_, from, to) => {
	const [source, target] = [await blankTarget(from), await blankTarget(to)]
	const server = await TestServer.start({ storage: source })
	await fillEveryTable(server)
	const original = await contentsOf(server.platform.db)
	const file = await backUp(server).finally(() => server.stop())

	await restoreBackup(target.settings, file)
	expect(Object.values(original)).not.toContainEqual([])
	expect(await contentsAt(target)).toEqual(original)
})
