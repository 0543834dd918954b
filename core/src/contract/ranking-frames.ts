import { z } from 'zod'
import { pass } from './rankings'

export const rankingFramesToApp = [
	/** A `passed` alert on its own. It stays in `GET /me/passes` until it is marked seen. */
	z.object({ type: z.literal('ranking.passed'), pass }),
] as const
