import type { DestinationStream } from 'pino'
import { type Clock, systemClock } from './clock'
import type { Db, Engine, Tx } from './database/db'
import { openEmbedded } from './database/embedded'
import { isDeadlock } from './database/errors'
import { openPostgres } from './database/postgres'
import { type BusEvent, EventBus } from './event-bus'
import { Jobs } from './jobs'
import { createLog, type Log } from './log'
import { type SendMail, smtpMailer } from './mail'
import { Media } from './media/media'
import type { Settings } from './settings'
import { Sockets } from './sockets'

const DEADLOCK_RETRIES = 3

/** Everything that the product's code needs from outside itself. */
export interface Platform {
	settings: Settings
	clock: Clock
	log: Log
	/** For reads and single statements. Inside `transact`, use only the handle that it gives. */
	db: Db
	/** The loser of a deadlock runs again, so `work` must change nothing but through `tx`. */
	transact: <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>
	readSnapshot: Engine['readSnapshot']
	bus: EventBus
	jobs: Jobs
	sockets: Sockets
	media: Media
	/** Absent when the server cannot send mail. */
	sendMail?: SendMail
	close: () => Promise<void>
}

export interface PlatformOverrides {
	clock?: Clock
	sendMail?: SendMail
	logTo?: DestinationStream
	/** False leaves the tables as they are, or unmade. */
	migrated?: boolean
}

/** Opens the database and brings it up to date. */
export async function openPlatform(
	settings: Settings,
	{ clock = systemClock, sendMail, logTo, migrated = true }: PlatformOverrides = {},
): Promise<Platform> {
	const log = createLog(settings.LOG_LEVEL, logTo)
	const bus = new EventBus(log)
	const jobs = new Jobs(log)
	const engine = settings.DATABASE_URL
		? await openPostgres(settings.DATABASE_URL, bus, log, migrated)
		: await openEmbedded(settings.DATA_DIR, jobs, migrated)

	async function transact<Result>(
		work: (tx: Tx) => Promise<Result>,
		retries: number,
	): Promise<Result> {
		const events: BusEvent[] = []
		const announce = (event: BusEvent): void => void events.push(event)
		try {
			const result = await engine.transaction((db) =>
				work(Object.assign(Object.create(db) as Db, { announce })),
			)
			bus.publish(...events)
			return result
		} catch (err) {
			if (retries === 0 || !isDeadlock(err)) throw err
			log.warn({ err }, 'transaction retried')
			return transact(work, retries - 1)
		}
	}

	return {
		settings,
		clock,
		log,
		bus,
		jobs,
		db: engine.db,
		readSnapshot: engine.readSnapshot,
		sockets: new Sockets(),
		media: new Media(settings.DATA_DIR, log),
		sendMail: settings.SMTP_URL ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : sendMail,
		transact: (work) => transact(work, DEADLOCK_RETRIES),
		async close() {
			await jobs.stop()
			await bus.settled()
			await engine.close()
		},
	}
}
