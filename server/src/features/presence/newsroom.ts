import { News } from './news'

const PLAYERS_PER_ROUND = 200

/**
 * Gathers news by player and tells it one round at a time. Each round reads the database after the
 * last one has been sent, so a frame can never carry an older state than the one before it.
 */
export class Newsroom {
	private readonly untold = new Map<string, News>()
	private telling?: Promise<void>

	constructor(private readonly tell: (round: ReadonlyMap<string, News>) => Promise<void>) {}

	about(playerId: string): News {
		const news = this.untold.get(playerId) ?? new News()
		this.untold.set(playerId, news)
		return news
	}

	/** Resolves once all is told. A round that fails is kept for the next call. */
	flush(): Promise<void> {
		// Waiting a tick lets the other events of this turn join the round.
		this.telling ??= Promise.resolve().then(() => this.tellAll())
		return this.telling
	}

	private async tellAll(): Promise<void> {
		const round = new Map<string, News>()
		try {
			while (this.untold.size > 0) {
				round.clear()
				for (const [playerId, news] of this.untold) {
					this.untold.delete(playerId)
					if (round.set(playerId, news).size === PLAYERS_PER_ROUND) break
				}
				await this.tell(round)
			}
		} catch (error) {
			for (const [playerId, news] of round) this.about(playerId).absorb(news)
			throw error
		} finally {
			this.telling = undefined
		}
	}
}
