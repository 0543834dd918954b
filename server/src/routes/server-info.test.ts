import { randomUUID } from 'node:crypto'
import { submitPlay } from '@rhythm/core/contract/plays'
import { getHealth } from '@rhythm/core/contract/server-info'
import { expect, test } from 'vitest'
import { MINUTE } from '#platform/clock'
import { useServer } from '#test/use-server'

const server = await useServer({ env: { LOG_LEVEL: 'silent' } })
const { db } = server.platform

test("when the database's disk is full, a play and the health check say so", async () => {
	const [chart] = await server.charts(5)
	const game = await server.game(await server.player())
	const body = { id: randomUUID(), chartId: chart.id, score: 1 }
	await db.execute(`create function no_room() returns trigger language plpgsql
		as 'begin raise disk_full; end'`)
	await db.execute('create trigger no_room before insert on plays execute function no_room()')

	const full = { status: 503, body: { code: 'disk_full' } }
	expect(await game.send(submitPlay, { body })).toMatchObject(full)
	expect(await server.guest.send(getHealth)).toMatchObject(full)

	await db.execute('drop trigger no_room on plays')
	server.clock.advance(MINUTE)
	expect((await game.send(submitPlay, { body })).status).toBe(201)
	expect((await server.guest.send(getHealth)).status).toBe(200)
})
