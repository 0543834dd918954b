import {
	experimental_createQueryPersister as createQueryPersister,
	type PersistedQuery,
} from '@tanstack/query-persist-client-core'
import type { InfiniteData, Query } from '@tanstack/react-query'
import { accountStorage } from '@/services/storage'
import { onSessionEnd, useSessionStore } from '@/stores/session'
import { version } from '../../package.json'
import { queryClient } from './query-client'

const PREFIX = 'answer'
const SAVE_EVERY_MS = 1000
const MAX_AGE_MS = 28 * 24 * 60 * 60 * 1000
export const MAX_SAVED_CHARACTERS = 1_500_000
const MAX_SAVED_PAGES = 2

/** The length of each saved answer, by query hash. */
const sizes = new Map<string, number>()
onSessionEnd(() => sizes.clear())

function storedKeys(): string[] {
	return accountStorage.keys().filter((key) => key.startsWith(PREFIX))
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
	return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data
}

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
	return {
		pages: pages.slice(0, MAX_SAVED_PAGES),
		pageParams: pageParams.slice(0, MAX_SAVED_PAGES),
	}
}

function serialize({ state: { data, dataUpdatedAt }, ...query }: PersistedQuery): string {
	const state = { data: isPaged(data) ? firstPages(data) : data, dataUpdatedAt }
	const text = JSON.stringify({ ...query, state })
	sizes.set(query.queryHash, text.length)
	return text
}

function deserialize(text: string): PersistedQuery {
	const query = JSON.parse(text) as PersistedQuery
	sizes.set(query.queryHash, text.length)
	return query
}

/**
 * TanStack's persister that keeps each answer under a key of its own. The one that saves the whole
 * cache as one value would write all of it again whenever one friend's status changed.
 */
function persisterOf(playerId: string): ReturnType<typeof createQueryPersister<string>> {
	return createQueryPersister({
		prefix: PREFIX,
		// Answers change shape between versions, so an update never reads the last version's.
		buster: `${version} ${playerId}`,
		maxAge: MAX_AGE_MS,
		serialize,
		deserialize,
		// MMKV in a browser refuses a key with a backslash, which a query's hash may have.
		storage: {
			getItem: (key) => accountStorage.getItem(encodeURIComponent(key)),
			setItem: (key, text) => accountStorage.setItem(encodeURIComponent(key), text),
			removeItem: (key) => accountStorage.removeItem(encodeURIComponent(key)),
			entries: () =>
				storedKeys().map((key) => [
					decodeURIComponent(key),
					accountStorage.getItem(key) ?? '',
				]),
		},
	})
}

function isWorthSaving({ state, meta }: Query): boolean {
	return state.data !== undefined && !meta?.unsaved
}

/** Keeps the newest answers that fit. One that has left the cache leaves the phone too. */
function prune(): void {
	let room = MAX_SAVED_CHARACTERS
	const kept = queryClient
		.getQueryCache()
		.findAll({ predicate: isWorthSaving })
		.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
		.filter(({ queryHash }) => (room -= sizes.get(queryHash) ?? 0) >= 0)
	const keptKeys = new Set(
		kept.map(({ queryHash }) => encodeURIComponent(`${PREFIX}-${queryHash}`)),
	)
	for (const key of storedKeys()) if (!keptKeys.has(key)) accountStorage.removeItem(key)
}

/** It waits for nothing but promises, so a launch has its answers before the first frame. */
export async function restoreCache(): Promise<void> {
	const playerId = useSessionStore.getState().session?.playerId ?? ''
	await persisterOf(playerId).restoreQueries(queryClient)
	prune()
}

/** Saves within a second of each change, and a last time when the returned function is called. */
export function keepCacheSaved(playerId: string): () => void {
	const { persistQuery } = persisterOf(playerId)
	// A sign-in brings its first answer before there is a player to save it for.
	const changed = new Set(
		queryClient
			.getQueryCache()
			.findAll({ predicate: ({ queryHash }) => !sizes.has(queryHash) }),
	)
	let due: ReturnType<typeof setTimeout> | undefined

	function save(): void {
		clearTimeout(due)
		due = undefined
		// A save can be due after the sign-out that emptied the storage.
		if (useSessionStore.getState().session?.playerId !== playerId) return
		void Promise.all([...changed].filter(isWorthSaving).map(persistQuery)).then(prune)
		changed.clear()
	}

	const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
		if (event.type !== 'updated' && event.type !== 'removed') return
		if (event.type === 'updated' && event.action.type === 'success')
			changed.add(event.query as Query)
		due ??= setTimeout(save, SAVE_EVERY_MS)
	})
	return () => {
		unsubscribe()
		save()
	}
}

export function forgetCache(): void {
	queryClient.clear()
	prune()
}
