import { revokeModerator } from '@rhythm/core/contract/accounts'
import { listPendingPacks, publishPack, rejectPack } from '@rhythm/core/contract/pack-sharing'
import { listModeratorActions, RESOLUTIONS } from '@rhythm/core/contract/reports'
import { expect, test } from 'vitest'
import { pendingPack } from '#test/packs'
import { queuedOn, report, resolve } from '#test/reports'
import { useServer } from '#test/use-server'

const server = await useServer()
const [moderator, colleague] = [await server.moderator(), await server.moderator()]
const params = await pendingPack(moderator)
const reportId = await report(await server.player(), 'user', moderator.id)

async function queueLengths(reader) {
	const { rows } = await reader.call(listPendingPacks)
	return [rows.length, (await queuedOn(reader, moderator.id)).length]
}

test("a moderator's own pack, and a report about them, go to the others", async () => {
	expect(await queueLengths(moderator)).toEqual([0, 0])
	expect(await queueLengths(colleague)).toEqual([1, 1])
	for (const refusal of [
		await moderator.send(publishPack, { params }),
		await moderator.send(rejectPack, { params, body: { reason: 'No' } }),
		...(await Promise.all(RESOLUTIONS.map((action) => resolve(moderator, reportId, action)))),
	])
		expect(refusal).toMatchObject({ status: 403, body: { code: 'own_case' } })
})

test('suspending the others changes nothing', async () => {
	await resolve(moderator, await report(moderator, 'user', colleague.id), 'suspend')
	expect((await resolve(moderator, reportId, 'dismiss')).body.code).toBe('own_case')
})

test('the only moderator decides on their own, and the log says so', async () => {
	await server.operator.call(revokeModerator, { body: { email: colleague.email } })
	expect(await queueLengths(moderator)).toEqual([1, 1])
	expect((await resolve(moderator, reportId, 'suspend')).body.code).toBe('own_account')
	await resolve(moderator, reportId, 'dismiss')
	await moderator.call(publishPack, { params })
	const own = { moderator: { id: moderator.id }, player: { id: moderator.id } }
	expect((await moderator.call(listModeratorActions)).rows).toMatchObject([
		{ action: 'publish', targetType: 'pack', ...own },
		{ action: 'dismiss', ...own },
		{ action: 'suspend' },
	])
})
