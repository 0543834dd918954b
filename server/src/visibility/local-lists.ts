import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { profiles } from '#schema/accounts'

/**
 * Whether a player may be on a country's or a region's list, or on an arcade's board. Being there
 * says where they live, so it takes a public profile or their own choice.
 *
 * It reads `profiles` unless it is given an alias of that table.
 */
export function mayBeOnLocalLists(
	profile: Record<'profileVisibility' | 'listedLocally', SQLWrapper> = profiles,
): SQL<boolean> {
	return sql`(${profile.profileVisibility} = 'everyone' or ${profile.listedLocally})`
}
