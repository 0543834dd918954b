import type { Log } from './log'

/** Work on a timer. Every process runs every job, so each must be safe to run twice at once. */
export class Jobs {
	private readonly runners = new Map<string, () => Promise<void>>()
	private readonly timers: NodeJS.Timeout[] = []
	private readonly running = new Map<string, Promise<void>>()
	private readonly stopping = new AbortController()

	constructor(private readonly log: Log) {}

	/** A long job should end early once `stopped` is aborted. */
	every(milliseconds: number, name: string, work: (stopped: AbortSignal) => unknown): void {
		const attempt = async (): Promise<void> => {
			try {
				await work(this.stopping.signal)
			} catch (err) {
				this.log.error({ err, job: name }, 'job failed')
			}
		}
		const run = (): Promise<void> => {
			const current =
				this.running.get(name) ?? attempt().finally(() => this.running.delete(name))
			this.running.set(name, current)
			return current
		}
		this.runners.set(name, run)
		this.timers.push(setInterval(() => void run(), milliseconds).unref())
	}

	/** Runs each job once, from its start. */
	async runAll({ except }: { except?: string } = {}): Promise<void> {
		await Promise.all(this.running.values())
		for (const [name, run] of this.runners) if (name !== except) await run()
	}

	async stop(): Promise<void> {
		this.stopping.abort()
		this.timers.forEach(clearInterval)
		await Promise.all(this.running.values())
	}
}
