import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(onChange: () => void): () => void {
	const subscription = AppState.addEventListener('change', onChange)
	return () => subscription.remove()
}

/** iOS is briefly `inactive` behind a permission prompt, which still counts as the foreground. */
export function useIsForeground(): boolean {
	return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background')
}
