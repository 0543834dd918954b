import { getPack, getSong } from '@rhythm/core/contract/library'
import { expect, test } from 'vitest'
import { addPack, songOf } from '#test/library'
import { useServer } from '#test/use-server'

const server = await useServer()
const [author, stranger] = [await server.player(), await server.player()]
const viewers = [author, await server.moderator(), stranger, await server.device()]
const shared = { official: false, authorId: author.id, coverKey: 'covers/a.jpg' }

test('a pack lists its songs and their charts in order', async () => {
	const pack = await addPack(server, shared, [songOf('B', {}, 12, 3), songOf('A')])
	expect(await stranger.call(getPack, { params: pack })).toEqual({
		...pack,
		hasZip: false,
		coverUrl: '/media/covers/a.jpg',
		author: { id: author.id, displayName: author.displayName, avatarUrl: null },
	})
	expect(await stranger.call(getSong, { params: pack.songs[0] })).toEqual({
		...pack.songs[0],
		packId: pack.id,
		isLive: true,
		myBests: [],
		pack: { id: pack.id, title: pack.title, coverUrl: '/media/covers/a.jpg' },
	})
})

test.each([
	['pending', null],
	['rejected', null],
	['withdrawn', null],
	['hidden', new Date()],
] as const)('a %s pack shows only to its author and moderators', async (status, publishedAt) => {
	const pack = await addPack(server, { ...shared, status, publishedAt })
	for (const [route, params] of [
		[getPack, pack],
		[getSong, pack.songs[0]!],
	] as const) {
		const answers = await Promise.all(
			viewers.map((viewer) => viewer.send(route, { params: { id: params.id } })),
		)
		expect(answers.map((answer) => answer.status)).toEqual([200, 200, 404, 404])
	}
})

test('a song that was published stays visible during review, without the edited pack', async () => {
	const pack = await addPack(server, { ...shared, status: 'pending' })
	expect((await stranger.send(getPack, { params: { id: pack.id } })).status).toBe(404)
	expect(await stranger.call(getSong, { params: pack.songs[0] })).toMatchObject({ pack: null })
})
