import DataLoader from 'dataloader'

/**
 * Joins the look-ups of concurrent requests into one query. Nothing is kept between batches, so an
 * answer is always read after its request arrived.
 */
export function batched<Key, Value>(
	load: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
	const loader = new DataLoader(load, {
		cache: false,
		maxBatchSize: 500,
		batchScheduleFn: (dispatch): void => void setImmediate(dispatch),
	})
	return (key) => loader.load(key)
}
