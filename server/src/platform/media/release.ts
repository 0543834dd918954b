import type { Tx } from '../database/db'
import { defineEvent } from '../event-bus'

export const fileReleased = defineEvent<{ key: string }>('file.released')

/** Removes files if, and after, the transaction that stops naming them commits. One that another row names stays. */
export function releaseFiles(tx: Tx, ...keys: (string | null | undefined)[]): void {
	for (const key of keys) if (key) tx.announce(fileReleased({ key }))
}
