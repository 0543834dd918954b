import { restoreBackup } from '#cli/backup/restore'
import { backUp, blankTarget, contentsOf } from '../backups'
import { TestClock } from '../clock'
import { TestServer } from '../server'

const UUID = /[\da-f]{8}-[\da-f-]{27}/g
/** Each differs from one call to the next, whatever is stored. Ranking cursors are encrypted. */
const RANDOM = /"(token|uri|url|next|prev|avatarUrl|coverUrl)":"[^"]+"|"code":"[A-Z\d]{8}"/g

export interface TwoWorlds {
	servers: [TestServer, TestServer]
	/** Takes out what is random. An id from before the copy stays, and a later one gets a number. */
	comparable: (outcome: string) => string
}

/** Starts a copy of a server whose clock is frozen: the same rows, ids, tokens and time. */
export async function copyWorld(first: TestServer): Promise<TwoWorlds> {
	const storage = await blankTarget()
	await restoreBackup(storage.settings, await backUp(first))
	const clock = new TestClock()
	clock.freeze()
	clock.advance(first.clock.now().getTime() - clock.now().getTime())
	const second = await TestServer.start({ storage, clock })
	const shared = new Set(JSON.stringify(await contentsOf(first.platform.db)).match(UUID))

	function comparable(outcome: string): string {
		const numbers = new Map<string, number>()
		return outcome.replace(RANDOM, '"$1":"…"').replace(UUID, (id) => {
			if (shared.has(id)) return id
			numbers.set(id, numbers.get(id) ?? numbers.size)
			return `#${numbers.get(id)}`
		})
	}
	return { servers: [first, second], comparable }
}
