import type { ServedFriend } from '@rhythm/core/contract/friends'
import type { Db } from '#platform/database/db'
import { Json } from '#platform/json'
import { JsonCache } from '#platform/json-cache'
import { loadPresences, loadPresenceVersions, toFriend } from '#queries/presence'

const CACHE_BYTES = 6_000_000

export interface FriendRow {
	value: ServedFriend
	json: Json<ServedFriend>
}

export function toFriendRow(value: ServedFriend): FriendRow {
	return { value, json: Json.of(value) }
}

/**
 * Gives players as all their friends see them. A kept row is used only once the database has confirmed
 * its version, so it never outlives a change of status or privacy.
 */
export class FriendRows {
	private readonly cache = new JsonCache<ServedFriend>({ maxBytes: CACHE_BYTES })

	constructor(private readonly db: Db) {}

	/** By player id. A suspended or deleted player has no row. */
	async load(playerIds: string[], now: Date): Promise<Map<string, FriendRow>> {
		const rows = await this.loadUnchanged(playerIds, now)
		const missing = playerIds.filter((id) => !rows.has(id))
		if (missing.length === 0) return rows
		for (const [id, presence] of await loadPresences(this.db, missing, now)) {
			const friend = toFriend(presence, false)
			// The version does not cover a game or an arcade, so such a row is always read afresh.
			const isBusy = presence.status.playing ?? presence.status.arcade
			rows.set(
				id,
				isBusy ? toFriendRow(friend) : this.cache.set(id, presence.version, friend),
			)
		}
		return rows
	}

	private async loadUnchanged(playerIds: string[], now: Date): Promise<Map<string, FriendRow>> {
		const rows = new Map<string, FriendRow>()
		const keptIds = playerIds.filter((id) => this.cache.latest(id))
		if (keptIds.length === 0) return rows
		for (const { playerId, version } of await loadPresenceVersions(this.db, keptIds, now)) {
			const kept = this.cache.get(playerId, version)
			if (kept) rows.set(playerId, kept)
		}
		return rows
	}
}
