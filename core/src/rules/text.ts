import { caseFold } from 'unicode-case-folding'
import { countGraphemes } from 'unicode-segmenter/grapheme'

const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu
const LATIN_ACCENTS = /[\u0300-\u036f]/g
const SEPARATORS = /[\s\p{Pc}\p{Pd}.,:/|~'’·・]/gu
// U+2800 is the braille cell with no dots.
const INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u

/** True for text that would draw nothing, such as a lone zero-width space. */
export function isBlank(text: string): boolean {
	return INVISIBLE.test(text)
}

/** Counts as a person would: an emoji, or a letter with its accents, is one. */
export function characterCount(text: string): number {
	return countGraphemes(text)
}

/** Equal for texts that differ only in case, width or invisible joiners. */
export function foldText(text: string): string {
	return caseFold(text.replace(IGNORABLE, '').normalize('NFKC')).normalize('NFKC')
}

/** Like `foldText`, and blind to accents too, so that "cote" finds "Côte". */
export function foldForSearch(text: string): string {
	return foldText(text).normalize('NFD').replace(LATIN_ACCENTS, '').normalize('NFC').trim()
}

/** For a player's name: also blind to separators, so that "mint tea" finds "Mint_Tea". */
export function foldNameForSearch(name: string): string {
	const folded = foldForSearch(name)
	// A name may be all separators, and must still be found.
	return folded.replace(SEPARATORS, '') || folded
}
