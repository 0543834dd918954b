import { PlayerChanges } from './player-changes'

const PLAYERS_PER_BATCH = 200

/** Changes by the id of the player that they are about. */
export type ChangeBatch = ReadonlyMap<string, PlayerChanges>

/**
 * Gathers changes by player and hands them to `send`, one batch at a time. A batch reads the database
 * only after the one before has been sent, so a frame never carries an older state than the last.
 */
export class ChangeQueue {
	private readonly unsent = new Map<string, PlayerChanges>()
	private sending?: Promise<void>

	constructor(private readonly send: (batch: ChangeBatch) => Promise<void>) {}

	/** Queues the player, and gives their changes to be filled in. */
	about(playerId: string): PlayerChanges {
		const changes = this.unsent.get(playerId) ?? new PlayerChanges()
		this.unsent.set(playerId, changes)
		return changes
	}

	/** Resolves once the queue is empty. A batch that fails is kept for the next call. */
	flush(): Promise<void> {
		// Waiting a tick lets the other events of this turn join the batch.
		this.sending ??= Promise.resolve().then(() => this.sendAll())
		return this.sending
	}

	private async sendAll(): Promise<void> {
		const batch = new Map<string, PlayerChanges>()
		try {
			while (this.unsent.size > 0) {
				batch.clear()
				for (const [playerId, changes] of this.unsent) {
					this.unsent.delete(playerId)
					if (batch.set(playerId, changes).size === PLAYERS_PER_BATCH) break
				}
				await this.send(batch)
			}
		} catch (error) {
			for (const [playerId, changes] of batch) this.about(playerId).merge(changes)
			throw error
		} finally {
			this.sending = undefined
		}
	}
}
