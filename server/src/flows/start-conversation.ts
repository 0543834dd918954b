import { lockCaller } from '#features/accounts/lock'
import { createGroup, openDirectChat } from '#features/chat/membership'
import type { Platform } from '#platform/platform'
import { invalidInput } from '#platform/refusal'

/** Locks every member, so that a block, a deletion or the same chat opened from its other end waits. */
export function startConversation(
	{ transact, clock }: Platform,
	playerId: string,
	{ id, memberIds }: { id?: string; memberIds: string[] },
): Promise<string> {
	const otherIds = [...new Set(memberIds)].filter((memberId) => memberId !== playerId)
	const [partnerId] = otherIds
	if (!partnerId) throw invalidInput('memberIds', 'This is you. Choose another player.')
	return transact(async (tx) => {
		await lockCaller(tx, playerId, ...otherIds)
		return otherIds.length === 1
			? openDirectChat(tx, playerId, partnerId, clock.now())
			: createGroup(tx, { id, makerId: playerId, friendIds: otherIds }, clock.now())
	})
}
