import { type DestinationStream, type Logger, pino } from 'pino'
import { rootCause } from './database/errors'

export type Log = Logger

/** URLs carry tokens and codes, and a failed query carries its values, so neither is logged. */
export function createLog(level: string, destination?: DestinationStream): Log {
	return pino(
		{
			level,
			serializers: {
				req: ({ method }: { method: string }) => ({ method }),
				err: (error: unknown) => {
					const { name, message, code, stack } = rootCause(error)
					return { name, message, code, stack }
				},
			},
			hooks: {
				// Without a message, pino would use the unfiltered error's.
				logMethod([details, message], write) {
					const text = message ?? (typeof details === 'string' ? undefined : 'failed')
					write.call(this, details, text)
				},
			},
		},
		destination,
	)
}
