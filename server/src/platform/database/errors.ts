type DriverError = Error & { code?: string; constraint?: string }

/** The driver's own error, from beneath the query builder's wrapper. */
export function rootCause(error: unknown): DriverError {
	if (!(error instanceof Error)) return new Error(String(error))
	return error.cause instanceof Error ? rootCause(error.cause) : error
}

/** The name of the unique or foreign key that the failed statement broke, if any. */
export function brokenConstraint(error: unknown): string | undefined {
	return rootCause(error).constraint
}

/** The database rolled this work back so that another transaction could go on. */
export function isDeadlock(error: unknown): boolean {
	return rootCause(error).code === '40P01'
}

/** From PostgreSQL, or from the system about one of our own files. */
export function isDiskFull(error: unknown): boolean {
	return ['53100', 'ENOSPC', 'EDQUOT'].includes(rootCause(error).code ?? '')
}

// Classes 08, 53 and 57: connection faults, exhausted resources and shutdowns.
const OUTAGE_CODE =
	/^(08|53|57)\w{3}$|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/
// node-postgres gives these no code.
const OUTAGE_MESSAGE =
	/^Connection terminated|not queryable|timeout exceeded when trying to connect|pool after calling end/

export function isOutage(error: unknown): boolean {
	const { code, message } = rootCause(error)
	return OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message)
}
