import { z } from 'zod'
import { country, region } from './fields'

export const SCOPES = ['world', 'country', 'region', 'friends'] as const
export type Scope = (typeof SCOPES)[number]

/** Who is on a ranking or a leaderboard. `country` and `region` default to the viewer's own. */
export const scopeQuery = z.object({
	scope: z.enum(SCOPES).default('world'),
	country: country.optional(),
	region: region.optional(),
})
export type ScopeQuery = z.output<typeof scopeQuery>
