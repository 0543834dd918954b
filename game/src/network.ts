import { element, setText } from './page'
import { Saved } from './saved'

const savedCut = new Saved<boolean>(sessionStorage, 'game.network-cut')
const restored = new EventTarget()

export function isNetworkCut(): boolean {
	return savedCut.read() === true
}

/** Waits between two tries, but no longer than it takes to switch the network back on. */
export function pause(ms: number): Promise<void> {
	const over = AbortSignal.timeout(ms)
	return new Promise((resolve) => {
		over.onabort = () => resolve()
		restored.addEventListener('restored', () => resolve(), { signal: over })
	})
}

export function showReachable(reachable: boolean): void {
	setText('connection', reachable ? '' : 'The server cannot be reached. Trying again…')
}

/** The switch in the header, which makes every request fail as a pulled cable would. */
export function setUpNetworkSwitch(): void {
	const control = element<HTMLInputElement>('network')
	control.checked = !isNetworkCut()
	showReachable(control.checked)
	control.onchange = () => {
		savedCut.write(!control.checked)
		showReachable(control.checked)
		if (control.checked) restored.dispatchEvent(new Event('restored'))
	}
}
