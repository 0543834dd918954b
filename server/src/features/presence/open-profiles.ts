import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import type { PresenceWithFriends } from '#queries/presence'
import { loadRelationships } from '#visibility/relations'
import { maySeeProfile, type Relation } from '#visibility/rules'
import type { ChangeBatch } from './change-queue'
import { type Presences, statusFrame } from './tell-friends'

/** A socket's open profile, with what it was last told, so that it hears only of changes. */
interface Watch {
	connection: Connection
	playerId: string
	toldStatus?: string
	toldProfile?: string
}

/** What the viewer sees of a profile. The level is left out, as a change in it could reveal a hidden play. */
function profileShown(presence: PresenceWithFriends | undefined, relation: Relation): string {
	if (!presence) return 'gone'
	const { player, country, region } = presence
	return JSON.stringify([player, maySeeProfile(presence, relation) && [country, region]])
}

function tellWatcher(
	watch: Watch,
	presence: PresenceWithFriends | undefined,
	relation: Relation,
): void {
	const { connection, playerId } = watch
	const profile = profileShown(presence, relation)
	if (watch.toldProfile && watch.toldProfile !== profile) {
		connection.send({ type: 'profile.changed', playerId })
	}
	watch.toldProfile = profile

	const frame = presence
		? statusFrame(presence, relation)
		: ({ type: 'presence.update', playerId, online: false } as const)
	// A friend needs only the first answer here, because `sendStatuses` sends them each change.
	const status = presence && relation === 'friend' ? 'as a friend' : JSON.stringify(frame)
	if (watch.toldStatus !== status) connection.send(frame)
	watch.toldStatus = status
}

/** The profiles that are open on this process's sockets. */
export class OpenProfiles {
	private readonly byConnection = new Map<Connection, Watch>()
	private readonly byPlayer = new Map<string, Set<Watch>>()

	constructor(private readonly platform: Platform) {}

	start(connection: Connection, playerId: string): void {
		this.stop(connection)
		// Frames are handled in turn, so the socket may have closed since it asked.
		if (connection.socket.readyState !== connection.socket.OPEN) return
		const watch = { connection, playerId }
		this.byConnection.set(connection, watch)
		this.byPlayer.set(playerId, (this.byPlayer.get(playerId) ?? new Set<Watch>()).add(watch))
	}

	stop(connection: Connection): void {
		const watch = this.byConnection.get(connection)
		if (!watch) return
		this.byConnection.delete(connection)
		const others = this.byPlayer.get(watch.playerId)
		others?.delete(watch)
		if (others?.size === 0) this.byPlayer.delete(watch.playerId)
	}

	has(playerId: string): boolean {
		return this.byPlayer.has(playerId)
	}

	watched(): string[] {
		return [...this.byPlayer.keys()]
	}

	async sendChanges(batch: ChangeBatch, presences: Presences): Promise<void> {
		const watches = [...batch.keys()].flatMap((id) => [...(this.byPlayer.get(id) ?? [])])
		const relationships = await loadRelationships(
			this.platform.db,
			watches.map(({ connection, playerId }) => ({
				viewerId: connection.playerId,
				playerId,
			})),
		)
		for (const [index, watch] of watches.entries()) {
			const relationship = relationships[index]
			if (relationship && this.byConnection.get(watch.connection) === watch) {
				tellWatcher(watch, presences.get(watch.playerId), relationship.relation)
			}
		}
	}
}
