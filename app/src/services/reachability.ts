import NetInfo from '@react-native-community/netinfo'
import { getHealth } from '@rhythm/core/contract/server-info'
import axios from 'axios'

const PATIENCE_MS = 15_000
const RECHECK_WHILE_DOWN_MS = 3000
const RECHECK_WHILE_UP_MS = 60_000

// NetInfo's own check would ask a third party. Its verdict is never used: Android calls an arcade's
// network unreachable when it has no internet, although our server may be on it.
NetInfo.configure({ reachabilityShouldRun: () => false })

let checkNow: (() => void) | undefined

function answers(server: string, signal: AbortSignal): Promise<boolean> {
	return axios.get(server + getHealth.path, { timeout: PATIENCE_MS, signal }).then(
		() => true,
		() => false,
	)
}

/** Reports whether our own server answers. A change of network only prompts a new check. */
export function watchReachability(
	server: string,
	onChange: (reachable: boolean) => void,
): () => void {
	let running: AbortController | undefined
	let next: ReturnType<typeof setTimeout> | undefined
	let network: string | undefined

	function cancel(): void {
		running?.abort()
		clearTimeout(next)
	}

	async function check(): Promise<void> {
		cancel()
		const { signal } = (running = new AbortController())
		const reachable = server !== '' && (await answers(server, signal))
		if (signal.aborted) return
		running = undefined
		next = setTimeout(
			() => void check(),
			reachable ? RECHECK_WHILE_UP_MS : RECHECK_WHILE_DOWN_MS,
		)
		onChange(reachable)
	}

	checkNow = () => void (running ?? check())
	checkNow()
	// Android also reports each change of signal strength, which must not restart a slow check.
	const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
		const previous = network
		network = `${type} ${isConnected}`
		if (previous !== undefined && previous !== network) void check()
	})

	return () => {
		checkNow = undefined
		unsubscribe()
		cancel()
	}
}

/** One lost answer proves nothing on a weak signal, so a failure only asks for a new check. */
export function recheckReachability(): void {
	checkNow?.()
}
