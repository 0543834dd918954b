import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'
import { useConnectionStore } from '@/stores/connection'
import { onSessionEnd } from '@/stores/session'
import { isTransient, showError } from './errors'

const FRESH_MS = 15_000

declare module '@tanstack/react-query' {
	interface Register {
		/** `quiet`: the caller shows failures itself. `unsaved`: never written to the phone. */
		queryMeta: { quiet?: boolean; unsaved?: boolean }
		mutationMeta: { quiet?: boolean }
	}
}

function refetchFailed(): void {
	void queryClient.refetchQueries({
		type: 'active',
		predicate: (query) => query.state.status === 'error',
	})
}

export const queryClient: QueryClient = new QueryClient({
	defaultOptions: {
		queries: {
			staleTime: FRESH_MS,
			// The socket's opening fetches everything, so a launch would ask for it all twice.
			refetchOnMount: () => !useConnectionStore.getState().launching,
			// Whatever was seen must open offline. The saved cache has the bounds.
			gcTime: Infinity,
			retry: (failures, error) => failures < 1 && isTransient(error),
		},
		// A write fails at once when offline, rather than waiting to surprise the player later.
		mutations: { networkMode: 'always', gcTime: 0 },
	},
	queryCache: new QueryCache({
		onError: (error, query) => {
			if (!query.meta?.quiet && isTransient(error)) showError(error, refetchFailed)
		},
	}),
	mutationCache: new MutationCache({
		onError: (error, variables, _result, mutation) => {
			if (mutation.meta?.quiet) return
			// A second failure comes back through this handler.
			showError(error, () => void mutation.execute(variables).catch(() => undefined))
		},
	}),
})

onSessionEnd(() => queryClient.clear())
