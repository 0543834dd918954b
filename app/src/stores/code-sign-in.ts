import { ONE_TIME_CODE_LIFETIME_MS } from '@rhythm/core/contract/accounts'
import { createAccountStore } from './account-store'

const useCodeSignIn = createAccountStore('code-sign-in', { at: 0 })

export function noteCodeSignIn(): void {
	useCodeSignIn.setState({ at: Date.now() })
}

/** Such a session may change the password or the address with no further proof. */
export function hasJustSignedInByCode(): boolean {
	return Date.now() - useCodeSignIn.getState().at < ONE_TIME_CODE_LIFETIME_MS
}
