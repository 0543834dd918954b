export const MAX_SCORE = 1_000_000
export const MIN_DIFFICULTY = 1
export const MAX_DIFFICULTY = 30

export const GRADES = ['AAA', 'AA', 'A', 'B', 'C', 'D', 'F'] as const
export type Grade = (typeof GRADES)[number]

export const GRADE_FLOORS: Record<Grade, number> = {
	AAA: 990_000,
	AA: 950_000,
	A: 900_000,
	B: 800_000,
	C: 700_000,
	D: 600_000,
	F: 0,
}

export const POINTS_PER_XP = 10_000
export const XP_PER_LEVEL_SQUARED = 100

export function gradeOf(score: number): Grade {
	return GRADES.find((grade) => score >= GRADE_FLOORS[grade]) ?? 'F'
}

export function xpOfPlay(score: number, difficulty: number): number {
	return Math.floor(score / POINTS_PER_XP) * difficulty
}

export function levelOf(xp: number): number {
	return Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED)) + 1
}

export function xpToReach(level: number): number {
	return (level - 1) ** 2 * XP_PER_LEVEL_SQUARED
}
