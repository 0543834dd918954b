import { eq, sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { createDeletedPlayer } from '#features/accounts/erase'
import { anonymisePlays } from '#features/plays/amend-plays'
import { bests } from '#schema/plays'
import { ON_POSTGRES } from '#test/storage'
import { useServer } from '#test/use-server'
import { hidePack } from './hide-scores'

const server = await useServer()
const { db, transact } = server.platform

async function someoneWaits() {
	const waiting = await db.rows(sql`
		select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
	return waiting.length > 0
}

test('a pack hidden during a deletion stops counting for the deleted player too', async () => {
	const [chart] = await server.charts(10)
	const player = await server.player()
	await (await server.game(player)).play(chart.id, 900_000)

	let hiding
	let hidden = false
	await transact(async (tx) => {
		await anonymisePlays(tx, player.id, await createDeletedPlayer(tx))
		hiding = transact((other) => hidePack(other, chart.packId)).then(() => (hidden = true))
		// The embedded database runs one transaction at a time, so there the two cannot overlap.
		if (ON_POSTGRES) await expect.poll(async () => hidden || someoneWaits()).toBe(true)
	})
	await hiding
	await server.passTime(1000)

	expect(await db.$count(bests, eq(bests.chartId, chart.id))).toBe(0)
})
