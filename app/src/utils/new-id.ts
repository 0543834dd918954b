/** A uuid for something that the server must make only once. Hermes has no `crypto`, and it is no secret. */
export function newId(): string {
	const digit = (): string => Math.floor(Math.random() * 16).toString(16)
	return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit)
}
