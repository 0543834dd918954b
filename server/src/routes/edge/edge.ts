import type { ParsedFrame } from '@rhythm/core/contract/frames'
import type { ParsedInput, Route, ServedAnswer } from '@rhythm/core/contract/route'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { Json } from '#platform/json'
import { parseInput } from '#platform/parse-input'
import type { Platform } from '#platform/platform'
import type { Connection } from '#platform/sockets'
import type { Caller, CallerOf } from './callers'

declare module 'fastify' {
	interface FastifyContextConfig {
		contract?: Route
	}
	interface FastifyRequest {
		caller: Caller | undefined
	}
}

export type Call<R extends Route> = ParsedInput<R> & {
	caller: CallerOf<R>
	request: FastifyRequest
	reply: FastifyReply
}

/** A handler gives its route's answer, as a value or as `Json`. One that sends a file gives the reply. */
type Handled<R extends Route> =
	| ServedAnswer<R>
	| Json<ServedAnswer<R>>
	| FastifyReply
	| (undefined extends ServedAnswer<R> ? void : never)

export interface RouteLimits {
	/** Calls a minute from one caller, or from one address on an open route. */
	perMinute?: number
	bodyBytes?: number
}

type FrameOf<Type> = Extract<ParsedFrame, { type: Type }>
type FrameHandler<Frame> = (connection: Connection, frame: Frame) => unknown

/** Where each topic plugs in its routes and its socket frames. */
export class Edge {
	readonly frameHandlers = new Map<string, FrameHandler<ParsedFrame>>()
	readonly connectHandlers: ((connection: Connection) => unknown)[] = []
	readonly closeHandlers: ((connection: Connection) => void)[] = []

	constructor(
		readonly app: FastifyInstance,
		readonly platform: Platform,
	) {}

	handle<R extends Route>(
		contract: R,
		handler: (call: Call<R>) => Handled<R> | Promise<Handled<R>>,
		{ perMinute, bodyBytes }: RouteLimits = {},
	): void {
		const { method, path, params, query, body, answers } = contract
		const usualStatus = Math.min(...Object.keys(answers).map(Number))
		this.app.route({
			method,
			url: path,
			bodyLimit: bodyBytes,
			config: { contract, rateLimit: perMinute ? { max: perMinute } : undefined },
			handler: async (request, reply) => {
				const call = {
					params: params && parseInput(params, request.params, 'path'),
					query: query && parseInput(query, request.query, 'query'),
					body: body && parseInput(body, request.body, 'body'),
					caller: request.caller,
					request,
					reply: reply.code(usualStatus).type('application/json; charset=utf-8'),
				}
				const answer = await handler(call as unknown as Call<R>)
				return answer instanceof Json ? answer.bytes : answer
			},
		})
	}

	/** A socket's frames are handled one at a time, in order. A refusal goes back as an `error`. */
	onFrame<Type extends ParsedFrame['type']>(
		type: Type,
		handler: FrameHandler<FrameOf<Type>>,
	): void {
		this.frameHandlers.set(type, handler as FrameHandler<ParsedFrame>)
	}

	onConnect(handler: (connection: Connection) => unknown): void {
		this.connectHandlers.push(handler)
	}

	onClose(handler: (connection: Connection) => void): void {
		this.closeHandlers.push(handler)
	}
}
