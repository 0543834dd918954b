import { pointsOf, ratingSteps } from '@rhythm/core/rules/rating'
import { MAX_DIFFICULTY, MAX_SCORE } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { records } from '#platform/database/records'
import { useServer } from '#test/use-server'
import { ratingsOfBests } from './rating-sql'

const server = await useServer()

// Round scores often put the mean exactly half-way between two steps.
const score = fc.oneof(
	fc.integer({ min: 0, max: MAX_SCORE }),
	fc.integer({ min: 0, max: MAX_SCORE / 50 }).map((fifties) => fifties * 50),
	fc.constant(MAX_SCORE),
)
const points = fc
	.tuple(score, fc.integer({ min: 1, max: MAX_DIFFICULTY }))
	.map(([score, difficulty]) => pointsOf(score, difficulty))

test('the rating in SQL is the rating in core', async () => {
	const drawn = fc.sample(fc.array(points, { maxLength: 45, size: 'max' }), {
		seed: 3,
		numRuns: 400,
	})
	const players = [...drawn, [250, 0, 0, 0, 0], [249, 0, 0, 0, 0], Array(31).fill(30_000_000)]
	const bests = players.flatMap((all, playerId) => all.map((points) => ({ playerId, points })))

	const rated = await server.platform.db.rows(sql`
		with bests as (
			select *, false as pad_only, 'pad' as game_type, now() as arrived_at
			from ${records('drawn', bests, { playerId: 'int', points: 'int' })}
		)
		select player_id, rating from (${ratingsOfBests(sql`true`)}) as rated where board = 0`)
	const inSql = new Map(rated.map((row) => [row.player_id, row.rating]))
	expect(players.map((_, id) => inSql.get(id) ?? null)).toEqual(players.map(ratingSteps))
})
