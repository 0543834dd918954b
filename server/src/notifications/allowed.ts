import { type Alert, type AlertSwitch, SWITCH_OF } from '@rhythm/core/contract/alerts'
import { sql } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { records } from '#platform/database/records'
import { CARD_COLUMNS, type CardRow, toCard } from '#queries/cards'
import { relationOf } from '#visibility/relations'
import { isSuspended } from '#visibility/suspension'
import { type Notice, policyOf, type Sender } from './policies'

interface Circumstances {
	/** Null if the recipient's account is deleted. */
	muted: AlertSwitch[] | null
	/** Null if the notice has no sender, or their account is deleted or suspended. */
	sender: (Sender & CardRow) | null
}

function loadCircumstances(db: Db, notices: readonly Notice[]): Promise<Circumstances[]> {
	const numbered = notices.map(({ recipientId, senderId }, position) => ({
		recipientId,
		senderId,
		position,
	}))
	const types = { recipientId: 'uuid', senderId: 'uuid', position: 'int' }
	return db.rows(sql`
		select (select muted_alerts from profiles where player_id = recipient_id) as muted, (
			select to_json(sender) from (
				select ${CARD_COLUMNS}, profile_visibility as "profileVisibility",
					online_visibility as "onlineVisibility", appear_offline as "appearOffline",
					${relationOf(sql`recipient_id`, sql`sender_id`)} as relation,
					exists (
						select from friendships
						where player_id = recipient_id and other_id = sender_id and favourite
					) as favourite
				from profiles where player_id = sender_id and not ${isSuspended(sql`sender_id`)}
			) as sender
		) as sender
		from ${records('notice', numbered, types)} order by position`)
}

function toAllowedAlert(notice: Notice, { muted, sender }: Circumstances): Alert | undefined {
	const { recipientId, senderId, ...details } = notice
	if (!muted || muted.includes(SWITCH_OF[notice.kind])) return undefined
	if (!senderId) return details as Alert
	if (!sender || sender.relation === 'blocked') return undefined
	if (policyOf(notice).mayTell?.(sender) === false) return undefined
	return { ...details, player: toCard(sender) } as Alert
}

/** Keeps the items whose notice the recipient wants and may see now, and adds its alert to each. */
export async function keepAllowed<Item extends { notice: Notice }>(
	db: Db,
	items: readonly Item[],
): Promise<(Item & { alert: Alert })[]> {
	if (items.length === 0) return []
	const circumstances = await loadCircumstances(
		db,
		items.map(({ notice }) => notice),
	)
	return items.flatMap((item, index) => {
		const found = circumstances[index]
		const alert = found && toAllowedAlert(item.notice, found)
		return alert ? [{ ...item, alert }] : []
	})
}
