import { updateMe } from '@rhythm/core/contract/accounts'
import { waitFor } from '@testing-library/react-native'
import { expectText } from '../../jest/gestures'
import { openApp, socketOpened, world } from '../../jest/open-app'
import { setAppState } from '../../jest/stand-ins/app-state'
import { sendFrame } from './socket'

test('the app lets go of its socket in the background, and catches up on return', async () => {
	const player = await world.player()
	openApp(player)
	await expectText('home-name', player.displayName)
	await socketOpened()

	setAppState('background')
	await waitFor(() => expect(sendFrame({ type: 'presence.ping' })).toBe(false))
	const displayName = `Back ${player.id.slice(-8)}`
	await player.call(updateMe, { body: { displayName } })

	setAppState('active')
	await expectText('home-name', displayName)
	await socketOpened()
})
