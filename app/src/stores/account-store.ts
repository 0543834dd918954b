import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { accountStorage } from '@/services/storage'
import { onSessionEnd } from './session'

/** A store that survives a restart and starts over at sign-out. Change it with `setState`. */
export function createAccountStore<State extends object>(
	name: string,
	initial: State,
): UseBoundStore<StoreApi<State>> {
	const store = create<State>()(
		persist(() => initial, { name, storage: createJSONStorage(() => accountStorage) }),
	)
	onSessionEnd(() => store.setState(initial, true))
	return store
}
