import { sendBacklog } from './backlog'
import { setUpChartFile } from './chart-file'
import { setUpChartList } from './chart-list'
import { savedDevice, setUpDevice } from './device'
import { markActive } from './idle'
import { setUpNetworkSwitch } from './network'
import { element, setText } from './page'
import { Saved } from './saved'
import { type Seat, waitForPlayer } from './sign-in'
import { hostVisit } from './visit'

const savedSeat = new Saved<Seat>(sessionStorage, 'game.seat')

function forgetDevice(): void {
	savedDevice.write(null)
	savedSeat.write(null)
}

setUpNetworkSwitch()
void sendBacklog()
element('device-name').onclick = forgetDevice

try {
	const device = savedDevice.read() ?? (await setUpDevice())
	savedDevice.write(device)
	setText('device-name', device.name)
	setUpChartFile(device)
	for (;;) {
		let seat = savedSeat.read()
		if (!seat) {
			seat = await waitForPlayer(device)
			savedSeat.write(seat)
			markActive()
			setText('notice', '')
		}
		setUpChartList(device)
		await hostVisit(device, seat)
		savedSeat.write(null)
	}
} catch (error) {
	forgetDevice()
	setText('notice', `${(error as Error).message} Reload the page to start again.`)
}
