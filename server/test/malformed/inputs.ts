import fc from 'fast-check'
import { z } from 'zod'
import type { Samples } from './furnish'
import { badValue } from './values'

type Shape = z.core.JSONSchema.JSONSchema

export function shapeOf(schema: z.ZodType): Shape {
	return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
}

function typeOf({ format, type }: Shape): string {
	return format ?? String(type)
}

function oneOf(values: readonly unknown[]): fc.Arbitrary<unknown> {
	return fc.constantFrom(...values)
}

function fieldsOf(shape: Shape): [string, Shape][] {
	return Object.entries(shape.properties ?? {}) as [string, Shape][]
}

function branchesOf(shape: Shape): Shape[] | undefined {
	return shape.anyOf ?? shape.oneOf
}

/** A value that the shape allows, naming things that exist. */
export function goodInput(shape: Shape, samples: Samples, name = ''): fc.Arbitrary<unknown> {
	const branches = branchesOf(shape)
	if (branches) return fc.oneof(...branches.map((branch) => goodInput(branch, samples, name)))
	if (shape.enum) return oneOf(shape.enum)
	if ('const' in shape) return fc.constant(shape.const)
	if (shape.type === 'null') return fc.constant(null)
	if (shape.type === 'array') {
		const item = goodInput(shape.items as Shape, samples, name.replace(/s$/, ''))
		return fc.uniqueArray(item, { minLength: 1, maxLength: 2 })
	}
	if (shape.type === 'object') {
		const fields = fieldsOf(shape).map(([key, field]) => [key, goodInput(field, samples, key)])
		return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
			requiredKeys: shape.required ?? [],
		})
	}
	const known = samples[name] ?? samples[typeOf(shape)]
	if (known) return oneOf(known)
	if (shape.type === 'string') return fc.stringMatching(RegExp(shape.pattern ?? '^[a-z]{3,9}$'))
	return shape.type === 'integer' || shape.type === 'number' ? oneOf([1, 2]) : fc.boolean()
}

/** Each place in the shape that can hold a value: the path to it, and its type. */
export function placesIn(shape: Shape, path: string[] = []): { path: string[]; type: string }[] {
	const branches = branchesOf(shape)
	if (branches) return branches.flatMap((branch) => placesIn(branch, path))
	const inner = shape.items ? [['0', shape.items as Shape] as const] : fieldsOf(shape)
	return [
		...(path.length > 0 ? [{ path, type: typeOf(shape) }] : []),
		...inner.flatMap(([key, field]) => placesIn(field, [...path, key])),
	]
}

function replaced(value: unknown, [key, ...rest]: string[], replacement: unknown): unknown {
	if (key === undefined) return replacement
	const inner = replaced((value as Record<string, unknown> | undefined)?.[key], rest, replacement)
	return key === '0' ? [inner] : { ...(value as object), [key]: inner }
}

/** Good input with one place spoilt, so that the bad value is not hidden by an earlier refusal. */
export function spoiltInput(shape: Shape, samples: Samples): fc.Arbitrary<unknown> {
	const spoilings = placesIn(shape).map(({ path, type }) =>
		fc.tuple(fc.constant(path), badValue(type)),
	)
	return fc
		.tuple(goodInput(shape, samples), fc.oneof(...spoilings))
		.map(([good, [path, bad]]) => replaced(good, path, bad))
}
