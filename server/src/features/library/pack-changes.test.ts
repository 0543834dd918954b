import { randomUUID } from 'node:crypto'
import { getPack, listPacks } from '@rhythm/core/contract/library'
import * as api from '@rhythm/core/contract/pack-sharing'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { HOUR } from '#platform/clock'
import { packs, songs } from '#schema/library'
import { coverPng, formOf, largeZip, packForm, packZip } from '#test/pack-files'
import { pendingPack, publishedPack, storedFiles } from '#test/packs'
import { useServer } from '#test/use-server'

const server = await useServer()
const [author, moderator] = [await server.player(), await server.moderator()]
const { db, bus } = server.platform

const edit = (params, parts) => author.send(api.editPack, { params, body: formOf(parts) })
const titlesOf = (pack) => pack.songs.map(({ title }) => title)

async function filesNow() {
	await bus.settled()
	return storedFiles(server)
}

test('an edit that changes nothing does nothing', async () => {
	const archive = await packZip()
	const pack = await publishedPack(author, moderator, { archive })
	const files = await filesNow()
	const same = { title: ` ${pack.title}`, description: pack.description }
	for (const parts of [{}, same, { cover: await coverPng(), archive }])
		expect((await edit(pack, parts)).body).toEqual(pack)
	expect(await filesNow()).toEqual(files)
})

test('a rejected zip is replaced, and the next reviewer sees why it was rejected', async () => {
	const params = await pendingPack(author, { archive: await packZip({ title: 'Off' }) })
	await moderator.call(api.rejectPack, { params, body: { reason: 'Off sync' } })
	const files = await filesNow()
	expect((await edit(params, { archive: Buffer.from('No zip') })).body.code).toBe('not_a_zip')
	await edit(params, { archive: await packZip({ title: 'On' }, { title: 'New' }) })

	const seen = await moderator.call(api.getPackReview, { params })
	expect(seen).toMatchObject({ status: 'pending', earlierRejection: 'Off sync' })
	expect(titlesOf(seen)).toEqual(['On', 'New'])
	expect(await filesNow()).toHaveLength(files.length)
	expect((await moderator.call(api.publishPack, { params })).earlierRejection).toBeNull()

	await server.passTime(2 * HOUR)
	expect(await db.$count(packs, eq(packs.isDraft, true))).toBe(0)
	expect(await db.$count(songs, eq(songs.title, 'Off'))).toBe(0)
	expect(titlesOf(await author.call(getPack, { params }))).toEqual(['On', 'New'])
})

test('the zip of a pack that was ever published stays', async () => {
	const params = await publishedPack(author, moderator)
	await author.call(api.withdrawPack, { params })
	const { status, body } = await edit(params, { archive: await packZip({ title: 'Other' }) })
	expect([status, body.code]).toEqual([409, 'zip_published'])
	expect(await author.call(api.resubmitPack, { params })).toMatchObject({
		status: 'pending',
		songs: params.songs,
	})
})

test('a retry with a corrected title and another zip corrects the one pack', async () => {
	const player = await server.player()
	const { id } = await pendingPack(player, { id: randomUUID(), title: 'Tpyo' })
	const body = await packForm({ id, title: 'Typo', archive: await packZip({ title: 'Other' }) })
	const retry = await player.send(api.sharePack, { body })
	expect([retry.status, titlesOf(retry.body)]).toEqual([200, ['Other']])
	expect((await player.call(api.listMyPacks)).rows).toMatchObject([{ id, title: 'Typo' }])
})

test('a pack that is stored and read in many pieces comes back whole and in order', async () => {
	const params = await pendingPack(author, { archive: await largeZip(100, 10) })
	const pack = await author.call(getPack, { params })
	expect(titlesOf(pack)).toEqual(Array.from({ length: 100 }, (_, index) => `Song ${index}`))
	expect(new Set(pack.songs.flatMap(({ charts }) => charts.map(({ hash }) => hash))).size).toBe(
		1000,
	)
})

test('a zip that is imported twice is published once, until it is withdrawn', async () => {
	const archive = await packZip({ title: 'Only Once' })
	const send = async (title) =>
		server.operator.send(api.importOfficialPack, { body: await packForm({ title, archive }) })
	const listed = async () =>
		(await author.call(listPacks, { query: { search: 'only once' } })).rows.map(
			({ title }) => title,
		)

	const tries = await Promise.all([send('Tpyo'), send('Tpyo')])
	expect(tries.map(({ status }) => status).sort()).toEqual([200, 201])
	expect(await listed()).toEqual(['Tpyo'])

	const params = tries[0].body
	await server.operator.call(api.withdrawOfficialPack, { params })
	expect(await listed()).toEqual([])
	await (await server.game(author)).play(params.songs[0]!.charts[0]!.id, 900_000)
	expect((await send('Typo')).status).toBe(201)
	expect(await listed()).toEqual(['Typo'])
})

test("the operator cannot withdraw a player's pack", async () => {
	const params = await publishedPack(author, moderator)
	expect((await server.operator.send(api.withdrawOfficialPack, { params })).status).toBe(404)
})
