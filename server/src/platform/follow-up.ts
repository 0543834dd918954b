import { batched } from './batch'
import { SECOND } from './clock'
import type { Platform } from './platform'

const RETRY_EVERY = 5 * SECOND
const MOST_TRIES = 12
const MOST_WAITING_BATCHES = 1000

/**
 * For work that follows a commit, and so must not fail the request. The items of concurrent requests
 * are handled together. If `work` fails, the request goes on and the batch is tried again for a minute.
 */
export function followUp<Item>(
	{ jobs, log }: Pick<Platform, 'jobs' | 'log'>,
	name: string,
	work: (items: readonly Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
	const waiting: { items: readonly Item[]; tries: number }[] = []

	async function attempt(items: readonly Item[], tries: number): Promise<void> {
		try {
			await work(items)
		} catch (err) {
			const willRetry = tries < MOST_TRIES && waiting.length < MOST_WAITING_BATCHES
			if (willRetry) waiting.push({ items, tries })
			log[willRetry ? 'warn' : 'error']({ err, job: name, willRetry }, 'follow-up failed')
		}
	}

	jobs.every(RETRY_EVERY, `try again to ${name}`, async (stopped) => {
		for (const { items, tries } of waiting.splice(0))
			if (!stopped.aborted) await attempt(items, tries + 1)
	})

	return batched(async (items: readonly Item[]) => {
		await attempt(items, 1)
		return items.map(() => undefined)
	})
}
