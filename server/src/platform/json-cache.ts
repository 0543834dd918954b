import { LRUCache } from 'lru-cache'
import type { Clock } from './clock'
import { Json } from './json'

export interface Cached<Value> {
	version: string
	value: Value
	json: Json<Value>
}

export interface JsonCacheOptions {
	/** The most JSON to keep. What was used least recently goes first. */
	maxBytes: number
	/** For values with a part that can change while their version stays the same. */
	expiry?: { clock: Clock; afterMs: number }
}

/**
 * Keeps values that are the same for every viewer, with their JSON. Each is stored under a version,
 * which must change whenever the value would. A request reads the current version from the database,
 * so it never gets a value that a change of name or privacy has outdated.
 */
export class JsonCache<Value extends object> {
	private readonly entries: LRUCache<string, Cached<Value> & { readAt: number }>

	constructor(private readonly options: JsonCacheOptions) {
		this.entries = new LRUCache({
			maxSize: options.maxBytes,
			sizeCalculation: ({ json, version }): number => json.bytes.length + version.length,
		})
	}

	get(key: string, version: string): Cached<Value> | undefined {
		const entry = this.latest(key)
		return entry?.version === version ? entry : undefined
	}

	/** Whatever its version, for a query that is told the version and skips work if it still holds. */
	latest(key: string): Cached<Value> | undefined {
		const entry = this.entries.get(key)
		const { expiry } = this.options
		if (!entry || !expiry) return entry
		// The clock may have been set back.
		const age = Math.abs(expiry.clock.now().getTime() - entry.readAt)
		return age <= expiry.afterMs ? entry : undefined
	}

	/** The value's age counts from `readAt`, which should be a time from before it was read. */
	set(
		key: string,
		version: string,
		value: Value,
		readAt = this.options.expiry?.clock.now(),
	): Cached<Value> {
		const entry = { version, value, json: Json.of(value), readAt: readAt?.getTime() ?? 0 }
		this.entries.set(key, entry)
		return entry
	}
}
