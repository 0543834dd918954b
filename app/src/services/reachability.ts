import NetInfo from '@react-native-community/netinfo'
import { getHealth } from '@rhythm/core/contract/server-info'

const RECHECK_WHILE_DOWN_MS = 3000

/** Reports whether our own server answers. NetInfo would ask a third party by default. */
export function watchReachability(
	server: string,
	onChange: (reachable: boolean) => void,
): () => void {
	NetInfo.configure({
		reachabilityUrl: server + getHealth.path,
		reachabilityMethod: 'GET',
		reachabilityTest: (response) => Promise.resolve(response.ok),
		reachabilityShortTimeout: RECHECK_WHILE_DOWN_MS,
		reachabilityShouldRun: () => server !== '',
		useNativeReachability: false,
	})
	return NetInfo.addEventListener(({ isInternetReachable }) => {
		if (isInternetReachable !== null) onChange(isInternetReachable)
	})
}

/** One lost answer proves nothing on a weak signal, so a failure only asks for a new check. */
export function recheckReachability(): void {
	void NetInfo.refresh()
}
