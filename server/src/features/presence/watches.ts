import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import type { PlayerPresence } from '#queries/presence'
import { loadRelationships } from '#visibility/relations'
import { maySeeProfile, type Relation } from '#visibility/rules'
import { type ChangeBatch, statusFrame, type Presences } from './tell-friends'

/** A socket's open profile, with what it was last told, so that it hears only of changes. */
interface Watch {
	connection: Connection
	playerId: string
	toldStatus?: string
	toldProfile?: string
}

/** The level is left out: it moves with each play, hidden or not. */
function profileShown(presence: PlayerPresence | undefined, relation: Relation): string {
	if (!presence) return 'gone'
	return JSON.stringify([presence.player, maySeeProfile(presence, relation) && presence.place])
}

function tellWatcher(watch: Watch, presence: PlayerPresence | undefined, relation: Relation): void {
	const { connection, playerId } = watch
	const profile = profileShown(presence, relation)
	if (watch.toldProfile && watch.toldProfile !== profile) {
		connection.send({ type: 'profile.changed', playerId })
	}
	watch.toldProfile = profile

	const frame = presence
		? statusFrame(presence, relation)
		: ({ type: 'presence.update', playerId, online: false } as const)
	// After the first answer, a friend gets the frames that all friends do.
	const status = presence && relation === 'friend' ? 'as a friend' : JSON.stringify(frame)
	if (watch.toldStatus !== status) connection.send(frame)
	watch.toldStatus = status
}

/** The profiles that are open on this process's sockets. */
export class Watches {
	private readonly byConnection = new Map<Connection, Watch>()
	private readonly byPlayer = new Map<string, Set<Watch>>()

	constructor(private readonly platform: Platform) {}

	start(connection: Connection, playerId: string): void {
		this.stop(connection)
		// Its frames wait their turn, so the socket may have closed by now.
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

	async tell(batch: ChangeBatch, presences: Presences): Promise<void> {
		const watches = [...batch.keys()].flatMap((id) => [...(this.byPlayer.get(id) ?? [])])
		const relations = await loadRelationships(
			this.platform.db,
			watches.map(({ connection, playerId }) => ({
				viewerId: connection.playerId,
				playerId,
			})),
		)
		for (const [index, watch] of watches.entries()) {
			const relationship = relations[index]
			if (relationship && this.byConnection.get(watch.connection) === watch) {
				tellWatcher(watch, presences.get(watch.playerId), relationship.relation)
			}
		}
	}
}
