/** A version 4 UUID. Hermes has no `crypto`, so it is unique but must not serve as a secret alone. */
export function randomId(): string {
	const digit = (): string => Math.floor(Math.random() * 16).toString(16)
	return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit)
}
