import type { GameType, LocationType } from '@rhythm/core/contract/fields'
import { registerDevice } from '@rhythm/core/contract/game-sign-in'
import { STAND_IN_CONFIG_PATH, type StandInConfig } from '@rhythm/core/contract/stand-in'
import { call } from './api'
import { ask, element } from './page'
import { Saved } from './saved'

export interface Device {
	name: string
	token: string
	locationType: LocationType
}

/** Each browser tab is a device of its own. */
export const savedDevice = new Saved<Device>(sessionStorage, 'game.device')

/** A real game does this once, at installation, and keeps the token. */
export async function setUpDevice(): Promise<Device> {
	const config = (await (await fetch(STAND_IN_CONFIG_PATH)).json()) as StandInConfig
	await ask('setup')
	const choices = new FormData(element<HTMLFormElement>('setup'))
	const gameType = choices.get('gameType') as GameType

	if (choices.get('place') === 'arcade') {
		const cabinet = config.cabinets.find((each) => each.gameType === gameType)
		if (!cabinet) throw new Error(`The operator has registered no ${gameType} cabinet.`)
		return { name: cabinet.name, token: cabinet.token, locationType: 'arcade' }
	}

	const name = `Living room ${gameType}`
	const { token } = await call(registerDevice, config.gameKey, {
		body: { name, gameType, locationType: 'home' },
	})
	return { name, token, locationType: 'home' }
}
