import pg from 'pg'
import { SECOND } from '../clock'
import { type BusEvent, type EventBus, eventsMissed } from '../event-bus'
import type { Log } from '../log'

const CHANNEL = 'rhythm_events'
/** NOTIFY holds 8,000 bytes. */
const MAX_NOTICE_BYTES = 7_900
const MAX_UNSENT_EVENTS = 100_000
const RETRY_DELAY = SECOND / 2
const PROBE_INTERVAL = 10 * SECOND

/** Carries the event bus between processes over LISTEN and NOTIFY, outside their transactions. */
export class PostgresRelay {
	private client?: pg.Client
	private unsent: string[] = []
	private sending?: Promise<void>
	private timer?: NodeJS.Timeout
	private closed = false

	constructor(
		private readonly connection: pg.ClientConfig,
		private readonly bus: EventBus,
		private readonly log: Log,
	) {
		bus.forward = (events): void => {
			if (this.unsent.length > MAX_UNSENT_EVENTS)
				this.unsent = [JSON.stringify(eventsMissed(null))]
			for (const event of events) this.unsent.push(JSON.stringify(event))
			this.send()
		}
	}

	async connect(): Promise<void> {
		const client = new pg.Client({
			...this.connection,
			application_name: 'rhythm-events',
			query_timeout: PROBE_INTERVAL,
		})
		client.on('error', (error) => this.drop(client, error))
		await client.connect()
		const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid')
		client.on('notification', ({ processId, payload = '[]' }) => {
			if (processId !== rows[0]?.pid) this.bus.deliver(JSON.parse(payload) as BusEvent[])
		})
		await client.query(`set synchronous_commit = off; listen ${CHANNEL}`)
		if (this.closed) return client.end()
		this.client = client
		// A link that dies silently would otherwise look like a quiet one.
		this.timer = setInterval(() => {
			client.query('select 1').catch((error: unknown) => this.drop(client, error))
		}, PROBE_INTERVAL)
		this.send()
	}

	async close(): Promise<void> {
		this.closed = true
		clearTimeout(this.timer)
		while (this.sending) await this.sending
		await this.client?.end()
	}

	/** One NOTIFY at a time: what is published meanwhile goes in the next, as a batch. */
	private send(): void {
		const { client } = this
		if (!client || this.sending || this.unsent.length === 0) return
		const batch = this.takeBatch()
		this.sending = client
			.query({
				name: 'notify',
				text: 'select pg_notify($1, $2)',
				values: [CHANNEL, `[${batch.join()}]`],
			})
			.then(
				() => undefined,
				(error: unknown) => {
					this.unsent.unshift(JSON.stringify(eventsMissed(null)))
					this.drop(client, error)
				},
			)
			.finally(() => {
				this.sending = undefined
				this.send()
			})
	}

	private takeBatch(): string[] {
		let bytes = 0
		const overflow = this.unsent.findIndex(
			(event) => (bytes += Buffer.byteLength(event) + 1) > MAX_NOTICE_BYTES,
		)
		return this.unsent.splice(0, overflow === -1 ? Infinity : Math.max(overflow, 1))
	}

	private drop(client: pg.Client, err: unknown): void {
		if (client !== this.client) return
		this.log.warn({ err }, 'event connection lost')
		this.client = undefined
		void client.end()
		this.reconnectSoon()
	}

	private reconnectSoon(): void {
		clearTimeout(this.timer)
		if (this.closed) return
		this.timer = setTimeout(() => {
			this.connect().then(
				() => this.bus.deliver([eventsMissed(null)]),
				() => this.reconnectSoon(),
			)
		}, RETRY_DELAY)
	}
}
