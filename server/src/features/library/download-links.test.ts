import { logOut } from '@rhythm/core/contract/accounts'
import { makeDownloadLink, withdrawPack } from '@rhythm/core/contract/pack-sharing'
import { expect, test } from 'vitest'
import { packZip } from '#test/pack-files'
import { pendingPack, publishedPack } from '#test/packs'
import { useServer } from '#test/use-server'
import { LINK_LIFETIME } from './download-links'

const server = await useServer()
const [author, player, moderator] = [
	await server.player(),
	await server.player(),
	await server.moderator(),
]
const linkTo = async (params, maker = player) =>
	(await maker.call(makeDownloadLink, { params })).url
const statusOf = async (url) => (await fetch(server.url + url, { method: 'HEAD' })).status

test('a link gives the zip under its title to anyone, for a while', async () => {
	const archive = await packZip()
	const url = await linkTo(await publishedPack(author, moderator, { archive, title: '夜 "1"' }))
	const response = await fetch(server.url + url)
	expect(Buffer.from(await response.arrayBuffer())).toEqual(archive)
	expect(response.headers.get('content-disposition')).toContain("UTF-8''%e5%a4%9c%20%221%22.zip")
	server.clock.advance(LINK_LIFETIME)
	expect(await statusOf(url)).toBe(410)
})

test('a link opens no other pack, and no more than its maker may', async () => {
	const [published, pending] = [await publishedPack(author, moderator), await pendingPack(author)]
	const url = await linkTo(published)
	expect(await statusOf(url.replace(published.id, pending.id))).toBe(410)
	expect((await player.send(makeDownloadLink, { params: pending })).status).toBe(404)
	await author.call(withdrawPack, { params: published })
	expect(await statusOf(url)).toBe(404)

	const forReview = await linkTo(pending, moderator)
	expect(await statusOf(forReview)).toBe(200)
	await moderator.call(logOut)
	expect(await statusOf(forReview)).toBe(410)
})
