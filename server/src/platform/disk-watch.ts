import { statfs } from 'node:fs/promises'
import { type Clock, MINUTE } from './clock'
import { isDiskFull } from './database/errors'

const LEAST_FREE_BYTES = 1_000_000

/** Knows whether the server can still store things. PostgreSQL's disk shows only in its errors. */
export class DiskWatch {
	private failedAt = -Infinity

	constructor(
		private readonly dataFolder: string,
		private readonly clock: Clock,
	) {}

	noteError(error: unknown): void {
		if (isDiskFull(error)) this.failedAt = this.clock.now().getTime()
	}

	async isFull(): Promise<boolean> {
		if (Math.abs(this.clock.now().getTime() - this.failedAt) < MINUTE / 4) return true
		const { bavail, bsize } = await statfs(this.dataFolder)
		return bavail * bsize < LEAST_FREE_BYTES
	}
}
