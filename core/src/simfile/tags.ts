import { Unreadable } from './unreadable'

/** Far above any real file. It bounds the time that one file can hold the event loop. */
const MAX_TOKENS = 300_000

/** `#NAME:first:second;` with its name in upper case. */
export interface Tag {
	name: string
	values: string[]
}

function opensLine(text: string, position: number): boolean {
	let before = position - 1
	while (text[before] === ' ' || text[before] === '\t') before--
	return text[before] === '\n' || text[before] === '\r'
}

/** Resolves escapes and drops comments and stray text. A `#` that opens a line ends an open tag. */
export function readTags(text: string): Tag[] {
	const tags: Tag[] = []
	let parts: string[] | undefined
	let part = ''
	let position = 0
	let tokens = 0

	function endTag(): void {
		if (!parts) return
		const [name, ...values] = [...parts, part]
		tags.push({ name: name.trim().toUpperCase(), values })
		parts = undefined
	}

	for (const { 0: token, index } of text.matchAll(/\\[^\r\n]|\/\/[^\r\n]*|[#:;]/g)) {
		if (++tokens > MAX_TOKENS) throw new Unreadable('too_large')
		part += text.slice(position, index)
		position = index + token.length
		if (token === '#' && (!parts || opensLine(text, index))) {
			endTag()
			parts = []
			part = ''
		} else if (token === ':') {
			parts?.push(part)
			part = ''
		} else if (token === ';') endTag()
		else if (!token.startsWith('//')) part += token.slice(-1)
	}
	part += text.slice(position)
	endTag()
	return tags
}
