import type { Chart } from '@rhythm/core/contract/chart'
import type { Board } from '@rhythm/core/contract/rankings'
import { pointsOf, ratingOfSteps, ratingSteps } from '@rhythm/core/rules/rating'
import { xpOfPlay } from '@rhythm/core/rules/scoring'
import { BOARDS } from '#features/rankings/boards'

export interface NaivePlay {
	id: string
	chart: Chart & { packId: string }
	score: number
	onPad: boolean
	at: number
	hidden?: boolean
}

export interface NaivePlayer {
	id: string
	country: string
	region: string
	status: 'active' | 'suspended' | 'deleted'
	plays: NaivePlay[]
}

interface Rated {
	steps: number | null
	reachedAt: number
}

function valueOf(play: NaivePlay): number {
	return pointsOf(play.score, play.chart.difficulty)
}

function byScore(a: NaivePlay, b: NaivePlay): number {
	return b.score - a.score || a.at - b.at || a.id.localeCompare(b.id)
}

/** The rules worked out the slow way, in memory, from every play: what the server is held to. */
export class NaiveRankings {
	readonly players: NaivePlayer[] = []
	readonly hiddenPacks = new Set<string>()
	private readonly rated = new Map<string, Rated>()

	xp(player: NaivePlayer): number {
		return this.counted(player).reduce(
			(xp, { score, chart }) => xp + xpOfPlay(score, chart.difficulty),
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
				(play, index, all) => all.findIndex(({ chart }) => chart === play.chart) === index,
			)
	}

	/** Call after each change, since a tie goes to whoever has held the rating longest. */
	rate(): void {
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

	leaderboard(chartId: string, padOnly: boolean): [string | null, string][] {
		return this.players
			.filter(({ status }) => status !== 'suspended')
			.flatMap((player) =>
				this.bests(player, { type: 'all', padOnly }).map((play) => ({ ...play, player })),
			)
			.filter(({ chart }) => chart.id === chartId)
			.sort(byScore)
			.map(({ id, player }) => [player.status === 'deleted' ? null : player.id, id])
	}

	private counted({ plays }: NaivePlayer): NaivePlay[] {
		return plays.filter(({ hidden, chart }) => !hidden && !this.hiddenPacks.has(chart.packId))
	}
}
