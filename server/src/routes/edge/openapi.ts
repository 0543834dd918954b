import swagger from '@fastify/swagger'
import { errorAnswer } from '@rhythm/core/contract/fields'
import type { Route, TokenKind } from '@rhythm/core/contract/route'
import type { FastifyInstance, FastifySchema } from 'fastify'
import { z } from 'zod'
import manifest from '../../../../package.json' with { type: 'json' }

const TOKENS: Record<TokenKind, string> = {
	session: "A player's session, from registering or signing in",
	moderator: 'A session whose account has the moderator role',
	operator: 'OPERATOR_TOKEN',
	gameKey: 'GAME_KEY, which lets a game register a home device',
	device: "A device's own token",
	play: 'A player signed in on a device, from claiming a code',
}

function jsonSchemaOf(schema: z.ZodType): object {
	return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
}

function describeAnswer(answer: z.ZodType): object {
	const schema: { contentMediaType?: string } = jsonSchemaOf(answer)
	return schema.contentMediaType ? { content: { [schema.contentMediaType]: { schema } } } : schema
}

function describe({ summary, access, params, query, body, form, answers }: Route): FastifySchema {
	const parts = Object.entries({ params, querystring: query, body: body ?? form })
	const response = Object.entries({ ...answers, default: errorAnswer }).map(
		([status, answer]) => [
			status,
			status === '204' ? { type: 'null' } : describeAnswer(answer),
		],
	)
	return {
		summary,
		security: access === 'none' ? [] : access.map((kind) => ({ [kind]: [] })),
		consumes: form && ['multipart/form-data'],
		response: Object.fromEntries(response) as object,
		...Object.fromEntries(
			parts.flatMap(([part, schema]) => (schema ? [[part, jsonSchemaOf(schema)]] : [])),
		),
	}
}

/** Documents every route that has a contract. Register it before them. */
export async function collectOpenApi(app: FastifyInstance): Promise<void> {
	const securitySchemes = Object.fromEntries(
		Object.entries(TOKENS).map(([kind, description]) => [
			kind,
			{ type: 'http', scheme: 'bearer', description } as const,
		]),
	)
	await app.register(swagger, {
		openapi: {
			openapi: '3.1.0',
			info: { title: 'Rhythm Companion', version: manifest.version },
			components: { securitySchemes },
		},
		transform: ({ url, route }) => {
			const contract = route.config?.contract
			return { url, schema: contract ? describe(contract) : { hide: true } }
		},
	})
}
