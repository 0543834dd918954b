import { claimSignInCode, createSignInCode } from '@rhythm/core/contract/game-sign-in'
import type { PlayerCard } from '@rhythm/core/contract/player'
import { toCanvas } from 'qrcode'
import { call, isRefusal } from './api'
import type { Device } from './device'
import { startHeartbeat } from './heartbeat'
import { pause } from './network'
import { element, setText, show } from './page'

const POLL_MS = 1000

export interface Seat {
	/** The play token. */
	token: string
	player: PlayerCard
}

/** Shows one code after another until a player approves one. */
export async function waitForPlayer(device: Device): Promise<Seat> {
	const heartbeat = startHeartbeat(device.token)
	try {
		for (;;) {
			// A code that has been used or has run out must not stay on show while the network is down.
			setText('code', '')
			show('sign-in')
			const { code, uri } = await call(createSignInCode, device.token, {})
			await toCanvas(element('qr'), uri, { width: 320, margin: 4 })
			setText('code', `${code.slice(0, 4)} ${code.slice(4)}`)
			const seat = await claim(device, code)
			if (seat) return seat
		}
	} finally {
		heartbeat.stop()
	}
}

/** Null when the code has been denied or has expired. */
async function claim(device: Device, code: string): Promise<Seat | null> {
	try {
		for (;;) {
			await pause(POLL_MS)
			const answer = await call(claimSignInCode, device.token, { params: { code } })
			if ('token' in answer) return answer
		}
	} catch (error) {
		if (isRefusal(error, 410)) return null
		throw error
	}
}
