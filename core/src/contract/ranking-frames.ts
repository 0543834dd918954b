import { z } from 'zod'
import { pass } from './rankings'

export const rankingFramesToApp = [
	/** A friend just passed you. It stays in `GET /me/passes` until it is marked seen. */
	z.object({ type: z.literal('ranking.passed'), pass }),
] as const
