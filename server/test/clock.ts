import { after, type Clock, DAY } from '#platform/clock'

/** Runs with real time until it is frozen, and can be moved on either way. */
export class TestClock implements Clock {
	private offset = 0
	private frozenAt?: Date

	now(): Date {
		return after(this.frozenAt ?? new Date(), this.offset)
	}

	advance(milliseconds: number): void {
		this.offset += milliseconds
	}

	/** Stops at the next noon UTC, so that the hour of the run cannot change what a day holds. */
	freeze(): void {
		this.frozenAt ??= new Date((Math.round(Date.now() / DAY) + 0.5) * DAY)
	}
}
