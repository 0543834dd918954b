/** The browser build sends no reports. */
export function reportCrash(error: unknown): void {
	console.error(error)
}
