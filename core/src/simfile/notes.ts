const BEATS_PER_MEASURE = 4

export interface Notes {
	/** Rows with a tap, a hold or roll head, or a lift. A jump is one. */
	count: number
	/** The beat of the last such row or tail; undefined if there is none. */
	lastBeat: number | undefined
	measures: number
}

/**
 * A line is a row, `,` ends a measure and `&` starts the next player's part. It goes a character at
 * a time and builds nothing, since this is nearly all of a pack's text.
 */
export function readNotes(text: string): Notes {
	let count = 0
	let lastBeat: number | undefined
	let measures = 0
	let measure = 0
	let rowsInMeasure = 0
	let lastPlayedRow = -1
	let inRow = false
	let hasNote = false
	let inBrackets = false

	function endRow(): void {
		if (inRow) rowsInMeasure++
		if (hasNote) count++
		inRow = hasNote = inBrackets = false
	}

	function endMeasure(): void {
		endRow()
		if (lastPlayedRow >= 0) {
			const beat = (measure + lastPlayedRow / rowsInMeasure) * BEATS_PER_MEASURE
			lastBeat = Math.max(lastBeat ?? 0, beat)
		}
		measures++
		measure++
		rowsInMeasure = 0
		lastPlayedRow = -1
	}

	for (let position = 0; position < text.length; position++) {
		const symbol = text.charAt(position)
		if (symbol === '0') inRow = true
		else if (symbol === '\n' || symbol === '\r') endRow()
		else if (inBrackets) inBrackets = symbol !== ']' && symbol !== '}' && symbol !== '>'
		else if (symbol === ',') endMeasure()
		else if (symbol === '&') {
			endMeasure()
			measure = 0
		} else if (symbol > ' ' && symbol !== '\u00a0') {
			inRow = true
			// Keysounds, attacks and items trail a note in brackets, and hold digits of their own.
			inBrackets = symbol === '[' || symbol === '{' || symbol === '<'
			const isNote = symbol === '1' || symbol === '2' || symbol === '4' || symbol === 'L'
			hasNote ||= isNote
			if (isNote || symbol === '3') lastPlayedRow = rowsInMeasure
		}
	}
	endMeasure()
	return { count, lastBeat, measures }
}
