import { MAX_DIFFICULTY, MAX_SCORE, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import type { Random } from './random'

/** A skill is the difficulty at which a player scores about 950,000. Experts are rare. */
export function pickSkill(random: Random): number {
	const mean = (random.fraction() + random.fraction() + random.fraction()) / 3
	return 1.5 + 28 * mean ** 1.5
}

export function pickDifficulty(random: Random, skill: number): number {
	const difficulty = Math.round(skill + random.bell() * 1.2)
	return Math.min(MAX_DIFFICULTY, Math.max(MIN_DIFFICULTY, difficulty))
}

export function pickScore(random: Random, skill: number, difficulty: number): number {
	const mistakes = 0.05 * 1.5 ** (difficulty - skill) * Math.exp(random.bell() * 0.6)
	return Math.round(MAX_SCORE * Math.exp(-mistakes))
}
