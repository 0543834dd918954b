import type { BrowserContextOptions } from '@playwright/test'
import type { Player } from '../../server/test/world'

/** What the app's session store holds after a sign-in. In a browser, MMKV is local storage. */
export function storageOf({
	url,
	token,
	id,
}: Pick<Player, 'url' | 'token' | 'id'>): BrowserContextOptions['storageState'] {
	const value = JSON.stringify({ state: { session: { token, playerId: id } }, version: 0 })
	return {
		cookies: [],
		origins: [{ origin: url, localStorage: [{ name: 'device\\session', value }] }],
	}
}
