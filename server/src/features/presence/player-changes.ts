/** What has happened around one player since their viewers were last told. */
export class PlayerChanges {
	/** Their status changed, as it would look to a friend who may see it. */
	status = false
	/** They came online or started playing. */
	arrived = false
	/** Everyone who lists them needs their row again. */
	card = false
	/** Their settings show friends more, or less, than before. */
	privacy = false
	/** Viewers who need their row again. */
	readonly staleViewers = new Set<string>()
	readonly newFriends = new Set<string>()

	noteStatus(arrived: boolean): void {
		this.status = true
		this.arrived ||= arrived
	}

	absorb(other: PlayerChanges): void {
		this.status ||= other.status
		this.arrived ||= other.arrived
		this.card ||= other.card
		this.privacy ||= other.privacy
		for (const viewerId of other.staleViewers) this.staleViewers.add(viewerId)
		for (const viewerId of other.newFriends) this.newFriends.add(viewerId)
	}
}
