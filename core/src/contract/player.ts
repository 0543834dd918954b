import { z } from 'zod'
import { id } from './fields'

/** What anyone may see of a player. With a null `avatarUrl`, the app draws one from the id. */
export const playerCard = z.object({
	id,
	displayName: z.string(),
	/** A path on this server. */
	avatarUrl: z.string().nullable(),
})
export type PlayerCard = z.input<typeof playerCard>

/** A deleted player's id is null. */
export const cardOrDeletedPlayer = playerCard.extend({ id: id.nullable() })

/** A player in a public list: place and level show only for a profile that everyone may see. */
export const listedPlayer = playerCard.extend({
	country: z.string().optional(),
	region: z.string().optional(),
	level: z.int().optional(),
})
export type ListedPlayer = z.input<typeof listedPlayer>

/** The same, where the account may have been deleted: then the id is null. */
export const listedOrDeletedPlayer = listedPlayer.extend({ id: id.nullable() })
export type ListedOrDeletedPlayer = z.input<typeof listedOrDeletedPlayer>
