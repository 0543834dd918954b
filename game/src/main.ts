import { connection } from './api'
import { setUpDevice } from './device'
import { element, setText } from './page'
import { waitForPlayer } from './sign-in'
import { hostVisit } from './visit'

const RETRYING = 'The server is not answering. Trying again…'

connection.addEventListener('lost', () => setText('notice', RETRYING))
connection.addEventListener('found', () => {
	if (element('notice').textContent === RETRYING) setText('notice', '')
})

try {
	const device = await setUpDevice()
	setText('device-name', device.name)
	for (;;) {
		const seat = await waitForPlayer(device)
		setText('notice', '')
		await hostVisit(device, seat)
	}
} catch (error) {
	setText('notice', `${(error as Error).message} Reload the page to start again.`)
}
