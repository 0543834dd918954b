import type { Route } from '@rhythm/core/contract/route'
import fc from 'fast-check'

export interface Parts {
	params?: Record<string, unknown>
	query?: Record<string, unknown>
	body?: unknown
	form?: Record<string, unknown>
}

export interface RawRequest {
	target: string
	headers: Record<string, string>
	body?: Buffer
}

const BOUNDARY = 'the-boundary'

function textOf(value: unknown): string {
	return typeof value === 'string' ? value : JSON.stringify(value ?? null)
}

/** Unlike `encodeURIComponent`, this lets a lone surrogate through, as the bytes it would have. */
function escaped(value: unknown): string {
	return textOf(value).replace(/[^\w-]/gu, (character) =>
		/\p{Cs}/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character),
	)
}

function presentIn(fields: unknown): [string, unknown][] {
	return Object.entries(fields ?? {}).filter(([, value]) => value !== undefined)
}

function multipartOf(form: Parts['form']): Buffer {
	const chunks = presentIn(form).flatMap(([name, value]) => {
		const head = `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${name}"`
		if (Buffer.isBuffer(value)) return [`${head}; filename="a"\r\n\r\n`, value, '\r\n']
		const type = typeof value === 'string' ? 'text/plain' : 'application/json'
		return [`${head}\r\ncontent-type: ${type}\r\n\r\n${textOf(value)}\r\n`]
	})
	return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)))
}

export function requestOf(route: Route, { params, query, body, form }: Parts): RawRequest {
	const path = route.path.replace(/:(\w+)/g, (_, name: string) => escaped(params?.[name]))
	const pairs = presentIn(query).map(([name, value]) => `${escaped(name)}=${escaped(value)}`)
	const target = `${path}?${pairs.join('&')}`
	if (route.form) {
		const headers = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` }
		return { target, headers, body: multipartOf(form) }
	}
	if (body === undefined) return { target, headers: {} }
	const headers = { 'content-type': 'application/json' }
	return { target, headers, body: Buffer.from(JSON.stringify(body)) }
}

const BAD_HEADERS: Record<string, string>[] = [
	{ 'content-type': 'multipart/form-data' },
	{ 'content-type': 'multipart/form-data; boundary=another' },
	{ 'content-type': 'application/json; charset=utf-16' },
	{ 'content-type': ';;' },
	{ range: 'bytes=99999999999-' },
	{ 'if-match': '"other"' },
]

/** Spoils a request's encoding instead of its values. */
export function garbled(request: RawRequest): fc.Arbitrary<RawRequest> {
	const { target, headers, body } = request
	const targets = [
		`${target}&${target.split('?')[1]}`,
		`${target}&%=%E0%A4&limit[]=1&__proto__=1`,
	]
	const ways = [
		fc.constantFrom(...targets).map((bad) => ({ ...request, target: bad })),
		fc
			.constantFrom(...BAD_HEADERS)
			.map((bad) => ({ ...request, headers: { ...headers, ...bad } })),
	]
	if (!body) return fc.oneof(...ways)
	const place = fc.nat(body.length - 1)
	const bodies = fc.oneof(
		place.map((end) => body.subarray(0, end)),
		fc.tuple(place, fc.nat(255)).map(([at, byte]) => Buffer.from(body).fill(byte, at, at + 1)),
		fc.constant(Buffer.concat([body.subarray(0, -BOUNDARY.length - 6), body])),
	)
	return fc.oneof(...ways, {
		weight: 3,
		arbitrary: bodies.map((bad) => ({ ...request, body: bad })),
	})
}
