import { revokeMachineToken } from '#features/game-sign-in/devices'
import { endGameSessionOn } from '#features/game-sign-in/game-sessions'
import type { Platform } from '#platform/platform'

export function retireMachine({ transact }: Platform, deviceId: string): Promise<void> {
	return transact(async (tx) => {
		await revokeMachineToken(tx, deviceId)
		await endGameSessionOn(tx, deviceId)
	})
}
