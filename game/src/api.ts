import type { ErrorAnswer } from '@rhythm/core/contract/fields'
import { pathOf, type Answer, type Route, type RouteInput } from '@rhythm/core/contract/route'
import { isNetworkCut, pause, showReachable } from './network'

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

/** No answer came, or the server was too busy to give one. The same request may work later. */
export class Unreachable extends Error {
	constructor() {
		super('The server cannot be reached.')
	}
}

export function isRefusal(error: unknown, status: number): boolean {
	return error instanceof Refusal && error.status === status
}

interface Parts {
	params?: Record<string, string>
	query?: Record<string, string>
	body?: unknown
}

/** Calls a route once. It throws a `Refusal` or `Unreachable`. */
export async function tryOnce<R extends Route>(
	route: R,
	token: string,
	input: RouteInput<R>,
): Promise<Answer<R>> {
	const reply = isNetworkCut() ? null : await send(route, token, input as Parts).catch(() => null)
	const isFinal = reply !== null && reply.status < 500 && reply.status !== 429
	showReachable(isFinal)
	if (!isFinal) throw new Unreachable()
	if (reply.status >= 400) throw new Refusal(reply.status, reply.json as ErrorAnswer)
	return reply.json as Answer<R>
}

/** Repeats the work, waiting longer each time, for as long as the server is unreachable. */
export async function keepTrying<Result>(work: () => Promise<Result>): Promise<Result> {
	for (let wait = FIRST_RETRY_MS; ; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
		try {
			return await work()
		} catch (error) {
			if (!(error instanceof Unreachable)) throw error
			await pause(wait)
		}
	}
}

/** Calls a route until the server gives a final answer. Every call a game makes is safe to repeat. */
export function call<R extends Route>(
	route: R,
	token: string,
	input: RouteInput<R>,
): Promise<Answer<R>> {
	return keepTrying(() => tryOnce(route, token, input))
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
