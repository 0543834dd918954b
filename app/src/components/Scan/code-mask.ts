import { CODE_LENGTH } from '@rhythm/core/rules/sign-in-code'
import { formatWithMask } from 'react-native-mask-input'

// Wider than the code's alphabet, so that a misread O or 1 is explained rather than swallowed.
const HALF = Array.from({ length: CODE_LENGTH / 2 }, () => /[A-Z0-9]/)
const MASK = [...HALF, ' ', ...HALF]

/** `masked` is two groups of four, as the game shows it. */
export function maskCode(text: string): { masked: string; unmasked: string } {
	return formatWithMask({ text, mask: MASK })
}
