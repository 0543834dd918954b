import { pathOf, type Answer, type DefinitionOf, type RouteWith } from '@rhythm/core/contract/route'
import { sendForm } from '@/services/files/send-form'
import type { FormRequest, PickedFile } from '@/services/files/types'
import { useSessionStore } from '@/stores/session'
import { answerOf, noAnswer } from './client'
import { Cancelled } from './errors'

type FormRoute = RouteWith<'form'>

interface UploadInput<R extends FormRoute> {
	params?: Record<string, string>
	/** Sent in the order written. */
	form: {
		[Part in keyof NonNullable<DefinitionOf<R>['form']>['shape']]?: string | PickedFile | null
	}
}

export type UploadOptions = Pick<FormRequest, 'onProgress' | 'signal'>

/** A proxy in front of the server refuses in HTML. */
function parseBody(text: string): unknown {
	try {
		return JSON.parse(text)
	} catch {
		return undefined
	}
}

/** Like `call`, for a route that takes files. After an abort it rejects with `Cancelled`. */
export async function upload<R extends FormRoute>(
	route: R,
	{ params, form }: UploadInput<R>,
	options: UploadOptions = {},
): Promise<Answer<R>> {
	if (options.signal?.aborted) throw new Cancelled()
	const { server, session } = useSessionStore.getState()
	const parts = Object.entries(form).filter(([, value]) => (value ?? null) !== null)
	const { status, text } = await sendForm({
		method: route.method,
		url: server + pathOf(route, params),
		headers: session ? { Authorization: `Bearer ${session.token}` } : {},
		parts: parts as FormRequest['parts'],
		...options,
	}).catch(() => {
		throw options.signal?.aborted ? new Cancelled() : noAnswer()
	})
	return answerOf(route, session, { status, data: parseBody(text) })
}
