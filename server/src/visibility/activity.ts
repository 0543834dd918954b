import { type SQL, sql } from 'drizzle-orm'
import { AUDIENCE } from '#schema/plays'
import { relationOf } from './relations'
import { maySeeStatus, type Privacy, type Relation } from './rules'
import { isSuspended } from './suspension'

/*
 * A play shows in the feed only to viewers who could see its player's status when it was made, and
 * still can. If only the present counted, coming out of hiding would reveal the plays made meanwhile.
 */

const { self, friends, everyone } = AUDIENCE

/** The widest `AUDIENCE` that these settings show a status to. */
export function audienceFor(privacy: Privacy): number {
	if (maySeeStatus(privacy, 'stranger')) return everyone
	return maySeeStatus(privacy, 'friend') ? friends : self
}

/** `audienceFor` of a `profiles` row. A test holds the two equal for all settings. */
const STATUS_AUDIENCE = sql.raw(`case
	when appear_offline or 'nobody' in (profile_visibility, online_visibility) then ${self}
	when 'friends' in (profile_visibility, online_visibility) then ${friends}
	else ${everyone}
end`)

/** The narrowest audience that includes a viewer, by their relation to the player. */
const NEEDED: Record<Relation, number> = {
	self,
	friend: friends,
	stranger: everyone,
	blocked: everyone + 1,
}

/** Who may see a player's status now. A deleted player has no limit: see `audienceOnceDeleted`. */
export function audienceOf(player: SQL): SQL {
	return sql`case when ${isSuspended(player)} then ${sql.raw(`${self}`)} else coalesce(
		(select ${STATUS_AUDIENCE} from profiles where profiles.player_id = ${player}),
		${sql.raw(`${everyone}`)}
	) end`
}

/** The audience to store with a new play. One that was made in hiding may arrive just after it. */
export function audienceOfNewPlay(player: SQL, playedAt: SQL): SQL {
	return sql`case
		when exists (select from presence where presence.player_id = ${player} and ${playedAt} < hidden_until)
		then ${sql.raw(`${self}`)} else ${audienceOf(player)}
	end`
}

/** The audience of a `plays` row at present. */
export const PLAY_AUDIENCE = sql`least(plays.audience, ${audienceOf(sql`plays.player_id`)})`

export function reaches(audience: number, relation: Relation): boolean {
	return audience >= NEEDED[relation]
}

/** `reaches`, for a viewer whose `Relation` is known or is an expression. */
export function reachesSql(audience: SQL, relation: Relation | SQL): SQL {
	if (typeof relation === 'string') return sql`${audience} >= ${sql.raw(`${NEEDED[relation]}`)}`
	const cases = Object.entries(NEEDED).map(([name, needed]) => `when '${name}' then ${needed}`)
	return sql`${audience} >= case ${relation} ${sql.raw(cases.join(' '))} end`
}

/** The condition that a viewer may see a `plays` row as it happens. */
export function playReaches(viewerId: string): SQL {
	return reachesSql(PLAY_AUDIENCE, relationOf(sql`${viewerId}`, sql`plays.player_id`))
}

/** The condition that moderators have hidden neither a `plays` row nor every copy of its chart. */
export const PLAY_STANDS = sql.raw(`not plays.hidden
	and not exists (select from charts where charts.id = plays.chart_id and dormant)`)

/**
 * The widest audience for the plays of a player who is about to be deleted. Settings and blocks go
 * with the account, so the plays stay in the feed only if neither kept them from anyone.
 */
export function audienceOnceDeleted(playerId: string): SQL {
	return sql`case
		when ${reachesSql(audienceOf(sql`${playerId}`), 'stranger')}
			and not exists (select from blocks where blocker_id = ${playerId} or blocked_id = ${playerId})
		then ${sql.raw(`${everyone} else ${self}`)}
	end`
}
