import { characterCount } from './text'

export const DELETED_PLAYER_NAME = 'Deleted player'

/** What the app shows in place of a player's name, in each language, and the staff's titles. */
export const RESERVED_NAMES = [
	DELETED_PLAYER_NAME,
	'退会したプレイヤー',
	'Jugador eliminado',
	'Private player',
	'非公開プレイヤー',
	'Jugador privado',
	'You',
	'Moderator',
	'モデレーター',
	'Moderador',
	'Moderadora',
]

const MIN_NAME_LENGTH = 3
const MAX_NAME_LENGTH = 20

export type NameProblem = 'name_length' | 'name_characters'

// These are invisible alone, but change how the emoji or letter before them is drawn.
// React Native's Babel preset rewrites each literal, so their sources cannot be joined into one.
const SHAPING_JOINERS = [
	/\u{1F3F4}[\u{E0061}-\u{E007A}]{5}\u{E007F}/gu,
	/\p{Emoji}\uFE0F?\u200D(?=\p{Extended_Pictographic})/gu,
	/\p{Emoji}\uFE0F/gu,
	/[\u0600-\u0DFF][\u200C\u200D](?=[\u0600-\u0DFF])/gu,
]
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]/u
const STACKED_MARKS = /^\p{M}|\p{M}{6}/u

export function tidyName(typed: string): string {
	return typed
		.replace(/\p{Zs}+/gu, ' ')
		.trim()
		.normalize('NFC')
}

export function nameProblem(name: string): NameProblem | undefined {
	const unshaped = SHAPING_JOINERS.reduce((text, joiner) => text.replace(joiner, 'x'), name)
	if (UNPRINTABLE.test(unshaped) || STACKED_MARKS.test(name)) return 'name_characters'
	const length = characterCount(name)
	if (length < MIN_NAME_LENGTH || length > MAX_NAME_LENGTH) return 'name_length'
	return undefined
}
