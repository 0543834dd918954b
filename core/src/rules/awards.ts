import { BESTS_TO_RANK, COUNTED_BESTS } from './rating'
import { GRADE_FLOORS, MAX_SCORE, xpToReach } from './scoring'

/** Where a player stands straight after one play. */
export interface Measures {
	score: number
	/** The chart's difficulty if the play cleared it, else 0. */
	cleared: number
	xp: number
	/** How many different charts they have played. */
	charts: number
}

export const CLEARING_SCORE = GRADE_FLOORS.C

/** Each is earned by the first play that reaches its threshold. The lesser of a kind comes first. */
export const AWARDS = {
	firstPlay: { measure: 'charts', threshold: 1 },
	ranked: { measure: 'charts', threshold: BESTS_TO_RANK },
	fullRating: { measure: 'charts', threshold: COUNTED_BESTS },
	level5: { measure: 'xp', threshold: xpToReach(5) },
	level10: { measure: 'xp', threshold: xpToReach(10) },
	level25: { measure: 'xp', threshold: xpToReach(25) },
	clear10: { measure: 'cleared', threshold: 10 },
	clear20: { measure: 'cleared', threshold: 20 },
	gradeA: { measure: 'score', threshold: GRADE_FLOORS.A },
	gradeAA: { measure: 'score', threshold: GRADE_FLOORS.AA },
	gradeAAA: { measure: 'score', threshold: GRADE_FLOORS.AAA },
	perfect: { measure: 'score', threshold: MAX_SCORE },
} as const satisfies Record<string, { measure: keyof Measures; threshold: number }>

export type AwardCode = keyof typeof AWARDS
export const AWARD_CODES = Object.keys(AWARDS) as [AwardCode, ...AwardCode[]]

export function awardsReached(measures: Measures): AwardCode[] {
	return AWARD_CODES.filter((code) => measures[AWARDS[code].measure] >= AWARDS[code].threshold)
}
