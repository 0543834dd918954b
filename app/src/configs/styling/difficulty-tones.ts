import type { ColorName } from './palettes'

/** StepMania's difficulty names, and the older ones that it still reads as the same. */
const NAMES_BY_TONE: [ColorName, string[]][] = [
	['primary', ['beginner', 'novice']],
	['success', ['easy', 'basic', 'light']],
	['gold', ['medium', 'another', 'trick', 'standard', 'difficult']],
	['danger', ['hard', 'ssr', 'maniac', 'heavy']],
	['azure', ['challenge', 'smaniac', 'expert', 'oni']],
]

/** Edits, and names that the game does not know, are silver. */
export function difficultyTone(name: string | null): ColorName {
	const typed = name?.toLowerCase() ?? ''
	return NAMES_BY_TONE.find(([, names]) => names.includes(typed))?.[0] ?? 'silver'
}
