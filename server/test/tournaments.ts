import {
	advanceTournament,
	createTournament,
	enterTournament,
	getTournament,
	setMatchWinner,
	type Tournament,
} from '@rhythm/core/contract/tournaments'
import type { Player, World } from './world'

/** A tournament as its operator runs it. */
export class TestTournament {
	private constructor(
		private readonly world: World,
		readonly params: { id: string },
	) {}

	static async announce(
		world: World,
		chartIds: string[],
		name = 'Test Open',
	): Promise<TestTournament> {
		const body = { name, chartIds, startsAt: '2030-05-01T18:00:00Z' }
		const { id } = await world.operator.call(createTournament, { body })
		return new TestTournament(world, { id })
	}

	/** One whose qualifiers have just opened, with these entrants. */
	static async inQualifiers(
		world: World,
		chartIds: string[],
		entrants: Player[],
	): Promise<TestTournament> {
		const tournament = await TestTournament.announce(world, chartIds)
		await tournament.advance()
		for (const entrant of entrants)
			await entrant.call(enterTournament, { params: tournament.params })
		await tournament.advance()
		return tournament
	}

	async advance(): Promise<void> {
		await this.world.operator.call(advanceTournament, { params: this.params })
	}

	read(): Promise<Tournament> {
		return this.world.operator.call(getTournament, { params: this.params })
	}

	/** Gives the player their match in this round. */
	async win(
		{ id: playerId }: { id: string },
		round: number,
	): Promise<{ clearedResults: number }> {
		const match = (await this.read()).matches.find(
			(each) => each.round === round && [each.playerA, each.playerB].includes(playerId),
		)
		return this.world.operator.call(setMatchWinner, { params: match, body: { playerId } })
	}
}
