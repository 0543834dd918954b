import { errorAnswer } from '@rhythm/core/contract/fields'
import { type Answer, pathOf, type Route, type RouteInput } from '@rhythm/core/contract/route'
import { MINUTE } from '#platform/clock'
import { OperatorError } from '#platform/refusal'

export interface RequestParts {
	params?: Record<string, unknown>
	query?: Record<string, unknown>
	/** `FormData` is sent as multipart, anything else as JSON. */
	body?: unknown
}

export function requestRoute(
	{ url, token, headers }: { url: string; token?: string; headers?: Record<string, string> },
	route: Route,
	{ params, query = {}, body }: RequestParts,
	signal: AbortSignal | null = AbortSignal.timeout(5 * MINUTE),
): Promise<Response> {
	const address = new URL(url.replace(/\/+$/, '') + pathOf(route, params))
	for (const [name, value] of Object.entries(query)) {
		if (value !== undefined) address.searchParams.set(name, value as string)
	}
	const isJson = body !== undefined && !(body instanceof FormData)
	return fetch(address, {
		method: route.method,
		headers: {
			...headers,
			...(token && { authorization: `Bearer ${token}` }),
			...(isJson && { 'content-type': 'application/json' }),
		},
		body: isJson ? JSON.stringify(body) : body,
		signal,
	})
}

export class ApiRefusal extends OperatorError {
	constructor(
		readonly status: number,
		message: string,
	) {
		super(message)
	}
}

/** Calls a running server with one token. Commands go over HTTP: the embedded database has one user. */
export class ApiClient {
	constructor(
		readonly url: string,
		readonly token?: string,
	) {}

	call<R extends Route>(route: R, input: Partial<RouteInput<R>> = {}): Promise<Answer<R>> {
		return this.request(route, input as RequestParts)
	}

	/** Sends a multipart form. An undefined part is left out. */
	upload<R extends Route>(
		route: R,
		parts: Record<string, string | Blob | undefined>,
	): Promise<Answer<R>> {
		const body = new FormData()
		for (const [name, part] of Object.entries(parts))
			if (part !== undefined) body.set(name, part)
		return this.request(route, { body })
	}

	/** For a file, which may take any time to arrive. */
	async download(route: Route): Promise<AsyncIterable<Uint8Array>> {
		const response = await this.reach(requestRoute(this, route, {}, null))
		if (response.ok && response.body) return response.body
		throw this.refusal(response, await response.json().catch(() => undefined))
	}

	private async request<R extends Route>(route: R, parts: RequestParts): Promise<Answer<R>> {
		const response = await this.reach(requestRoute(this, route, parts))
		if (response.status === 204) return undefined as Answer<R>
		const answer: unknown = await response.json().catch(() => undefined)
		if (response.ok && answer !== undefined) return answer as Answer<R>
		throw this.refusal(response, answer)
	}

	private reach(request: Promise<Response>): Promise<Response> {
		return request.catch((error: Error) => {
			const { message } = (error.cause ?? error) as Error
			throw new OperatorError(`No server answers at ${this.url} (${message}). Is it running?`)
		})
	}

	private refusal({ status }: Response, answer: unknown): ApiRefusal {
		const stranger = `${this.url} answered ${status}, but not as a Rhythm Companion server does.`
		return new ApiRefusal(status, errorAnswer.safeParse(answer).data?.message ?? stranger)
	}
}
