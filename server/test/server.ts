import type { Mail } from '#platform/mail'
import type { Platform } from '#platform/platform'
import { loadSettings } from '#platform/settings'
import { type RunningServer, type ServerOptions, startServer } from '../src/server'
import { TestClock } from './clock'
import { createStorage, type Storage } from './storage'
import { World } from './world'

export interface TestServerOptions extends Omit<ServerOptions, 'clock'> {
	env?: Record<string, string>
	clock?: TestClock
	/** Another server's, to share its database or to restart on it. It is then not removed. */
	storage?: Storage
}

/** The real server on a free port, with a clock that tests can move. */
export class TestServer extends World {
	readonly platform: Platform

	private constructor(
		private readonly running: RunningServer,
		readonly clock: TestClock,
		readonly storage: Storage,
		readonly sentMail: Mail[],
		private readonly ownsStorage: boolean,
	) {
		super(running.url, running.platform.settings)
		this.platform = running.platform
	}

	static async start({
		env,
		clock = new TestClock(),
		storage,
		...options
	}: TestServerOptions = {}): Promise<TestServer> {
		const used = storage ?? (await createStorage())
		const sentMail: Mail[] = []
		const settings = loadSettings({
			PORT: '0',
			FLOOD_LIMITS: 'off',
			LOG_LEVEL: 'error',
			...used.env,
			...env,
		})
		const sendMail = (mail: Mail): Promise<void> => Promise.resolve(void sentMail.push(mail))
		const running = await startServer(settings, { clock, sendMail, ...options })
		return new TestServer(running, clock, used, sentMail, !storage)
	}

	/** The newest one-time code that was mailed to the address. */
	codeSentTo(email: string): string | undefined {
		return this.sentMail.findLast(({ to }) => to === email)?.text.match(/\d{8,}/)?.[0]
	}

	/** Moves the clock on, runs every timed job and waits for the events that follow. */
	async passTime(milliseconds: number): Promise<void> {
		this.clock.advance(milliseconds)
		// A vacuum changes nothing that a test can see, and takes longer than all the rest.
		await this.platform.jobs.runAll({ except: 'tidy the embedded database' })
		await this.platform.bus.settled()
	}

	async stop(): Promise<void> {
		await this.running.stop()
		if (this.ownsStorage) await this.storage.remove()
	}
}
