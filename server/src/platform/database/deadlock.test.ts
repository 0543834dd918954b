import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { ON_POSTGRES } from '#test/storage'
import { useServer } from '#test/use-server'
import { toRefusal } from '../../routes/edge/errors'
import { defineEvent } from '../event-bus'

const { db, transact, bus, log } = (await useServer()).platform
await db.rows(sql`create table tallies as select id, 0 as count from generate_series(1, 2) id`)
const tallied = defineEvent('tallied')
const DEADLOCK = sql`do $$ begin raise deadlock_detected; end $$`

const tally = (tx, id) => tx.rows(sql`update tallies set count = count + 1 where id = ${id}`)

test('the loser of a deadlock runs again, and writes and announces once', async () => {
	const announced = []
	bus.on(tallied, (ids) => announced.push(...ids))
	let runs = 0
	let holding = 0
	const cross = (first, second) =>
		transact(async (tx) => {
			const run = ++runs
			tx.announce(tallied(first))
			await tally(tx, first)
			holding++
			// The embedded database runs one transaction at a time, so there it has to be staged.
			if (ON_POSTGRES)
				await expect.poll(() => holding, { timeout: 30_000 }).toBeGreaterThan(1)
			else if (run === 1) await tx.execute(DEADLOCK)
			await tally(tx, second)
		})

	await Promise.all([cross(1, 2), cross(2, 1)])
	await bus.settled()
	expect(runs).toBeGreaterThan(2)
	expect(announced.sort()).toEqual([1, 2])
	expect(await db.rows(sql`select count from tallies`)).toEqual([{ count: 2 }, { count: 2 }])
})

test('one that loses every time is given up, and answered with 503', async () => {
	const error = await transact((tx) => tx.execute(DEADLOCK)).catch((thrown) => thrown)
	expect(toRefusal(error, log)).toMatchObject({ status: 503, code: 'unavailable' })
})

test('no other failure is tried again', async () => {
	let runs = 0
	const failing = transact((tx) => tx.rows(sql`select ${++runs}::int / 0`))
	await expect(failing).rejects.toThrow('division by zero')
	expect(runs).toBe(1)
})
