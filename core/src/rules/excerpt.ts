const EXCERPT_LENGTH = 80

/** The start of a text, on one line. */
export function excerptOf(text: string): string {
	const characters = [...text.replace(/\s+/g, ' ')]
	const start = characters.slice(0, EXCERPT_LENGTH).join('')
	return characters.length > EXCERPT_LENGTH ? `${start}…` : start
}
