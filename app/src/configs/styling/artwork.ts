/** Drawn on every ground below with a contrast above 4.5. */
export const ARTWORK_INK = '#17122B'

const GROUNDS = [
	'#A99FFF',
	'#6FE3C8',
	'#FFA877',
	'#FF8FBC',
	'#7DBBFF',
	'#FFD875',
	'#D49BFF',
	'#A5E07F',
	'#74D7F0',
	'#FF9A94',
] as const

interface Artwork {
	ground: string
	/** A second colour, never the same as the ground. */
	accent: string
	/** 0 to 3: left, down, up or right, as on a dance pad. */
	quarterTurns: number
}

/** The same look for the same id, on every phone. */
export function artworkOf(id: string): Artwork {
	let hash = 0
	for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003
	const colour = (step: number): string => GROUNDS[(hash + step) % GROUNDS.length] ?? GROUNDS[0]
	return {
		ground: colour(0),
		accent: colour(1 + ((hash >> 4) % (GROUNDS.length - 1))),
		quarterTurns: (hash >> 8) % 4,
	}
}
