export interface Wait {
	amount: number
	unit: 'second' | 'minute' | 'hour' | 'day'
}

/** A wait as a person would say it. It rounds up, so that whoever waits that long is let in. */
export function roundWaitUp(seconds: number): Wait {
	if (seconds < 60) return { amount: seconds, unit: 'second' }
	const minutes = Math.ceil(seconds / 60)
	if (minutes < 120) return { amount: minutes, unit: 'minute' }
	const hours = Math.ceil(minutes / 60)
	if (hours < 48) return { amount: hours, unit: 'hour' }
	return { amount: Math.ceil(hours / 24), unit: 'day' }
}
