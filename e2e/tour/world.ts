import { createArcadeEvent } from '@rhythm/core/contract/arcades'
import { requestFriend } from '@rhythm/core/contract/friends'
import { createSignInCode } from '@rhythm/core/contract/game-sign-in'
import { DAY } from '../../server/src/platform/clock'
import { say, startGroup, talker } from '../../server/test/chat'
import { befriend, changeSettings } from '../../server/test/friends'
import { pendingPack } from '../../server/test/packs'
import { report } from '../../server/test/reports'
import { TestTournament } from '../../server/test/tournaments'
import type { Player, World } from '../../server/test/world'

export interface TourWorld {
	me: Player
	friend: Player
	signInCode: string
}

/** Parts of a world that is already filled, to use in place of new ones. */
interface Existing {
	me?: Player
	/** Five pad charts. */
	chartIds?: string[]
	arcadeId?: string
}

/** A moderator with something to see on every screen. */
export async function fillWorld(server: World, existing: Existing = {}): Promise<TourWorld> {
	const me = existing.me ?? (await server.moderator())
	const [friend, other] = [await talker(server, 'Ada'), await talker(server, 'Bo Rival')]
	const stranger = await server.player({ displayName: 'Kit' })
	await befriend(me, friend, other)
	await stranger.call(requestFriend, { body: { playerId: me.id } })
	await changeSettings(friend, { shareArcade: true })

	const chartIds =
		existing.chartIds ?? (await server.charts(6, 8, 10, 12, 15)).map(({ id }) => id)
	const cup = await TestTournament.inQualifiers(server, chartIds.slice(0, 2), [me, friend, other])
	const arcadeId = existing.arcadeId ?? (await server.arcade())
	await server.operator.call(createArcadeEvent, {
		params: { id: arcadeId },
		body: { title: 'Free play', startsAt: new Date(Date.now() + DAY).toISOString() },
	})
	for (const [index, player] of [friend, me, other].entries()) {
		const game = await server.game(player, await server.device({ arcadeId }))
		for (const id of chartIds) await game.play(id, 990_000 - index * 50_000)
	}
	await cup.advance()
	await cup.win(me, 1)
	await cup.win(me, 2)
	await cup.advance()

	await say(friend.socket, await startGroup(me, friend, other), 'Arcade on Saturday?')
	await pendingPack(me)
	await pendingPack(stranger)
	await report(friend, 'user', stranger.id, 'Asks again each time I decline.')
	const { code } = await (await server.device()).call(createSignInCode)
	return { me, friend, signInCode: code }
}
