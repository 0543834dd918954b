import type { Chart } from '@rhythm/core/contract/chart'
import { GAME_TYPES, type GameType } from '@rhythm/core/contract/fields'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import { MAX_SCORE } from '@rhythm/core/rules/scoring'
import { before, DAY, HOUR, MINUTE } from '#platform/clock'
import { AUDIENCE, type plays } from '#schema/plays'
import type { Machine } from './machines'
import type { GeneratedPlayer } from './players'
import type { Random } from './random'
import { pickDifficulty, pickScore } from './scores'

type Play = typeof plays.$inferInsert

/** One player in 50 has the same five perfect scores: the worst case for counting a rank. */
const TIED_EVERY = 50
const TIED_DIFFICULTY = 6
/** Players who keep to the charts of another game type, such as touch charts on a pad. */
const CROSSOVER_SHARE = 0.08
const ARCADE_SHARE = 0.2
const PLAYS_PER_VISIT = 4
/** In a rich world, all but these were ranked before its 90 days of history begin. */
const NEWCOMER_SHARE = 0.05

export class PlayMaker {
	private readonly shelves = new Map<string, Chart[]>()

	constructor(
		private readonly random: Random,
		charts: readonly Chart[],
		private readonly machines: readonly Machine[],
		private readonly rich: boolean,
	) {
		for (const chart of charts) {
			const shelf = chart.gameType + chart.difficulty
			this.shelves.set(shelf, [...(this.shelves.get(shelf) ?? []), chart])
		}
	}

	/** At least five plays on different charts, made up to when the player was last seen. */
	playsOf(player: GeneratedPlayer): Play[] {
		const { random } = this
		const isTied = player.number % TIED_EVERY === 0
		const usualType = random.chance(CROSSOVER_SHARE) ? random.pick(GAME_TYPES) : player.gameType
		const count = BESTS_TO_RANK + (isTied ? 0 : this.extraPlays(player.skill))
		const played = new Set<Chart>()
		const made: Play[] = []
		const isRegular = this.rich && !random.chance(NEWCOMER_SHARE)
		let playedAt = before(player.lastSeenAt, isRegular ? random.between(95, 140) * DAY : 0)
		let machine = this.pickMachine(player, player.gameType)

		while (made.length < count) {
			const strays = made.length >= BESTS_TO_RANK && random.chance(0.25)
			const gameType = strays ? random.pick(GAME_TYPES) : usualType
			const difficulty = isTied ? TIED_DIFFICULTY : pickDifficulty(random, player.skill)
			const chart = random.pick(this.shelves.get(gameType + difficulty) ?? [], 1.5)
			if (played.has(chart) && made.length < BESTS_TO_RANK) continue
			played.add(chart)
			const { id: deviceId, ...where } = strays ? this.pickMachine(player, gameType) : machine
			made.push({
				id: random.id(player.position),
				playerId: player.id,
				chartId: chart.id,
				deviceId,
				arcadeId: where.arcadeId ?? null,
				onPad: where.gameType === 'pad',
				score: isTied ? MAX_SCORE : pickScore(random, player.skill, difficulty),
				playedAt,
				audience: AUDIENCE.everyone,
			})
			const endsVisit = made.length % PLAYS_PER_VISIT === 0
			const pause = endsVisit
				? random.between(HOUR, 96 * HOUR)
				: random.between(3, 6) * MINUTE
			const endsEarlyPlays = isRegular && made.length === BESTS_TO_RANK
			playedAt = endsEarlyPlays ? player.lastSeenAt : before(playedAt, pause)
			if (endsVisit) machine = this.pickMachine(player, player.gameType)
		}
		return made
	}

	/** Better players have played more. */
	private extraPlays(skill: number): number {
		if (!this.rich) return this.random.chance(0.25) ? this.random.between(1, 3) : 0
		return Math.min(70, Math.round((skill / 9.5) ** 5 * (1 + this.random.fraction())))
	}

	private pickMachine({ country }: GeneratedPlayer, gameType: GameType): Machine {
		const isOut = this.random.chance(ARCADE_SHARE)
		const within = (place?: string): Machine[] =>
			this.machines.filter((each) => each.gameType === gameType && each.country === place)
		const cabinets = isOut ? within(country) : []
		return this.random.pick(cabinets.length > 0 ? cabinets : within(undefined))
	}
}
