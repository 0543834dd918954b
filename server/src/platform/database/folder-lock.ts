import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'
import { SECOND } from '../clock'
import { OperatorError } from '../refusal'

const STALE_AFTER = 5 * SECOND
const RETRY_DELAY = SECOND / 4

// A long query blocks the main thread, and a lock that is not refreshed looks abandoned. So another
// thread holds it.
const HOLDER = `
	const { parentPort, workerData: { library, folder, options } } = require('node:worker_threads')
	require(library).lock(folder, options).then((release) => {
		parentPort.postMessage('locked')
		parentPort.once('message', () => release())
	})`

/** Two processes on one folder corrupt it. After a kill, this waits for the old lock to go stale. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
	const retries = {
		retries: (STALE_AFTER + 2 * SECOND) / RETRY_DELAY,
		factor: 1,
		minTimeout: RETRY_DELAY,
	}
	const holder = new Worker(HOLDER, {
		eval: true,
		execArgv: [],
		workerData: {
			library: createRequire(import.meta.url).resolve('proper-lockfile'),
			folder,
			options: { realpath: false, stale: STALE_AFTER, update: SECOND, retries },
		},
	})
	await once(holder, 'message').catch((error: NodeJS.ErrnoException) => {
		throw new OperatorError(
			error.code === 'ELOCKED'
				? `Another process is using the embedded database in ${folder}. Stop it, or choose another DATA_DIR.`
				: `DATA_DIR cannot be used: ${error.message}`,
		)
	})
	holder.unref()
	return async () => {
		holder.ref()
		holder.postMessage('release')
		await once(holder, 'exit')
	}
}
