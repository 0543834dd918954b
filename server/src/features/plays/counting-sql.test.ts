import { pointsOf } from '@rhythm/core/rules/rating'
import { levelOf, xpOfPlay, xpToReach } from '@rhythm/core/rules/scoring'
import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { records } from '#platform/database/records'
import { LEVEL } from '#queries/cards'
import { useServer } from '#test/use-server'
import { POINTS, XP } from './counting-sql'

const { db } = (await useServer()).platform

const sample = (arbitrary) => fc.sample(arbitrary, { seed: 1, numRuns: 3000 })
const nudge = fc.integer({ min: -1, max: 1 })

test("the database works out a play's XP and points as the rules do", async () => {
	const atAStep = fc.tuple(fc.integer({ min: 1, max: 99 }), nudge).map(([n, by]) => n * 1e4 + by)
	const score = fc.oneof(fc.integer({ min: 0, max: 1_000_000 }), atAStep)
	const plays = sample(fc.record({ score, difficulty: fc.integer({ min: 1, max: 30 }) }))
	const worked = await db.rows(sql`
		select ${XP} as xp, ${POINTS} as points
		from ${records('play', plays, { score: 'int', difficulty: 'smallint' })}`)
	expect(worked).toEqual(
		plays.map(({ score, difficulty }) => ({
			xp: xpOfPlay(score, difficulty),
			points: pointsOf(score, difficulty),
		})),
	)
})

test('the database works out a level as the rules do', async () => {
	const atALevel = fc
		.tuple(fc.integer({ min: 2, max: 100_000 }), nudge)
		.map(([level, by]) => xpToReach(level) + by)
	const totals = sample(fc.oneof(fc.nat(), atALevel)).map((xp, playerId) => ({ xp, playerId }))
	// These stand in for the two tables. The first player has no row in `progress`.
	const worked = await db.rows(sql`
		with profiles as (select * from ${records('given', totals, { playerId: 'int', xp: 'bigint' })}),
		progress as (select * from profiles where player_id > 0)
		select ${LEVEL} as level from profiles order by player_id`)
	expect(worked.map(({ level }) => level)).toEqual([
		1,
		...totals.slice(1).map(({ xp }) => levelOf(xp)),
	])
})
