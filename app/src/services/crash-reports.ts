import { captureException, type ErrorEvent, init } from '@sentry/react-native'

/** Starts Sentry if the build was given a DSN. */
export function startCrashReports(): void {
	const dsn = process.env.SENTRY_DSN
	if (!dsn) return

	init({
		dsn,
		beforeSend: withoutUserContent,
		maxBreadcrumbs: 0,
		sendClientReports: false,
		enableAutoSessionTracking: false,
		// The native SDKs send these by themselves, so `beforeSend` could not clean them.
		enableNativeCrashHandling: false,
		enableAppHangTracking: false,
		enableWatchdogTerminationTracking: false,
	})
}

export function reportCrash(error: unknown): void {
	captureException(error)
}

/** Keeps only what is safe. Even an error's message may quote a name, a chat or a URL. */
function withoutUserContent(event: ErrorEvent): ErrorEvent {
	const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event
	const { os, device } = event.contexts ?? {}
	return {
		...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
		debug_meta: event.debug_meta,
		contexts: {
			os: { name: os?.name, version: os?.version },
			device: { model: device?.model },
		},
		exception: {
			values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
				type,
				stacktrace,
				mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
			})),
		},
	}
}
