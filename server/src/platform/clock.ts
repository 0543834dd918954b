export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** The only source of the date, SQL included, so that tests can move time. */
export interface Clock {
	now(): Date
}

export const systemClock: Clock = { now: () => new Date() }

/** How many minutes the system's clock has been moved since this process started. */
export function clockShift(): number {
	return Math.round((Date.now() - performance.timeOrigin - performance.now()) / MINUTE)
}

export function after(start: Date, milliseconds: number): Date {
	return new Date(start.getTime() + milliseconds)
}

/**
 * A stored time after this one was written while the clock was wrong, and has to be ignored. The
 * margin allows for processes whose clocks differ a little.
 */
export function latestCredible(now: Date): Date {
	return after(now, MINUTE)
}

export function before(end: Date, milliseconds: number): Date {
	return after(end, -milliseconds)
}
