import { deleteMe, getMe, logIn, updateMe } from '@rhythm/core/contract/accounts'
import { SESSION_ENDED } from '@rhythm/core/contract/frames'
import { getPack } from '@rhythm/core/contract/library'
import { getPlayer } from '@rhythm/core/contract/players'
import { getLeaderboard } from '@rhythm/core/contract/plays'
import { getRankings } from '@rhythm/core/contract/rankings'
import { endSuspension, listModeratorActions, listSuspensions } from '@rhythm/core/contract/reports'
import { expect, test } from 'vitest'
import { giveAvatar } from '#test/avatars'
import { say, startChat, talker, textsOf } from '#test/chat'
import { comeOnline } from '#test/friends'
import { publishedPack, storedFiles } from '#test/packs'
import { idsOf, playerWithScore } from '#test/rankings'
import { queuedOn, report, resolve, sendReport } from '#test/reports'
import { useServer } from '#test/use-server'
import { PASSWORD } from '#test/world'

const server = await useServer()
const [moderator, colleague] = [await server.moderator(), await server.moderator()]
const reporter = await talker(server)
const charts = await server.charts(10, 10, 10, 10, 10)

const logInAs = ({ email }) => server.guest.send(logIn, { body: { email, password: PASSWORD } })

async function actionsOn({ id }) {
	const { rows } = await moderator.call(listModeratorActions)
	return rows
		.filter(({ player }) => player?.id === id)
		.map((row) => [row.action, row.moderator.id])
}

test('dismissing closes every report on the target, and leaves the content and other reports', async () => {
	const author = await talker(server)
	const chatId = await startChat(author, reporter)
	const { id } = await say(author.socket, chatId, 'Harmless')
	await report(reporter, 'message', id)
	const reportId = await report(reporter, 'user', author.id)
	await report(await server.player(), 'user', author.id)
	expect(await queuedOn(moderator, author.id)).toMatchObject([{ openCount: 2 }, { openCount: 2 }])

	expect((await resolve(moderator, reportId, 'dismiss')).body).toEqual({ resolved: 2 })
	expect(await queuedOn(moderator, author.id)).toEqual([])
	expect(await queuedOn(moderator, id)).toHaveLength(1)
	expect((await author.call(getMe)).displayName).toBe(author.displayName)
})

test('a hidden message leaves the chat for both, and cannot be reported again', async () => {
	const author = await talker(server)
	const chatId = await startChat(author, reporter)
	await say(author.socket, chatId, 'Hello')
	const { id } = await say(author.socket, chatId, 'Insult')
	await resolve(moderator, await report(reporter, 'message', id), 'hide')
	expect(await textsOf(reporter, chatId)).toEqual(['Hello'])
	expect(await textsOf(author, chatId)).toEqual(['Hello'])
	expect((await sendReport(reporter, 'message', id)).status).toBe(404)
})

test('a hidden player loses avatar and name everywhere, until they choose another', async () => {
	const player = await playerWithScore(server, charts, 800_000, { displayName: 'Rude Name' })
	const avatarKey = await giveAvatar(player)
	expect(storedFiles(server)).toContain(avatarKey)
	await reporter.call(getRankings)
	await resolve(moderator, await report(reporter, 'user', player.id), 'hide')
	await server.platform.bus.settled()

	const seen = await reporter.call(getPlayer, { params: player })
	expect(seen).toMatchObject({ displayName: expect.stringMatching(/^Player /), avatarUrl: null })
	expect(JSON.stringify(await reporter.call(getRankings))).not.toContain('Rude Name')
	expect(storedFiles(server)).not.toContain(avatarKey)

	const rename = (displayName) => player.send(updateMe, { body: { displayName } })
	expect((await rename(seen.displayName)).body.nameHidden).toBe(true)
	expect((await rename('Kind Name')).body.nameHidden).toBe(false)
	expect((await rename('RUDE name')).body).toMatchObject({ code: 'name_hidden' })
})

