import type { Chart } from '@rhythm/core/contract/chart'
import type { RankingPage } from '@rhythm/core/contract/rankings'
import type { Game, Player, World } from './world'

export type RankedPlayer = Player & { game: Game; playIds: string[] }

/** A new player who has made the same score on each chart, on a pad at home. */
export async function playerWithScore(
	world: World,
	charts: Chart[],
	score: number,
	details?: Parameters<World['player']>[0],
): Promise<RankedPlayer> {
	const player = await world.player(details)
	const game = await world.game(player)
	const playIds = []
	for (const chart of charts) playIds.push(await game.play(chart.id, score))
	return Object.assign(player, { game, playIds })
}

export function idsOf({ rows }: Pick<RankingPage, 'rows'>): string[] {
	return rows.map(({ player }) => player.id)
}
