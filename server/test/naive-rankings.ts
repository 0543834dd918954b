import type { Chart } from '@rhythm/core/contract/chart'
import type { Board } from '@rhythm/core/contract/rankings'
import { pointsOf, ratingOfSteps, ratingSteps } from '@rhythm/core/rules/rating'
import { xpOfPlay } from '@rhythm/core/rules/scoring'
import { BOARDS } from '#features/rankings/boards'

/** One pack's copy of a chart. Copies with the same hash are twins. */
export interface NaiveCopy extends Pick<Chart, 'id' | 'gameType'> {
	hash: string
	meter: number
	packId: string
	official: boolean
}

export interface NaivePlay {
	id: string
	chart: NaiveCopy
	score: number
	onPad: boolean
	/** When it arrived. */
	at: number
	hidden?: boolean
}

export interface NaivePlayer {
	id: string
	country: string
	region: string
	offLocalLists?: boolean
	status: 'active' | 'suspended' | 'deleted'
	plays: NaivePlay[]
}

interface Rated {
	steps: number | null
	reachedAt: number
}

function byScore(a: NaivePlay, b: NaivePlay): number {
	return b.score - a.score || a.at - b.at || a.id.localeCompare(b.id)
}

/** The rules worked out the slow way, in memory, from every play: what the server is held to. */
export class NaiveRankings {
	readonly players: NaivePlayer[] = []
	readonly hiddenPacks = new Set<string>()
	/** In the order of publication. */
	readonly copies: NaiveCopy[] = []
	/** By hash. */
	readonly corrections = new Map<string, number>()
	private readonly rated = new Map<string, Rated>()

	/** Undefined for a chart with no live copy. */
	difficultyOf({ hash }: NaiveCopy): number | undefined {
		const live = this.copies.filter(
			(copy) => copy.hash === hash && !this.hiddenPacks.has(copy.packId),
		)
		const source = live.find(({ official }) => official) ?? live[0]
		return source && (this.corrections.get(hash) ?? source.meter)
	}

	xp(player: NaivePlayer): number {
		return this.counted(player).reduce(
			(xp, { score, chart }) => xp + xpOfPlay(score, this.difficultyOf(chart)!),
			0,
		)
	}

	bests(player: NaivePlayer, { type, padOnly }: Board): NaivePlay[] {
		return this.counted(player)
			.filter(
				({ onPad, chart }) => (onPad || !padOnly) && ['all', chart.gameType].includes(type),
			)
			.sort(byScore)
			.filter(
				(play, index, all) =>
					all.findIndex(({ chart }) => chart.hash === play.chart.hash) === index,
			)
	}

	/** Call after each change, since a tie goes to whoever has held the rating longest. */
	rate(): void {
		const valueOf = ({ score, chart }: NaivePlay): number =>
			pointsOf(score, this.difficultyOf(chart)!)
		for (const player of this.players) {
			for (const board of BOARDS) {
				const bests = this.bests(player, board).sort(
					(a, b) => valueOf(b) - valueOf(a) || a.at - b.at,
				)
				const steps = ratingSteps(bests.map(valueOf))
				const reachedAt = Math.max(...bests.slice(0, 30).map(({ at }) => at))
				const key = JSON.stringify([player.id, board.type, board.padOnly])
				if (this.rated.get(key)?.steps !== steps) this.rated.set(key, { steps, reachedAt })
			}
		}
	}

	list(board: Board, isMember: (player: NaivePlayer) => boolean): [number, string, number][] {
		return this.players
			.filter((player) => player.status === 'active' && isMember(player))
			.flatMap(({ id }) => {
				const rated = this.rated.get(JSON.stringify([id, board.type, board.padOnly]))
				return rated && rated.steps !== null ? [{ ...rated, id, steps: rated.steps }] : []
			})
			.sort(
				(a, b) =>
					b.steps - a.steps || a.reachedAt - b.reachedAt || a.id.localeCompare(b.id),
			)
			.map(({ id, steps }, index) => [index + 1, id, ratingOfSteps(steps)])
	}

	leaderboard(
		copy: NaiveCopy,
		padOnly: boolean,
		isMember: (player: NaivePlayer) => boolean,
	): [string | null, string][] {
		return this.players
			.filter((player) => player.status !== 'suspended' && isMember(player))
			.flatMap((player) =>
				this.bests(player, { type: 'all', padOnly }).map((play) => ({ ...play, player })),
			)
			.filter(({ chart }) => chart.hash === copy.hash)
			.sort(byScore)
			.map(({ id, player }) => [player.status === 'deleted' ? null : player.id, id])
	}

	private counted({ plays }: NaivePlayer): NaivePlay[] {
		return plays.filter(({ hidden, chart }) => !hidden && this.difficultyOf(chart))
	}
}
