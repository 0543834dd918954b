import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { getMe } from '@rhythm/core/contract/accounts'
import { removeAvatar, setAvatar } from '@rhythm/core/contract/avatar'
import { MAX_PICTURE_BYTES } from '@rhythm/core/contract/media'
import { getRankings } from '@rhythm/core/contract/rankings'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { befriend, comeOnline } from '#test/friends'
import { coverPng, formOf } from '#test/pack-files'
import { playerWithScore } from '#test/rankings'
import { useServer } from '#test/use-server'

const server = await useServer()
const { bus, media } = server.platform
const send = (player, avatar) => player.send(setAvatar, { body: formOf({ avatar }) })

async function storedUrls() {
	await bus.settled()
	return (await readdir(join(media.folder, 'avatars'))).map((name) => `/media/avatars/${name}`)
}

test('a picture is resized and stripped, shows everywhere at once, and replaces the last', async () => {
	const player = await playerWithScore(server, await server.charts(1, 2, 3, 4, 5), 900_000)
	const friend = await server.player()
	await befriend(player, friend)
	await send(player, await coverPng())
	const socket = await comeOnline(friend)
	const inRanking = async () => (await friend.call(getRankings)).rows[0].player.avatarUrl
	await inRanking()

	const photo = await sharp(await coverPng('teal'))
		.withExif({ IFD0: { Artist: 'Sam' } })
		.jpeg()
		.toBuffer()
	const { avatarUrl } = (await send(player, photo)).body
	const served = await sharp(await (await fetch(server.url + avatarUrl)).arrayBuffer()).metadata()
	expect([served.width, served.height, served.exif]).toEqual([256, 256, undefined])
	expect(await inRanking()).toBe(avatarUrl)
	await socket.next(
		'friendship.update',
		({ change }) => change.friend?.player.avatarUrl === avatarUrl,
	)
	expect(await storedUrls()).toEqual([avatarUrl])

	expect((await player.call(removeAvatar)).avatarUrl).toBeNull()
	expect(await inRanking()).toBeNull()
	expect(await storedUrls()).toEqual([])
})

test.each([
	['no file', undefined, 400],
	['text', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
	['too many bytes', Buffer.alloc(MAX_PICTURE_BYTES + 1), 413],
])('%s is refused, and the picture stays', async (_, avatar, status) => {
	const player = await server.player()
	const { avatarUrl } = (await send(player, await coverPng())).body
	const before = await storedUrls()
	expect(await send(player, avatar)).toMatchObject({ status, body: { field: 'avatar' } })
	expect((await player.call(getMe)).avatarUrl).toBe(avatarUrl)
	expect(await storedUrls()).toEqual(before)
})
