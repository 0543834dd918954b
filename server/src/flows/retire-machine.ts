import { deleteArcade, loadMachineIds, lockArcade } from '#features/arcades/manage'
import { revokeMachineToken } from '#features/game-sign-in/devices'
import { revokeGameSessionsOn } from '#features/game-sign-in/end-game-sessions'
import type { Tx } from '#platform/database/db'

export async function retireMachine(tx: Tx, deviceId: string): Promise<void> {
	await revokeMachineToken(tx, deviceId)
	await revokeGameSessionsOn(tx, deviceId)
}

export async function retireArcade(tx: Tx, arcadeId: string): Promise<void> {
	await lockArcade(tx, arcadeId)
	for (const deviceId of await loadMachineIds(tx, arcadeId)) await retireMachine(tx, deviceId)
	await deleteArcade(tx, arcadeId)
}
