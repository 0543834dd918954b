import { readProblem } from '@rhythm/core/contract/field-problems'
import type { ErrorAnswer } from '@rhythm/core/contract/fields'
import { roundWaitUp } from '@rhythm/core/rules/wait'
import { i18n } from '@/locales'
import { currentFormat } from '@/locales/format'
import { showToast, withdrawToast, type Toast } from '@/services/toast'
import { useScreens } from '@/stores/screens'

export const NO_ANSWER = 0

export class ApiError extends Error {
	/** The HTTP status, or `NO_ANSWER`. */
	readonly status: number
	readonly code: string
	readonly field: string | undefined
	/** The seconds until a limit lifts. */
	readonly retryAfter: number | undefined

	constructor(status: number, { code, message, field, retryAfter }: ErrorAnswer) {
		super(message)
		this.status = status
		this.code = code
		this.field = field
		this.retryAfter = retryAfter
	}
}

/** The player who made the request is no longer signed in, so there is nobody to tell. */
export class SessionGone extends ApiError {
	constructor() {
		super(401, { code: 'session_ended', message: 'The session has ended.' })
	}
}

/** The player stopped the request, so there is nothing to tell. */
export class Cancelled extends Error {}

export function hasStatus(error: unknown, status: number): error is ApiError {
	return error instanceof ApiError && error.status === status
}

export function hasCode(error: unknown, code: string): boolean {
	return error instanceof ApiError && error.code === code
}

/** Whether the thing asked for has been removed or hidden, or may no longer be seen. */
export function isGone(error: unknown): boolean {
	return hasStatus(error, 404) || hasStatus(error, 403)
}

/** Whether the same request might work a moment later. */
export function isTransient(error: unknown): boolean {
	return error instanceof ApiError && (error.status === NO_ANSWER || error.status >= 500)
}

/** Translates a key of `FIELD_PROBLEMS`; any other text stays as it is. */
export function describeProblem(message: string): string {
	const problem = readProblem(message)
	if (!problem) return message
	return i18n.t(`fieldProblems.${problem.key}`, { limit: currentFormat().number(problem.limit) })
}

export function describeError(error: unknown): string {
	if (!(error instanceof ApiError)) return i18n.t('errors.unexpected')
	const cause = i18n.t(`errors.${error.code}`, { defaultValue: error.message })
	if (error.retryAfter === undefined) return cause
	const { amount, unit } = roundWaitUp(error.retryAfter)
	return i18n.t(`errors.wait.${unit}`, { cause, count: amount })
}

interface FailedAction {
	/** The action in a few words, such as the label of its button. */
	label: string
	retry?: () => void
}

let retryToast: Toast | undefined

/** Takes back the Retry that is on offer, if there is one. */
export function withdrawRetry(): void {
	withdrawToast(retryToast)
}

// On another screen, the player would take a Retry to be about that screen.
useScreens.subscribe((now, before) => {
	if (now.front !== before.front) withdrawRetry()
})

/** Shows the error as a toast. It offers Retry only where that could help. */
export function showError(error: unknown, action?: FailedAction): Toast | undefined {
	if (error instanceof SessionGone || error instanceof Cancelled) return undefined
	const onPress = isTransient(error) ? action?.retry : undefined
	const button = onPress && { label: i18n.t('common.retry'), onPress }
	const toast = showToast('error', describeError(error), button, action?.label)
	if (button) retryToast = toast
	return toast
}
