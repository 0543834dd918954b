/** Stops in good order on SIGTERM or Ctrl-C, however many times the signal comes. */
export function stopOnSignal(stop: () => Promise<unknown>): void {
	let stopping: Promise<never> | undefined
	for (const signal of ['SIGTERM', 'SIGINT']) {
		process.on(signal, () => {
			stopping ??= stop().then(() => process.exit(0))
		})
	}
}
