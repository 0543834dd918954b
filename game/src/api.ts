import type { ErrorAnswer } from '@rhythm/core/contract/fields'
import { pathOf, type Answer, type Route, type RouteInput } from '@rhythm/core/contract/route'

const TIMEOUT_MS = 10_000
const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 15_000

/** The server understood and said no, so sending the request again would not help. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		answer: ErrorAnswer,
	) {
		super(answer.message)
	}
}

export function isRefusal(error: unknown, status: number): boolean {
	return error instanceof Refusal && error.status === status
}

export function pause(ms: number): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, ms))
}

/** Tells the page whether requests are getting through: `lost` and `found`. */
export const connection = new EventTarget()

interface Parts {
	params?: Record<string, string>
	query?: Record<string, string>
	body?: unknown
}

/** Calls a route until the server gives a final answer. Every call a game makes is safe to repeat. */
export async function call<R extends Route>(
	route: R,
	token: string,
	input: RouteInput<R>,
): Promise<Answer<R>> {
	for (let wait = FIRST_RETRY_MS; ; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
		const reply = await send(route, token, input as Parts).catch(() => null)
		if (reply && reply.status < 500 && reply.status !== 429) {
			connection.dispatchEvent(new Event('found'))
			if (reply.status >= 400) throw new Refusal(reply.status, reply.json as ErrorAnswer)
			return reply.json as Answer<R>
		}
		connection.dispatchEvent(new Event('lost'))
		await pause(wait)
	}
}

async function send(
	route: Route,
	token: string,
	{ params, query, body }: Parts,
): Promise<{ status: number; json: unknown }> {
	const url = new URL(pathOf(route, params), location.origin)
	url.search = new URLSearchParams(query).toString()
	const response = await fetch(url, {
		method: route.method,
		headers: {
			authorization: `Bearer ${token}`,
			...(body ? { 'content-type': 'application/json' } : {}),
		},
		body: body ? JSON.stringify(body) : undefined,
		signal: AbortSignal.timeout(TIMEOUT_MS),
	})
	return { status: response.status, json: response.status === 204 ? null : await response.json() }
}
