import assert from 'node:assert/strict'
import { type ErrorAnswer, errorAnswer } from '@rhythm/core/contract/fields'
import type { Answer, Route, RouteInput } from '@rhythm/core/contract/route'
import type { z } from 'zod'
import { type RequestParts, requestRoute } from '#cli/api-client'

export interface Outcome<Body> {
	status: number
	body: Body & ErrorAnswer
}

/** Fails for an answer that lacks a field of its schema, or has one more: that would be a leak. */
export function assertMatches(schema: z.ZodType | undefined, value: unknown): void {
	assert(schema, 'The contract has no answer with this status')
	assert.deepEqual(value, schema.encode(schema.parse(value)))
}

/** Calls the API over HTTP with one token, and holds every answer to the contract. */
export class Client {
	constructor(
		readonly url: string,
		readonly token?: string,
		readonly headers?: Record<string, string>,
	) {}

	/** The same caller at another IP address, for a server whose TRUST_PROXY is loopback. */
	from(address: string): Client {
		return new Client(this.url, this.token, { 'x-forwarded-for': address })
	}

	/** Gives the outcome whatever its status. */
	async send<R extends Route>(route: R, parts: RequestParts = {}): Promise<Outcome<Answer<R>>> {
		const response = await requestRoute(this, route, parts)
		const answer: unknown = response.status === 204 ? undefined : await response.json()
		assertMatches(response.ok ? route.answers[response.status] : errorAnswer, answer)
		return { status: response.status, body: answer as Outcome<Answer<R>>['body'] }
	}

	/** Gives the answer, and throws unless the call succeeded. */
	async call<R extends Route>(route: R, input?: Partial<RouteInput<R>>): Promise<Answer<R>> {
		const { status, body } = await this.send(route, input as RequestParts)
		assert(
			status < 300,
			`${route.method} ${route.path} gave ${status}: ${JSON.stringify(body)}`,
		)
		return body
	}
}
