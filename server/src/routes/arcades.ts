import * as api from '@rhythm/core/contract/arcades'
import { findArcades, loadArcade } from '#features/arcades/arcades'
import { loadBoard, loadBoards } from '#features/arcades/boards'
import { addEvent, removeEvent } from '#features/arcades/calendar'
import { addArcade, changeArcade } from '#features/arcades/manage'
import { retireArcade, retireMachine } from '#flows/retire-machine'
import type { Edge } from './edge/edge'

export function arcadeRoutes(edge: Edge): void {
	const { platform } = edge
	const { db, clock, transact } = platform

	edge.handle(api.listArcades, ({ query }) => findArcades(db, query))

	edge.handle(api.getArcade, ({ params }) => loadArcade(db, params.id, clock.now()))

	edge.handle(api.listArcadeBoards, (call) =>
		loadBoards(db, { viewerId: call.caller.playerId, now: clock.now() }, call),
	)

	edge.handle(api.getArcadeBoard, ({ caller, params }) =>
		loadBoard(db, { viewerId: caller.playerId, now: clock.now() }, params),
	)

	edge.handle(api.createArcade, ({ body }) => addArcade(db, body))

	edge.handle(api.editArcade, async (call) => {
		await transact((tx) => changeArcade(tx, call))
		return loadArcade(db, call.params.id, clock.now())
	})

	edge.handle(api.removeArcade, ({ params }) => transact((tx) => retireArcade(tx, params.id)))

	edge.handle(api.revokeMachine, ({ params }) => transact((tx) => retireMachine(tx, params.id)))

	edge.handle(api.createArcadeEvent, ({ params, body }) =>
		addEvent(db, { ...body, arcadeId: params.id }, clock.now()),
	)

	edge.handle(api.removeArcadeEvent, ({ params }) => removeEvent(db, params.id))
}
