/** A player on a server. A friend code and an invitation are the same link to one. */
export interface Invitation {
	/** An origin. It comes from outside, so check it before use. */
	server: string
	playerId: string
}

const PLAYER_ID = '[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}'
// Patterns, because React Native's URL class misreads custom schemes.
const WEB_LINK = new RegExp(`^(https?://[^/?#\\s]+)/app/(?:invite/)?(?:\\?[^#]*)?#(${PLAYER_ID})$`)
const APP_LINK = new RegExp(`^rhythmgame://invite/?\\?server=([^&#]+)&player=(${PLAYER_ID})$`)

/** The player is in the fragment, which reaches neither a log nor a messenger's link preview. */
export function invitationLink({ server, playerId }: Invitation): string {
	return `${server}/app/invite/#${playerId}`
}

export function browserLink({ server, playerId }: Invitation): string {
	return `${server}/app/#${playerId}`
}

export function appLink({ server, playerId }: Invitation): string {
	return `rhythmgame://invite?server=${encodeURIComponent(server)}&player=${playerId}`
}

/** Reads any of the three links above. Null for anything else. */
export function invitationIn(link: string): Invitation | null {
	const tidy = link.trim().toLowerCase()
	const [, server, playerId] = WEB_LINK.exec(tidy) ?? APP_LINK.exec(tidy) ?? []
	if (!server || !playerId) return null
	try {
		return { server: decodeURIComponent(server), playerId }
	} catch {
		return null
	}
}
