import { DAY } from '../../server/src/platform/clock'
import { startGroup, talker } from '../../server/test/chat'
import { publishedPack } from '../../server/test/packs'
import type { TestServer } from '../../server/test/server'
import type { TestTournament } from '../../server/test/tournaments'

/** A moderator and two friends, who have all played five charts at one arcade two days ago. */
export async function fillListWorld(server: TestServer) {
	const me = await server.moderator()
	const colleague = await server.moderator()
	const [ada, bo] = [await talker(server, 'Ada'), await talker(server, 'Bo Rival')]
	const groupId = await startGroup(me, ada, bo)
	const pack = await publishedPack(ada, colleague, { title: 'Garage Tapes' })
	const charts = await server.charts(6, 8, 10, 12, 15)
	const chartIds = charts.map(({ id }) => id)
	const arcadeId = await server.arcade()
	for (const [index, player] of [ada, me, bo].entries()) {
		const game = await server.game(player, await server.device({ arcadeId }))
		for (const id of chartIds) await game.play(id, 900_000 - index * 50_000)
	}
	await server.passTime(2 * DAY)
	const games = { mine: await server.game(me), adas: await server.game(ada) }
	const officialPackId = charts[0]!.packId
	const cups: TestTournament[] = []
	return {
		me,
		colleague,
		ada,
		bo,
		groupId,
		pack,
		officialPackId,
		chartIds,
		arcadeId,
		games,
		cups,
	}
}

export type ListWorld = Awaited<ReturnType<typeof fillListWorld>>
