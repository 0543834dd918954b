import { foldText } from '@rhythm/core/rules/text'
import unhomoglyph from 'unhomoglyph'

const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu

export interface Skeletons {
	skeleton: string
	foldedSkeleton: string
}

/** The skeleton of UTS #39: equal for texts that a reader could take for each other. */
function skeletonOf(text: string): string {
	return unhomoglyph(text.normalize('NFD').replace(IGNORABLE, '')).normalize('NFD')
}

/**
 * Case decides what a letter looks like, so a name has two. "Iris" and "lris" share only the first;
 * "Peach" and "pеach", with a Cyrillic е, only the second. One key for both would join "Ali" to "All".
 */
export function skeletonsOf(name: string): Skeletons {
	// Folding turns some look-alikes into other letters, such as ϲ into σ, so they are mapped first.
	const folded = foldText(skeletonOf(name.toLowerCase()))
	return { skeleton: skeletonOf(name), foldedSkeleton: skeletonOf(folded) }
}

export function looksLike(name: string, other: string): boolean {
	const [one, two] = [skeletonsOf(name), skeletonsOf(other)]
	return one.skeleton === two.skeleton || one.foldedSkeleton === two.foldedSkeleton
}
