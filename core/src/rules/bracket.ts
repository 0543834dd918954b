/** A match between two seeds. Rounds and slots count from 1. An empty seat is null. */
export interface BracketMatch {
	round: number
	slot: number
	seedA: number | null
	seedB: number | null
	winnerSeed: number | null
	/** Decided because a player had left, and not by playing. */
	walkover: boolean
}

function roundsFor(entrants: number): number {
	return entrants < 2 ? 0 : Math.ceil(Math.log2(entrants))
}

/** The seeds from the top of the bracket down, so that the best meet as late as possible. */
function seatingOrder(rounds: number): number[] {
	if (rounds === 0) return [1]
	return seatingOrder(rounds - 1).flatMap((seed) => [seed, 2 ** rounds + 1 - seed])
}

export function isBye({ round, seedB }: BracketMatch): boolean {
	return round === 1 && seedB === null
}

/** The result that needs no play, if any. Of two who have left, the higher seed goes on. */
function unplayedResult(
	match: BracketMatch,
	absent: ReadonlySet<number>,
): Partial<BracketMatch> | undefined {
	const { seedA, seedB } = match
	if (isBye(match)) return { winnerSeed: seedA }
	if (seedA === null || seedB === null) return undefined
	const present = [seedA, seedB].filter((seed) => !absent.has(seed))
	if (present.length === 2) return undefined
	return { winnerSeed: present[0] ?? Math.min(seedA, seedB), walkover: true }
}

/**
 * Carries each winner into the next round, and decides byes and walkovers. A match whose players
 * change loses its result. The matches are in order of round, then slot, and stay so.
 */
export function settleBracket<Match extends BracketMatch>(
	matches: readonly Match[],
	absent: ReadonlySet<number>,
): Match[] {
	const firstRoundSize = (matches.length + 1) / 2
	const settled: Match[] = []
	for (let match of matches) {
		if (match.round > 1) {
			const feeder = 2 * (settled.length - firstRoundSize)
			const seedA = settled[feeder]?.winnerSeed ?? null
			const seedB = settled[feeder + 1]?.winnerSeed ?? null
			if (seedA !== match.seedA || seedB !== match.seedB)
				match = { ...match, seedA, seedB, winnerSeed: null, walkover: false }
		}
		const result = match.winnerSeed === null && unplayedResult(match, absent)
		settled.push(result ? { ...match, ...result } : match)
	}
	return settled
}

/** Single elimination, padded with byes to a power of two. Fewer than two entrants have no match. */
export function drawBracket(entrants: number): BracketMatch[] {
	const rounds = roundsFor(entrants)
	const seats = seatingOrder(rounds).map((seed) => (seed <= entrants ? seed : null))
	const matches: BracketMatch[] = []
	for (let round = 1; round <= rounds; round++) {
		for (let slot = 1; slot <= 2 ** (rounds - round); slot++) {
			const [seedA = null, seedB = null] =
				round === 1 ? seats.slice(2 * slot - 2, 2 * slot) : []
			matches.push({ round, slot, seedA, seedB, winnerSeed: null, walkover: false })
		}
	}
	return settleBracket(matches, new Set())
}

/** The placing of each seed that has one yet. Those who lose in one round share theirs. */
export function placingsOf(matches: readonly BracketMatch[]): Map<number, number> {
	const final = matches[matches.length - 1]
	// With no match to play, a lone seed is the champion.
	if (!final) return new Map([[1, 1]])
	const placings = new Map<number, number>()
	for (const { round, seedA, seedB, winnerSeed } of matches) {
		const loser = winnerSeed === seedA ? seedB : seedA
		if (winnerSeed !== null && loser !== null)
			placings.set(loser, 2 ** (final.round - round) + 1)
	}
	if (final.winnerSeed !== null) placings.set(final.winnerSeed, 1)
	return placings
}
