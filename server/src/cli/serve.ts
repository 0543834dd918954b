import cluster, { type Worker } from 'node:cluster'
import { once } from 'node:events'
import { Command } from 'commander'
import { SECOND } from '#platform/clock'
import { createLog, type Log } from '#platform/log'
import { loadSettings, type Settings } from '#platform/settings'
import { startServer } from '../server'
import { serveApp } from './pages'
import { stopOnSignal } from './stop-on-signal'

function stopWorker(worker: Worker): Promise<unknown> {
	worker.process.kill('SIGTERM')
	return new Promise((resolve) => worker.once('exit', resolve))
}

/** Starts one worker first, so that a bad setting is reported once. Later deaths are replaced. */
async function superviseWorkers({ WORKERS }: Settings, log: Log): Promise<void> {
	// Handing a connection to a worker that has just died fails; unheard, that would end them all.
	cluster.on('fork', (worker) =>
		worker.on('error', (err) => log.warn({ err }, 'worker unreachable')),
	)
	const first = cluster.fork()
	const failAtStart = (): never => process.exit(1)
	first.once('exit', failAtStart)
	await once(first, 'listening')
	first.off('exit', failAtStart)

	const replace = (): void => void setTimeout(() => cluster.fork(), SECOND).unref()
	cluster.on('exit', replace)
	// A replacement must come even when no worker is left to keep this process alive.
	setInterval(() => undefined, SECOND)
	for (let count = 1; count < WORKERS; count++) cluster.fork()

	stopOnSignal(() => {
		cluster.off('exit', replace)
		const workers = Object.values(cluster.workers ?? {}).filter(
			(worker) => worker !== undefined,
		)
		return Promise.all(workers.filter((worker) => !worker.isDead()).map(stopWorker))
	})
}

export const serveCommand = new Command('serve')
	.description('Run the server. Its settings are environment variables')
	.action(async () => {
		const settings = loadSettings(process.env)
		if (cluster.isPrimary) {
			const engine = settings.DATABASE_URL ? 'postgres' : 'embedded'
			const log = createLog('info')
			log.info({ dataDir: settings.DATA_DIR, engine }, 'starting')
			if (settings.WORKERS > 1) return superviseWorkers(settings, log)
		}
		// The app's browser build is beside the bundle.
		const server = await startServer(settings, {
			extend: (app) => serveApp(app, import.meta.dirname),
		})
		stopOnSignal(server.stop)
	})
