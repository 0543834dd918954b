import { Socket } from 'node:net'
import pg from 'pg'
import { SECOND } from '../clock'

const PROBE_INTERVAL = SECOND
/** Counted in probes and not in time, so that a pause of this process does not look like silence. */
const UNANSWERED_PROBES = 5
const PROBE_PATIENCE = 10 * SECOND

function silence(): Error {
	return Object.assign(new Error('The database does not answer'), { code: 'ETIMEDOUT' })
}

/**
 * Cuts every connection while PostgreSQL is silent, so that queries fail where they would wait for
 * ever. A limit on each query could not tell a silent server from a long backup or migration.
 */
export class PostgresWatchdog {
	private readonly sockets = new Set<Socket>()
	private readonly pool: pg.Pool
	private readonly timer: NodeJS.Timeout
	private probing = false
	private unanswered = 0

	constructor(connection: pg.ClientConfig) {
		// A connection of its own, so that a busy pool cannot delay the probe.
		this.pool = new pg.Pool({ ...connection, max: 1, query_timeout: PROBE_PATIENCE })
		// The next probe connects again.
		this.pool.on('error', () => undefined)
		this.timer = setInterval(() => this.check(), PROBE_INTERVAL).unref()
	}

	/** For the `stream` setting of the connections that it guards. */
	readonly createSocket = (): Socket => {
		const socket = new Socket().once('close', () => this.sockets.delete(socket))
		this.sockets.add(socket)
		if (this.isSilent) process.nextTick(() => socket.destroy(silence()))
		return socket
	}

	async close(): Promise<void> {
		clearInterval(this.timer)
		const ended = this.pool.end()
		if (!this.isSilent) await ended
	}

	private get isSilent(): boolean {
		return this.unanswered >= UNANSWERED_PROBES
	}

	private check(): void {
		this.unanswered++
		if (this.isSilent) for (const socket of this.sockets) socket.destroy(silence())
		if (!this.probing) void this.probe()
	}

	private async probe(): Promise<void> {
		this.probing = true
		const answered = await this.pool.query('select 1').then(
			() => true,
			// A refusal, such as "too many connections", is an answer too.
			(error: unknown) => error instanceof pg.DatabaseError,
		)
		if (answered) this.unanswered = 0
		this.probing = false
	}
}
