import { explainProblem } from '@rhythm/core/contract/field-problems'
import type { z } from 'zod'
import { invalidInput } from './refusal'

/** Parses what a client sent, or refuses it by naming the first field at fault. */
export function parseInput<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
	part: string,
): z.output<Schema> {
	const result = schema.safeParse(input)
	if (result.success) return result.data
	const { path = [], message = '' } = result.error.issues[0] ?? {}
	throw invalidInput(path.join('.') || part, explainProblem(message))
}
