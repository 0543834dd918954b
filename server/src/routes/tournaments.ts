import * as api from '@rhythm/core/contract/tournaments'
import { lockCaller } from '#features/accounts/lock'
import { createDetailReader } from '#features/tournaments/detail'
import { addEntry, removeEntry } from '#features/tournaments/entries'
import { loadSummary, loadTournaments } from '#features/tournaments/list'
import { enterWinner } from '#features/tournaments/matches'
import {
	announceTournament,
	changeTournament,
	moveTournamentOn,
	removeTournament,
} from '#features/tournaments/organise'
import { loadQualifierScores } from '#features/tournaments/qualifiers'
import type { Edge } from './edge/edge'

export function tournamentRoutes(edge: Edge): void {
	const { db, transact } = edge.platform
	const readDetail = createDetailReader(db)

	edge.handle(api.listTournaments, ({ caller, query }) =>
		loadTournaments(db, caller.kind === 'session' ? caller.playerId : null, query),
	)

	edge.handle(api.getTournament, ({ params }) => readDetail(params.id))

	edge.handle(api.listQualifierScores, async ({ caller, params }) => ({
		rows: await loadQualifierScores(db, params.id, caller.playerId),
	}))

	edge.handle(api.enterTournament, ({ caller, params }) =>
		transact(async (tx) => {
			await lockCaller(tx, caller.playerId)
			await addEntry(tx, params.id, caller.playerId)
			return { ...(await loadSummary(tx, params.id)), entered: true }
		}),
	)

	edge.handle(api.withdrawFromTournament, ({ caller, params }) =>
		transact((tx) => removeEntry(tx, params.id, caller.playerId)),
	)

	edge.handle(api.createTournament, ({ body }) => announceTournament(db, body))

	edge.handle(api.editTournament, ({ params, body }) =>
		transact((tx) => changeTournament(tx, params.id, body)),
	)

	edge.handle(api.advanceTournament, ({ params, body }) =>
		transact((tx) => moveTournamentOn(tx, params.id, body?.from, edge.platform.clock.now())),
	)

	edge.handle(api.cancelTournament, ({ params }) =>
		transact((tx) => removeTournament(tx, params.id)),
	)

	edge.handle(api.setMatchWinner, ({ params, body }) =>
		transact((tx) => enterWinner(tx, params.id, body.playerId)),
	)
}
