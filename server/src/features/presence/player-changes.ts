/** What has happened to one player since those who follow them were last told. */
export class PlayerChanges {
	/** They did something that shows in their status. */
	status = false
	/** They came online or started playing. */
	arrived = false
	/** Their name, picture or standing changed, so everyone who lists them needs their row again. */
	card = false
	/** Their settings show friends more, or less, than before. */
	privacy = false
	/** Viewers whose friendship with them, or request, began, changed or ended. */
	readonly staleViewers = new Set<string>()
	readonly newFriends = new Set<string>()

	addStatus(arrived: boolean): void {
		this.status = true
		this.arrived ||= arrived
	}

	merge(other: PlayerChanges): void {
		this.status ||= other.status
		this.arrived ||= other.arrived
		this.card ||= other.card
		this.privacy ||= other.privacy
		for (const viewerId of other.staleViewers) this.staleViewers.add(viewerId)
		for (const viewerId of other.newFriends) this.newFriends.add(viewerId)
	}
}
