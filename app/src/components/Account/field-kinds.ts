import type { TextInputProps } from 'react-native'

/** The keyboard and autofill that each kind of field needs. */
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps

export const NAME_FIELD = { ...VERBATIM, autoComplete: 'off' } satisfies TextInputProps

export const EMAIL_FIELD = {
	...VERBATIM,
	inputMode: 'email',
	autoComplete: 'email',
} satisfies TextInputProps

export const PASSWORD_FIELD = {
	...VERBATIM,
	secureTextEntry: true,
	autoComplete: 'current-password',
} satisfies TextInputProps

export const NEW_PASSWORD_FIELD = {
	...PASSWORD_FIELD,
	autoComplete: 'new-password',
} satisfies TextInputProps

export const CODE_FIELD = {
	inputMode: 'numeric',
	autoComplete: 'one-time-code',
} satisfies TextInputProps
