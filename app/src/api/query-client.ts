import { QueryCache, QueryClient, type Query } from '@tanstack/react-query'
import { i18n } from '@/locales'
import { withdrawToast, type Toast } from '@/services/toast'
import { useConnectionStore } from '@/stores/connection'
import { onSessionEnd } from '@/stores/session'
import { isGone, isTransient, showError } from './errors'

declare module '@tanstack/react-query' {
	interface Register {
		/** `quiet`: the caller shows failures itself. `unsaved`: never written to the phone. */
		queryMeta: { quiet?: boolean; unsaved?: boolean }
		/** The function from `defineWrite` that started it. */
		mutationMeta: { write: unknown }
	}
}

type AnyQuery = Query<unknown, unknown>

function deservesToast({ meta, state }: Pick<AnyQuery, 'meta' | 'state'>): boolean {
	return !meta?.quiet && isTransient(state.error)
}

const FAILED_READS = { type: 'active', predicate: deservesToast } as const
let failureToast: Toast | undefined

function onReadFailed(error: Error, query: AnyQuery): void {
	// The saved copy of something that was hidden or removed must not stay on screen.
	if (isGone(error)) query.setState({ data: undefined, dataUpdatedAt: 0 })
	if (!deservesToast(query)) return
	failureToast = showError(error, {
		label: i18n.t('common.updatingScreen'),
		retry: () => void queryClient.refetchQueries(FAILED_READS),
	})
}

function onReadSucceeded(): void {
	if (failureToast && queryClient.getQueryCache().findAll(FAILED_READS).length === 0) {
		withdrawToast(failureToast)
		failureToast = undefined
	}
}

export const queryClient: QueryClient = new QueryClient({
	defaultOptions: {
		queries: {
			// The socket's opening fetches everything, so a launch would ask for it all twice.
			refetchOnMount: () => !useConnectionStore.getState().launching,
			// Whatever was seen must open offline. The saved cache has the bounds.
			gcTime: Infinity,
			retry: (failures, error) => failures < 1 && isTransient(error),
		},
		// A write fails at once when offline, rather than waiting to surprise the player later.
		mutations: { networkMode: 'always', gcTime: 1000 },
	},
	queryCache: new QueryCache({ onError: onReadFailed, onSuccess: onReadSucceeded }),
})

onSessionEnd(() => queryClient.clear())
