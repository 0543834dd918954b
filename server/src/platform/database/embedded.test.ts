import fs, { mkdtempSync, rmSync } from 'node:fs'
import { syncBuiltinESMExports } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { afterAll, expect, onTestFinished, test, vi } from 'vitest'
import { openPlatform } from '../platform'
import { loadSettings } from '../settings'

const settings = loadSettings({ DATA_DIR: mkdtempSync(join(tmpdir(), 'rhythm-embedded-')) })
const { db, transact, jobs, close } = await openPlatform(settings)
afterAll(async () => {
	await close()
	rmSync(settings.DATA_DIR, { recursive: true })
})
await db.rows(sql`create table churn as select generate_series(1, 20000) as step`)

function watchFlushes() {
	const fsyncSync = vi.spyOn(fs, 'fsyncSync')
	syncBuiltinESMExports()
	onTestFinished(() => {
		fsyncSync.mockRestore()
		syncBuiltinESMExports()
	})
	return fsyncSync
}

test('each commit is flushed to disk before it returns', async () => {
	const fsyncSync = watchFlushes()
	for (let commit = 0; commit < 3; commit++) {
		fsyncSync.mockClear()
		await db.rows(sql`insert into churn values (0)`)
		expect(fsyncSync).toHaveBeenCalled()
	}
})

test('transactions that arrive together share a flush, and none returns before it', async () => {
	const fsyncSync = watchFlushes()
	const flushesSeen = await Promise.all(
		[1, 2, 3, 4, 5].map(async () => {
			await transact((tx) => tx.rows(sql`insert into churn values (0)`))
			return fsyncSync.mock.calls.length
		}),
	)
	expect(flushesSeen).toEqual([1, 1, 1, 1, 1])
	await transact((tx) => tx.rows(sql`select from churn limit 1`))
	expect(fsyncSync).toHaveBeenCalledTimes(1)
})

test('the timed tidying stops a busy table from growing', async () => {
	const sizes = []
	for (let round = 0; round < 5; round++) {
		await db.rows(sql`update churn set step = step + 1`)
		await jobs.runAll()
		sizes.push((await db.rows(sql`select pg_relation_size('churn') as bytes`))[0].bytes)
	}
	expect(sizes[4]).toBeLessThan(sizes[0] * 1.1)
})

test('a second opening of the folder is refused', async () => {
	await expect(openPlatform(settings)).rejects.toThrow(
		'Another process is using the embedded database',
	)
})
