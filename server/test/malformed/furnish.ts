import { randomUUID } from 'node:crypto'
import { basename } from 'node:path'
import { createArcadeEvent } from '@rhythm/core/contract/arcades'
import { requestFriend } from '@rhythm/core/contract/friends'
import { createSignInCode, listGameSessions } from '@rhythm/core/contract/game-sign-in'
import type { TokenKind } from '@rhythm/core/contract/route'
import { say, startChat, startGroup } from '../chat'
import { coverPng, packZip } from '../pack-files'
import { pendingPack, publishedPack } from '../packs'
import { report } from '../reports'
import { TestSocket } from '../socket'
import { TestTournament } from '../tournaments'
import { PASSWORD, type World } from '../world'

/** Good values, by a field's name, by the path segment before an `:id`, or by format. */
export type Samples = Record<string, unknown[] | undefined>

export interface Furnished {
	tokens: Record<TokenKind, string | undefined>
	samples: Samples
}

/** Makes one of everything, so that a request gets past its look-ups to the queries behind them. */
export async function furnish(world: World): Promise<Furnished> {
	const [player, friend, asker, moderator, arcadeId, charts] = await Promise.all([
		world.player(),
		world.player(),
		world.player(),
		world.moderator(),
		world.arcade(),
		world.charts(4, 8, 12, 16, 20),
	])
	const chartIds = charts.map(({ id }) => id)
	const machine = await world.device({ arcadeId })
	const game = await world.game(player, machine)
	const playIds = await Promise.all(chartIds.map((id) => game.play(id, 900_000)))
	const group = await startGroup(player, friend, moderator)
	await asker.call(requestFriend, { body: { playerId: player.id } })
	const socket = await TestSocket.open(friend)
	const message = await say(socket, group, 'Hello')
	socket.socket.close()

	const packs = [await pendingPack(player), await publishedPack(player, moderator)]
	const songs = packs.flatMap((pack) => pack.songs)
	const bracket = await TestTournament.inQualifiers(world, chartIds, [player, friend])
	await game.play(chartIds[0]!, 950_000)
	await (await world.game(friend)).play(chartIds[0]!, 800_000)
	await bracket.advance()
	const announced = await TestTournament.announce(world, chartIds)
	const startsAt = '2090-05-01T18:00:00Z'
	const event = await world.operator.call(createArcadeEvent, {
		params: { id: arcadeId },
		body: { title: 'Free play', startsAt },
	})
	const playerIds = [friend.id, asker.id, player.id]
	const conversations = [group, await startChat(player, friend)]

	return {
		tokens: {
			session: player.token,
			moderator: moderator.token,
			operator: world.operator.token,
			gameKey: world.gameKey.token,
			device: machine.token,
			play: game.token,
		},
		samples: {
			players: playerIds,
			playerId: playerIds,
			memberId: [friend.id, moderator.id],
			charts: chartIds,
			chartId: chartIds,
			plays: playIds,
			'play-sessions': playIds,
			packs: [...packs.map(({ id }) => id), charts[0]!.packId],
			songs: songs.map(({ id }) => id),
			conversations,
			conversationId: conversations,
			messageId: [message.id],
			arcades: [arcadeId],
			arcadeId: [arcadeId],
			events: [event.id],
			machines: [(await world.device({ arcadeId })).id],
			games: (await player.call(listGameSessions)).rows.map(({ id }) => id),
			tournaments: [announced.params.id, bracket.params.id],
			matches: (await bracket.read()).matches.map(({ id }) => id),
			reports: [
				await report(player, 'user', asker.id),
				await report(friend, 'pack', packs[1]!.id),
			],
			targetId: [friend.id, message.id, packs[1]!.id, playIds[0]],
			'signin-codes': [(await machine.call(createSignInCode)).code],
			email: [asker.email, `${randomUUID()}@example.com`],
			newEmail: [asker.email, `${randomUUID()}@example.com`],
			password: [PASSWORD],
			oldPassword: [PASSWORD],
			country: ['US'],
			region: ['US-CA'],
			cursor: [undefined],
			kind: ['covers'],
			name: ['Some name', basename(packs[1]!.coverUrl!)],
			archive: [await packZip()],
			binary: [await coverPng()],
			'date-time': [startsAt],
			uuid: [randomUUID()],
		},
	}
}
