import { existsSync } from 'node:fs'
import { getMe, logIn, oneTimeSignIn } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { registerPushToken } from '@rhythm/core/contract/friends'
import { createSignInCode } from '@rhythm/core/contract/game-sign-in'
import { getLeaderboard } from '@rhythm/core/contract/plays'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { attempts } from '#schema/attempts'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'
import { DAY } from '../clock'
import { countRows } from './copy'
import { SWEPT_AT_ONCE, sweepRows } from './sweep'

const server = await useServer()
const { db, media } = server.platform

test("a backup's folder is left alone for a day, and then swept", async () => {
	const folder = await media.scratch()
	await server.passTime(DAY / 2)
	expect(existsSync(folder)).toBe(true)
	await server.passTime(DAY)
	expect(existsSync(folder)).toBe(false)
})

test('a backlog goes in bounded batches, and the other rows stay', async () => {
	await db.execute(sql`
		insert into attempts select n::text, case when n = 0 then 'kept' else 'old' end, '2999-01-01'
		from generate_series(0, ${SWEPT_AT_ONCE * 2 + 5}::int) as n`)
	const batches = []
	const rows = async (query) => {
		const swept = await db.rows(query)
		batches.push(swept.length)
		return swept
	}
	await sweepRows({ rows }, attempts, sql`target = 'old'`)
	expect(batches).toEqual([SWEPT_AT_ONCE, SWEPT_AT_ONCE, 5])
	expect(await db.delete(attempts).returning()).toMatchObject([{ target: 'kept' }])
})

test('expired codes, attempts and play tokens leave no rows', async () => {
	const player = await server.player()
	await server.game(player)
	await server.guest.call(oneTimeSignIn, { body: { email: player.email } })
	await server.guest.send(logIn, { body: { email: player.email, password: 'not the password' } })
	const tables = ['one_time_codes', 'attempts', 'sign_in_codes', 'game_sessions']
	const counts = () => Promise.all(tables.map((table) => countRows(db, table)))

	await server.passTime(0)
	expect(await counts()).not.toContain(0)
	// A home game idles out after 30 days, and can deliver late plays for 7 more.
	await server.passTime(38 * DAY)
	expect(await counts()).toEqual([0, 0, 0, 0])
})

test('a session ends a year after its last use, with its push token and its socket', async () => {
	const [regular, absent] = [await server.player(), await server.player()]
	await absent.call(registerPushToken, { body: { token: 'push-token' } })
	const socket = await TestSocket.open(absent)
	await server.passTime(364 * DAY)
	await regular.call(getMe)
	await server.passTime(2 * DAY)

	expect((await absent.send(getMe)).status).toBe(401)
	expect(await socket.closed).toBe(SESSION_ENDED)
	expect(await countRows(db, 'push_tokens')).toBe(0)
	await server.passTime(362 * DAY)
	expect((await regular.send(getMe)).status).toBe(200)
})

test("a home device goes after a year unused, and its plays stay. An arcade's never goes", async () => {
	const [chart] = await server.charts(8)
	const [unused, showsCodes] = [await server.device(), await server.device()]
	const cabinet = await server.device({ arcadeId: await server.arcade() })
	await (await server.game(await server.player(), unused)).play(chart.id, 900_000)
	await server.passTime(364 * DAY)
	await showsCodes.call(createSignInCode)
	await server.passTime(2 * DAY)

	const outcomes = [unused, showsCodes, cabinet].map((device) => device.send(createSignInCode))
	expect((await Promise.all(outcomes)).map(({ status }) => status)).toEqual([401, 201, 201])
	const viewer = await server.player()
	expect((await viewer.call(getLeaderboard, { params: chart })).rows).toHaveLength(1)
})

test('a home device is in use for as long as someone stays signed in to it', async () => {
	const [chart] = await server.charts(8)
	const device = await server.device()
	const game = await server.game(await server.player(), device)
	for (let month = 0; month < 13; month++) {
		await server.passTime(29 * DAY)
		await game.play(chart.id, 900_000)
	}
	await server.passTime(31 * DAY)
	expect((await device.send(createSignInCode)).status).toBe(201)
})
