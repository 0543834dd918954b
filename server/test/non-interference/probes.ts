import type { Route, TokenKind } from '@rhythm/core/contract/route'
import fc from 'fast-check'
import type { Samples } from '../malformed/furnish'
import { goodInput, type shapeOf } from '../malformed/inputs'
import { type Parts, requestOf } from '../malformed/requests'
import { ALL_ROUTES, inputShapeOf, samplesFor } from '../malformed/routes'

type Shape = ReturnType<typeof shapeOf>
export type Tokens = Partial<Record<TokenKind, string>>

/** Anyone can sign up and register a home device, and so hold each of these. */
const STRANGERS_TOKENS: TokenKind[] = ['session', 'gameKey', 'device', 'play']

export const STRANGERS_ROUTES = ALL_ROUTES.filter(
	({ route: { access } }) =>
		access === 'none' || access.some((kind) => STRANGERS_TOKENS.includes(kind)),
)

/** These choose what a route is about, so each of their values is tried with all else. */
const SELECTORS = ['scope', 'targetType']

interface Field {
	part: string
	name: string
	required: boolean
	values: unknown[]
}

function valuesOf(shape: Shape, samples: Samples, name: string): unknown[] {
	const listed = shape.enum ?? (shape.type === 'string' ? samples[name] : undefined)
	return listed ?? fc.sample(goodInput(shape, samples, name), { seed: 1, numRuns: 2 })
}

function fieldsOf(route: Route, samples: Samples): Field[] {
	return Object.entries(inputShapeOf(route).properties ?? {}).flatMap(([part, whole]) => {
		const { properties = {}, required = [] } = ((whole as Shape).anyOf?.[0] ?? whole) as Shape
		return Object.entries(properties).map(([name, shape]) => ({
			part,
			name,
			required: required.includes(name),
			values: valuesOf(shape as Shape, samplesFor(route, samples), name),
		}))
	})
}

/** The least input that a route takes, that with each value of each field in turn, and a few mixes. */
function inputsOf(route: Route, samples: Samples): Parts[] {
	const fields = fieldsOf(route, samples)
	const set = (input: Parts, { part, name }: Field, value: unknown): Parts => ({
		...input,
		[part]: { ...(input[part as keyof Parts] as object), [name]: value },
	})
	const vary = (inputs: Parts[], varied: Field[]): Parts[] => [
		...inputs,
		...inputs.flatMap((input) =>
			varied.flatMap((field) => field.values.map((value) => set(input, field, value))),
		),
	]
	const least = fields
		.filter(({ required }) => required)
		.reduce<Parts>(
			(input, field) => set(input, field, field.values[0]),
			route.body ? { body: {} } : {},
		)
	const selectors = fields.filter(({ name }) => SELECTORS.includes(name))
	const mixed = goodInput(inputShapeOf(route), samplesFor(route, samples)) as fc.Arbitrary<Parts>
	const inputs = [
		...vary(vary([least], selectors), fields),
		...fc.sample(mixed, { seed: 1, numRuns: 8 }),
	]
	return [...new Map(inputs.map((input) => [JSON.stringify(input), input])).values()]
}

/** Calls a route in every way that `inputsOf` gives, and returns each request with its answer. */
export async function probe(
	url: string,
	route: Route,
	tokens: Tokens,
	samples: Samples,
): Promise<string[]> {
	const kinds =
		route.access === 'none' ? [undefined] : route.access.filter((kind) => tokens[kind])
	const outcomes: string[] = []
	for (const kind of kinds) {
		for (const input of inputsOf(route, samples)) {
			const { target, headers, body } = requestOf(route, input)
			const response = await fetch(url + target, {
				method: route.method,
				headers: { ...headers, ...(kind && { authorization: `Bearer ${tokens[kind]}` }) },
				body,
			})
			outcomes.push(`${response.status} ${kind} ${target} ${await response.text()}`)
		}
	}
	return outcomes
}

/** Whether any call got past the token and the schema. A read must also find what it asks for. */
export function wasReached({ method }: Route, outcomes: string[]): boolean {
	const refusals = ['unauthorized', 'invalid_input', ...(method === 'GET' ? ['not_found'] : [])]
	return outcomes.some(
		(outcome) => !refusals.some((code) => outcome.includes(`"code":"${code}"`)),
	)
}