test('suspending hides the play, ends all access, and is told at sign-in until lifted', async () => {
	const cheat = await playerWithScore(server, charts, 900_000)
	const playId = await cheat.game.play(charts[0].id, 1_000_000)
	const socket = await comeOnline(cheat)
	await resolve(moderator, await report(reporter, 'play', playId), 'suspend')

	expect(await socket.closed).toBe(SESSION_ENDED)
	expect((await cheat.send(getMe)).status).toBe(401)
	expect(await logInAs(cheat)).toMatchObject({ status: 403, body: { code: 'suspended' } })
	expect(idsOf(await reporter.call(getRankings))).not.toContain(cheat.id)
	expect((await colleague.call(listSuspensions)).rows).toMatchObject([
		{ player: { id: cheat.id }, moderator: { id: moderator.id } },
	])

	const params = { playerId: cheat.id }
	await colleague.call(endSuspension, { params })
	expect((await moderator.send(endSuspension, { params })).status).toBe(409)
	expect((await logInAs(cheat)).status).toBe(200)
	expect((await colleague.call(listSuspensions)).rows).toEqual([])
	const { rows } = await reporter.call(getLeaderboard, { params: charts[0] })
	expect(rows[0]).toMatchObject({ player: { id: cheat.id }, score: 900_000 })
	expect(await actionsOn(cheat)).toEqual([
		['lift', colleague.id],
		['suspend', moderator.id],
	])
})

test("suspending a pack's author hides the pack and its cover", async () => {
	const author = await server.player()
	const pack = await publishedPack(author, moderator)
	await resolve(moderator, await report(reporter, 'pack', pack.id), 'suspend')
	expect((await reporter.send(getPack, { params: pack })).status).toBe(404)
	expect((await fetch(server.url + pack.coverUrl)).status).toBe(404)
	expect((await logInAs(author)).status).toBe(403)
})

test('a suspension that cannot be made changes nothing', async () => {
	const [{ packId }] = await server.charts(5)
	const log = await moderator.call(listModeratorActions)
	const refusal = await resolve(moderator, await report(reporter, 'pack', packId), 'suspend')
	expect(refusal).toMatchObject({ status: 409, body: { code: 'no_author' } })
	expect(await queuedOn(moderator, packId)).toHaveLength(1)
	expect(await moderator.call(listModeratorActions)).toEqual(log)
})

test('of two moderators on one target, one acts and the other is told', async () => {
	const target = await server.player()
	const ids = [
		await report(reporter, 'user', target.id),
		await report(colleague, 'user', target.id),
	]
	const [suspending, dismissing] = await Promise.all([
		resolve(moderator, ids[0], 'suspend'),
		resolve(colleague, ids[1], 'dismiss'),
	])
	expect([suspending.status, dismissing.status].sort()).toEqual([200, 409])
	expect(await actionsOn(target)).toHaveLength(1)
	expect((await logInAs(target)).status).toBe(suspending.status === 200 ? 403 : 200)
})

test('two moderators cannot suspend each other at once', async () => {
	const [one, other] = [await server.moderator(), await server.moderator()]
	const ids = [await report(one, 'user', other.id), await report(other, 'user', one.id)]
	const outcomes = await Promise.all([
		resolve(one, ids[0], 'suspend'),
		resolve(other, ids[1], 'suspend'),
	])
	expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 401])
})

test('deleting the account does not save a reported score', async () => {
	const cheat = await playerWithScore(server, charts, 1_000_000)
	const reportId = await report(reporter, 'play', cheat.playIds[1])
	await cheat.call(deleteMe)
	expect(await queuedOn(moderator, cheat.playIds[1])).toMatchObject([{ author: null }])
	await resolve(moderator, reportId, 'hide')
	const { rows } = await reporter.call(getLeaderboard, { params: charts[1] })
	expect(rows.map(({ playId }) => playId)).not.toContain(cheat.playIds[1])
})
