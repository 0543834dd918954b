/**
 * Schemas report these keys, so that a form can translate them. The server sends the English.
 */
export const FIELD_PROBLEMS = {
	required: 'Fill this in.',
	too_long: 'This is too long. Use at most {{limit}} characters.',
	text_characters: 'This has a character that cannot be stored.',
	email_invalid: 'Enter an e-mail address, like name@example.com.',
	password_length: 'Use 8 to 200 characters.',
	password_or_code: 'Give either a password or a one-time code.',
	one_time_code_format: 'Enter all the digits of the code.',
	name_length: 'Use 3 to 20 characters.',
	name_characters: 'Leave out control and invisible characters.',
	country_unknown: 'Choose a country (an ISO 3166-1 code, like US).',
	region_unknown: 'Choose a region of that country (an ISO 3166-2 code, like US-CA).',
} as const

export type FieldProblem = keyof typeof FIELD_PROBLEMS

function isFieldProblem(key: string): key is FieldProblem {
	return Object.keys(FIELD_PROBLEMS).includes(key)
}

/** A schema's issue has only its message, so the limit follows the key there. */
export function tooLong(limit: number): string {
	return `too_long:${limit}`
}

/** Undefined for a message that is ready text. */
export function readProblem(message: string): { key: FieldProblem; limit: number } | undefined {
	const [key = '', limit] = message.split(':')
	return isFieldProblem(key) ? { key, limit: Number(limit) } : undefined
}

export function explainProblem(message: string): string {
	const problem = readProblem(message)
	if (!problem) return message
	return FIELD_PROBLEMS[problem.key].replace('{{limit}}', String(problem.limit))
}
