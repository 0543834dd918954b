import { AppState } from 'react-native'

/** Sends the app to the background, or brings it back. */
export function setAppState(state: 'active' | 'background') {
	Object.assign(AppState, { currentState: state })
	for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
		if (event === 'change') listener(state)
}
