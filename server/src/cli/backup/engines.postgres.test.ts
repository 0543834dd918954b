import { expect, test } from 'vitest'
import { backUp, blankTarget, contentsAt, contentsOf } from '#test/backups'
import { fillEveryTable } from '#test/lived-in-world'
import { TestServer } from '#test/server'
import { restoreBackup } from './restore'

test.each([
	['the embedded database into PostgreSQL', true],
	['PostgreSQL into the embedded database', false],
])('a backup moves from %s', async (_, fromEmbedded) => {
	const [source, target] = [await blankTarget(fromEmbedded), await blankTarget(!fromEmbedded)]
	const server = await TestServer.start({ storage: source })
	await fillEveryTable(server)
	const original = await contentsOf(server.platform.db)
	const file = await backUp(server).finally(() => server.stop())

	await restoreBackup(target.settings, file)
	expect(Object.values(original)).not.toContainEqual([])
	expect(await contentsAt(target)).toEqual(original)
})
