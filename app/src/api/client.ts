import { errorAnswer } from '@rhythm/core/contract/fields'
import { pathOf, type Answer, type Route, type RouteInput } from '@rhythm/core/contract/route'
import axios, { isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { i18n } from '@/locales'
import { recheckReachability } from '@/services/reachability'
import { showToast } from '@/services/toast'
import { countOverdueReads } from '@/stores/connection'
import { endSession, useSessionStore } from '@/stores/session'
import { ApiError, NO_ANSWER, SessionGone } from './errors'

const SLOW_MS = 4000
const TIMEOUT_MS = 20_000
const TOO_LARGE = 413

/** `baseURL` asks another server than the chosen one, and sends it no token. */
type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'baseURL' | 'responseType'>

/** A route with no params, query or body needs no input. */
export type InputArgument<R extends Route> = keyof RouteInput<R> extends never
	? [input?: RouteInput<R>]
	: [input: RouteInput<R>]

type AnyInput = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>

const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null })

/** Returns to Welcome, saying why, when the server no longer knows the session. */
export function sessionWasEnded(): void {
	endSession()
	showToast('info', i18n.t('errors.session_ended'))
}

export function accountWasDeleted(): void {
	endSession()
	showToast('success', i18n.t('errors.account_deleted'))
}

/** The error that a refusal stands for. A 401 to a session also ends it. */
function refusalOf(route: Route, status: number, body: unknown): ApiError {
	// A proxy in front of the server refuses in its own words, and only its status can be read.
	const code = status === TOO_LARGE ? 'too_large' : 'bad_answer'
	const answer = errorAnswer.safeParse(body).data ?? { code, message: `HTTP ${status}` }
	if (status !== 401 || route.access === 'none') return new ApiError(status, answer)
	// A deletion whose answer was lost is learned here, from whichever request comes next.
	if (answer.code === 'account_deleted') accountWasDeleted()
	else sessionWasEnded()
	return new SessionGone()
}

/** The error for a request that got no answer. It also asks whether the server is still there. */
export function noAnswer(): ApiError {
	recheckReachability()
	return new ApiError(NO_ANSWER, { code: 'no_answer', message: 'The server did not answer.' })
}

/** The body of a success; anything else is thrown. `session` is the one that made the request. */
export function answerOf<R extends Route>(
	route: R,
	session: object | null,
	response: Pick<AxiosResponse<unknown>, 'status' | 'data'>,
): Answer<R> {
	// A late answer to the last player must not reach the next one's cache, or sign them out.
	if (route.access !== 'none' && useSessionStore.getState().session !== session) {
		throw new SessionGone()
	}
	if (response.status >= 300) throw refusalOf(route, response.status, response.data)
	return (response.status === 204 ? undefined : response.data) as Answer<R>
}

async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
	let overdue = false
	const patience = setTimeout(() => {
		overdue = request.method === 'GET'
		if (overdue) countOverdueReads(1)
	}, SLOW_MS)
	try {
		return await http.request(request)
	} catch (error) {
		if (isCancel(error)) throw error
		throw noAnswer()
	} finally {
		clearTimeout(patience)
		if (overdue) countOverdueReads(-1)
	}
}

/** Calls a route as a session other than the phone's, which its refusal must not end. */
export async function statusAs(token: string, { method, path }: Route): Promise<number> {
	const { status } = await send({
		baseURL: useSessionStore.getState().server,
		method,
		url: path,
		headers: { Authorization: `Bearer ${token}`, 'Content-Type': false },
	})
	return status
}

/** Calls one route of the contract. It rejects with an `ApiError`. */
export async function call<R extends Route>(
	route: R,
	...rest: [...InputArgument<R>, options?: CallOptions]
): Promise<Answer<R>> {
	const { server, session } = useSessionStore.getState()
	const [{ params, query, body } = {}, options] = rest as unknown as [AnyInput?, CallOptions?]
	const signed = session && route.access !== 'none' && !options?.baseURL
	const response = await send({
		baseURL: server,
		...options,
		method: route.method,
		url: pathOf(route, params),
		params: query,
		data: body,
		// With no body, axios would otherwise announce a form.
		headers: {
			Authorization: signed ? `Bearer ${session.token}` : false,
			'Content-Type': body ? 'application/json' : false,
		},
	})
	return answerOf(route, session, response)
}
