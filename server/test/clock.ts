import { after, type Clock } from '#platform/clock'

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

	freeze(): void {
		this.frozenAt ??= new Date()
	}
}
