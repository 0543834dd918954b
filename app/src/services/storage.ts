import { createMMKV } from 'react-native-mmkv'

interface TextStorage {
	getItem: (key: string) => string | null
	setItem: (key: string, value: string) => void
	removeItem: (key: string) => void
	keys: () => string[]
	clear: () => void
}

function openStorage(id: string): TextStorage {
	const mmkv = createMMKV({ id })
	return {
		getItem: (key) => mmkv.getString(key) ?? null,
		setItem: (key, value) => mmkv.set(key, value),
		removeItem: (key) => void mmkv.remove(key),
		keys: () => mmkv.getAllKeys(),
		clear: () => mmkv.clearAll(),
	}
}

/** What belongs to this phone: the server's address, the session, the theme. */
export const deviceStorage = openStorage('device')

/** What belongs to the signed-in player. Signing out empties it. */
export const accountStorage = openStorage('account')
