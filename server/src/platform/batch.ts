import { setImmediate as nextTurn } from 'node:timers/promises'
import DataLoader from 'dataloader'

/** One for the database to work on while this process takes in the other. */
const BATCHES_AT_ONCE = 2

/**
 * Joins the look-ups of concurrent requests into one query, and more of them the busier the database
 * is. Nothing is kept between batches, so an answer is always read after its request arrived.
 */
export function batched<Key, Value>(
	load: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
	const running = new Set<Promise<unknown>>()

	function start(keys: readonly Key[]): Promise<Value[]> {
		const values = load(keys)
		const ended: Promise<unknown> = Promise.allSettled([values]).then(() =>
			running.delete(ended),
		)
		running.add(ended)
		return values
	}

	async function inTurn(dispatch: () => void): Promise<void> {
		await nextTurn()
		while (running.size >= BATCHES_AT_ONCE) await Promise.race(running)
		dispatch()
	}

	const loader = new DataLoader(start, {
		cache: false,
		maxBatchSize: 500,
		batchScheduleFn: (dispatch): void => void inTurn(dispatch),
	})
	return (key) => loader.load(key)
}
