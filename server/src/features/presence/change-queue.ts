import { PlayerChanges } from './player-changes'

const PLAYERS_PER_BATCH = 200

/**
 * Gathers changes by player and tells it one batch at a time. Each batch reads the database after the
 * last one has been sent, so a frame can never carry an older state than the one before it.
 */
export class ChangeQueue {
	private readonly untold = new Map<string, PlayerChanges>()
	private telling?: Promise<void>

	constructor(
		private readonly tell: (batch: ReadonlyMap<string, PlayerChanges>) => Promise<void>,
	) {}

	about(playerId: string): PlayerChanges {
		const changes = this.untold.get(playerId) ?? new PlayerChanges()
		this.untold.set(playerId, changes)
		return changes
	}

	/** Resolves once all is told. A batch that fails is kept for the next call. */
	flush(): Promise<void> {
		// Waiting a tick lets the other events of this turn join the batch.
		this.telling ??= Promise.resolve().then(() => this.tellAll())
		return this.telling
	}

	private async tellAll(): Promise<void> {
		const batch = new Map<string, PlayerChanges>()
		try {
			while (this.untold.size > 0) {
				batch.clear()
				for (const [playerId, changes] of this.untold) {
					this.untold.delete(playerId)
					if (batch.set(playerId, changes).size === PLAYERS_PER_BATCH) break
				}
				await this.tell(batch)
			}
		} catch (error) {
			for (const [playerId, changes] of batch) this.about(playerId).absorb(changes)
			throw error
		} finally {
			this.telling = undefined
		}
	}
}
