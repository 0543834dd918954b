import { roundWaitUp } from '@rhythm/core/rules/wait'
import { SECOND } from './clock'

/** A request that cannot be met, with the answer that its sender gets. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
		readonly field?: string,
	) {
		super(message)
	}
}

/** A limit that time lifts. */
export class TooMany extends Refusal {
	/** In seconds. */
	readonly retryAfter: number

	constructor(
		code: 'too_many_attempts' | 'too_many_requests' | 'pack_quota',
		cause: string,
		waitMs: number,
	) {
		const seconds = Math.max(1, Math.ceil(waitMs / SECOND))
		const { amount, unit } = roundWaitUp(seconds)
		super(429, code, `${cause} Try again in ${amount} ${unit}${amount === 1 ? '' : 's'}.`)
		this.retryAfter = seconds
	}
}

export function notFound(thing: string): Refusal {
	return new Refusal(404, 'not_found', `No such ${thing}.`)
}

export function invalidInput(field: string, problem: string): Refusal {
	return new Refusal(400, 'invalid_input', `${field}: ${problem}`, field)
}

export function unauthorized(): Refusal {
	return new Refusal(401, 'unauthorized', 'The token is missing, has ended or is the wrong kind.')
}

export function accountDeleted(): Refusal {
	return new Refusal(401, 'account_deleted', 'This account has been deleted.')
}

/** A mistake by whoever runs the server. Commands print its message without a stack. */
export class OperatorError extends Error {}
