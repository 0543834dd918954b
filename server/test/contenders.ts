import type { Chart } from '@rhythm/core/contract/chart'
import type { GameType } from '@rhythm/core/contract/fields'
import { acceptFriend, requestFriend } from '@rhythm/core/contract/friends'
import type { Game, Player, World } from './world'

export type Contender = Player & { game: Game }

interface Details {
	country?: string
	region?: string
	device?: GameType
}

/** Players on the same five charts of difficulty 10, so that a score of 900,000 rates 9. */
export class Contenders {
	private constructor(
		private readonly world: World,
		readonly charts: Chart[],
	) {}

	static async on(world: World): Promise<Contenders> {
		return new Contenders(world, await world.charts(10, 10, 10, 10, 10))
	}

	/** Signed in to a game, with no plays yet. */
	async newcomer(
		displayName: string,
		{ device = 'pad', ...place }: Details = {},
	): Promise<Contender> {
		const player = await this.world.player({ displayName, ...place })
		const game = await this.world.game(player, await this.world.device({ gameType: device }))
		return Object.assign(player, { game })
	}

	async ranked(displayName: string, score: number, details?: Details): Promise<Contender> {
		const player = await this.newcomer(displayName, details)
		await this.play(player, score)
		return player
	}

	async play({ game }: Contender, score: number, charts = this.charts): Promise<void> {
		for (const chart of charts) await game.play(chart.id, score)
	}

	async befriend(one: Player, other: Player): Promise<void> {
		await one.call(requestFriend, { body: { playerId: other.id } })
		await other.call(acceptFriend, { params: { playerId: one.id } })
	}
}
