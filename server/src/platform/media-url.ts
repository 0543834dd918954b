/** The path at which a stored picture is served. */
export function mediaUrl(key: string | null): string | null {
	return key && `/media/${key}`
}
