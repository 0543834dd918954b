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

export function notFound(thing: string): Refusal {
	return new Refusal(404, 'not_found', `No such ${thing}.`)
}

export function invalidInput(field: string, problem: string): Refusal {
	return new Refusal(400, 'invalid_input', `${field}: ${problem}`, field)
}

export function unauthorized(): Refusal {
	return new Refusal(401, 'unauthorized', 'The token is missing, has ended or is the wrong kind.')
}

/** A mistake by whoever runs the server. Commands print its message without a stack. */
export class OperatorError extends Error {}
