/** Typed text as part of a `like` pattern, where it matches only itself. */
export function likeLiteral(text: string): string {
	return text.replace(/[\\%_]/g, '\\$&')
}

/** A pattern for each word of a search, so that a name may hold them in any order. */
export function wordPatterns(searchKey: string): string[] {
	return [...new Set(searchKey.split(/\s+/))].map((word) => `%${likeLiteral(word)}%`)
}
