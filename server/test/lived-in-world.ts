import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { deleteMe, grantModerator, logIn, oneTimeSignIn } from '@rhythm/core/contract/accounts'
import { createArcadeEvent } from '@rhythm/core/contract/arcades'
import { blockPlayer, registerPushToken } from '@rhythm/core/contract/friends'
import { makeDownloadLink } from '@rhythm/core/contract/pack-sharing'
import { sql } from 'drizzle-orm'
import { takeDailySnapshot } from '#features/rankings/history-snapshot'
import { DAY } from '#platform/clock'
import { pendingRecounts } from '#schema/plays'
import { giveAvatar } from './avatars'
import { say, startChat, startGroup, talker } from './chat'
import { befriend, comeOnline } from './friends'
import { publishedPack } from './packs'
import { playerWithScore } from './rankings'
import { report, resolve } from './reports'
import type { TestServer } from './server'
import { TestTournament } from './tournaments'
import type { Player } from './world'

export const ADA = { email: 'ada@example.com', displayName: 'Ada' }
export const BO = { email: 'bo@example.com', displayName: 'ぼうけん' }
export const MODERATOR_EMAIL = 'moderator@example.com'
/** What COPY has to escape. */
export const AWKWARD_TEXT = 'two\nlines, a \\. and \\N, "quotes" and 矢印 🎵'

/** Leaves the day's rank snapshot half taken, which is when its working table has rows. */
async function beginRankSnapshot({ platform }: TestServer): Promise<void> {
	const stop = new AbortController()
	const transact: typeof platform.transact = async (work) => {
		const result = await platform.transact(work)
		if ((await platform.db.rows(sql`select from frozen_ratings`)).length > 0) stop.abort()
		return result
	}
	await takeDailySnapshot({ ...platform, transact }, stop.signal)
}

async function writeAcrossABlock(server: TestServer): Promise<void> {
	const [writer, blocker] = [await talker(server), await server.player()]
	const group = await startGroup(writer, blocker, await server.player())
	await blocker.call(blockPlayer, { body: { playerId: writer.id } })
	await say(writer.socket, group, 'Withheld')
	writer.socket.socket.close()
}

/** Puts rows in every table, and stops the server's jobs so that they stay. Gives Ada. */
export async function fillEveryTable(server: TestServer): Promise<Player> {
	const { operator, guest } = server
	const charts = await server.charts(5, 8, 10, 12, 15)
	const chartId = charts[4]?.id
	assert(chartId)
	const ada = await playerWithScore(server, charts, 900_000, ADA)
	const bo = await playerWithScore(server, charts, 910_000, BO)
	const moderator = await server.player({ email: MODERATOR_EMAIL })
	await operator.call(grantModerator, { body: { email: MODERATOR_EMAIL } })
	await server.passTime(DAY)
	await server.platform.jobs.stop()
	server.clock.advance(DAY)

	await befriend(ada, bo)
	await giveAvatar(ada)
	await ada.call(registerPushToken, { body: { token: 'push-token' } })
	await ada.call(blockPlayer, { body: { playerId: (await server.player()).id } })
	const socket = await comeOnline(ada)
	await say(socket, await startChat(ada, bo), AWKWARD_TEXT)
	socket.socket.close()
	await writeAcrossABlock(server)

	const arcadeId = await server.arcade()
	await operator.call(createArcadeEvent, {
		params: { id: arcadeId },
		body: { title: 'Late session', startsAt: '2099-01-01T20:00:00Z' },
	})
	const tournament = await TestTournament.inQualifiers(server, [chartId], [ada, bo])
	const cabinet = await server.game(ada, await server.device({ arcadeId }))
	await bo.game.play(chartId, 920_000)
	await cabinet.play(chartId, 1_000_000)
	await tournament.advance()
	await tournament.win(ada, 1)

	await ada.call(makeDownloadLink, { params: await publishedPack(ada, moderator) })
	const hidden = await publishedPack(bo, moderator)
	await bo.game.play(hidden.songs[0]?.charts[0]?.id ?? '', 100_000)
	await resolve(moderator, await report(ada, 'pack', hidden.id), 'hide')
	await server.platform.db
		.insert(pendingRecounts)
		.values({ playerId: bo.id })
		.onConflictDoNothing()
	await report(bo, 'user', ada.id, 'A note')

	const leaver = await server.player()
	await leaver.call(deleteMe)
	await server.player({ requestId: randomUUID() })
	await guest.call(oneTimeSignIn, { body: { email: BO.email } })
	await guest.send(logIn, { body: { email: BO.email, password: 'not the password' } })
	await beginRankSnapshot(server)
	return ada
}
