import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { InfiniteData } from '@tanstack/react-query'
import type {
	PersistedClient,
	PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import { accountStorage } from '@/services/storage'
import { useSessionStore } from '@/stores/session'
import { queryClient } from './query-client'

/** Raise it when an answer's shape changes, so that an update never reads the old shape. */
const CACHE_VERSION = 1
const STORAGE_KEY = 'queries'
const MAX_AGE_MS = 28 * 24 * 60 * 60 * 1000
export const MAX_SAVED_CHARACTERS = 1_500_000
const MAX_SAVED_PAGES = 2

type SavedQuery = PersistedClient['clientState']['queries'][number]

function isPaged(data: unknown): data is InfiniteData<unknown> {
	return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data
}

/** The last good answer, without a later failure or the pages far down a list. */
function trimmed(query: SavedQuery): SavedQuery {
	const { data } = query.state
	const kept = isPaged(data)
		? {
				pages: data.pages.slice(0, MAX_SAVED_PAGES),
				pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
			}
		: data
	return {
		...query,
		state: {
			...query.state,
			data: kept,
			status: 'success',
			error: null,
			fetchFailureReason: null,
		},
	}
}

/** Keeps the newest answers that fit. */
export function serializeCache(client: PersistedClient): string {
	let room = MAX_SAVED_CHARACTERS
	const queries = client.clientState.queries
		.filter((query) => client.timestamp - query.state.dataUpdatedAt < MAX_AGE_MS)
		.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
		.map(trimmed)
		.filter((query) => (room -= JSON.stringify(query).length) >= 0)
	return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
}

export function savedCacheOf(playerId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
	return {
		buster: `${CACHE_VERSION}:${playerId}`,
		maxAge: MAX_AGE_MS,
		persister: createAsyncStoragePersister({
			key: STORAGE_KEY,
			serialize: serializeCache,
			storage: {
				...accountStorage,
				// Writes are throttled, so one can come after the sign-out that emptied the storage.
				setItem: (key, value) => {
					const { session } = useSessionStore.getState()
					if (session?.playerId === playerId) accountStorage.setItem(key, value)
				},
			},
		}),
		dehydrateOptions: {
			shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.unsaved,
			shouldDehydrateMutation: () => false,
		},
	}
}

export function forgetCache(): void {
	queryClient.clear()
	accountStorage.removeItem(STORAGE_KEY)
}
