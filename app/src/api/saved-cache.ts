import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query'
import { accountStorage } from '@/services/storage'
import { onSessionEnd, useSessionStore } from '@/stores/session'
import { queryClient } from './query-client'

/** Raise it when an answer's shape changes, so that an update never reads the old shape. */
const CACHE_VERSION = 1
const ANSWERS = 'answer:'
const SAVE_EVERY_MS = 1000
const MAX_AGE_MS = 28 * 24 * 60 * 60 * 1000
export const MAX_SAVED_CHARACTERS = 1_500_000
const MAX_SAVED_PAGES = 2

type Answer = DehydratedState['queries'][number]

/** What the storage holds. Each answer has its own key, so a change to one writes no other. */
let stored = new Map<string, { state: Answer['state']; size: number }>()
onSessionEnd(() => stored.clear())

function prefixOf(playerId: string): string {
	return `${ANSWERS}${CACHE_VERSION}:${playerId}:`
}

function storedKeys(): string[] {
	return accountStorage.keys().filter((key) => key.startsWith(ANSWERS))
}

function isRecent({ state }: Answer): boolean {
	return Date.now() - state.dataUpdatedAt < MAX_AGE_MS
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
	return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data
}

/** The last good answer, without a later failure or the pages far down a list. */
function serialize(answer: Answer): string {
	const { data } = answer.state
	const kept = isPaged(data)
		? {
				pages: data.pages.slice(0, MAX_SAVED_PAGES),
				pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
			}
		: data
	const settled = { data: kept, status: 'success', error: null, fetchFailureReason: null }
	return JSON.stringify({ ...answer, state: { ...answer.state, ...settled } })
}

function newestFirst(): Answer[] {
	const { queries } = dehydrate(queryClient, {
		shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.unsaved,
		shouldDehydrateMutation: () => false,
	})
	return queries.filter(isRecent).sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
}

/** Keeps the newest answers that fit, and writes only those that have changed. */
function save(playerId: string): void {
	// A write can be due after the sign-out that emptied the storage.
	if (useSessionStore.getState().session?.playerId !== playerId) return
	const kept: typeof stored = new Map()
	let room = MAX_SAVED_CHARACTERS
	for (const answer of newestFirst()) {
		const { state, queryHash } = answer
		const key = prefixOf(playerId) + encodeURIComponent(queryHash)
		const before = stored.get(key)
		const same =
			before?.state.dataUpdatedAt === state.dataUpdatedAt && before.state.data === state.data
		const text = same ? '' : serialize(answer)
		const size = same ? before.size : text.length
		if ((room -= size) < 0) break
		if (!same) accountStorage.setItem(key, text)
		kept.set(key, { state, size })
	}
	for (const key of stored.keys()) if (!kept.has(key)) accountStorage.removeItem(key)
	stored = kept
}

/** Nothing for an answer that is too old, or damaged, which must not stop every launch. */
function readAnswer(text: string): Answer | undefined {
	try {
		const answer = JSON.parse(text) as Answer
		return isRecent(answer) ? answer : undefined
	} catch {
		return undefined
	}
}

/** Reads the signed-in player's answers at once, so that the first frame already has them. */
export function restoreCache(): void {
	const { session } = useSessionStore.getState()
	const queries: Answer[] = []
	for (const key of storedKeys()) {
		const mine = session !== null && key.startsWith(prefixOf(session.playerId))
		const text = mine ? accountStorage.getItem(key) : null
		const answer = text && readAnswer(text)
		if (answer) {
			queries.push(answer)
			stored.set(key, { state: answer.state, size: text.length })
		} else accountStorage.removeItem(key)
	}
	hydrate(queryClient, { queries, mutations: [] })
}

/** Saves within a second of each change, and a last time when the returned function is called. */
export function keepCacheSaved(playerId: string): () => void {
	let due: ReturnType<typeof setTimeout> | undefined
	function saveNow(): void {
		clearTimeout(due)
		due = undefined
		save(playerId)
	}
	const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
		if (type === 'updated' || type === 'removed') due ??= setTimeout(saveNow, SAVE_EVERY_MS)
	})
	return () => {
		unsubscribe()
		saveNow()
	}
}

export function forgetCache(): void {
	queryClient.clear()
	stored.clear()
	storedKeys().forEach(accountStorage.removeItem)
}
