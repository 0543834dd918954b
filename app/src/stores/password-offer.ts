import { createAccountStore } from './account-store'

/** Set when a first sign-in by code cleared the password, until the player answers the offer. */
export const usePasswordOffer = createAccountStore('password-offer', { offered: false })

export function dismissPasswordOffer(): void {
	usePasswordOffer.setState({ offered: false })
}
