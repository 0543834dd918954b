import type { Log } from './log'

export type BusEvent = [name: string, payload: unknown]

export interface EventKind<Payload> {
	(payload: Payload): BusEvent
	eventName: string
}

/** Payloads cross processes as JSON, so they hold a few ids and numbers and nothing else. */
export function defineEvent<Payload>(eventName: string): EventKind<Payload> {
	return Object.assign((payload: Payload): BusEvent => [eventName, payload], { eventName })
}

/** This process was cut off from the others, so it must look again at what it holds. */
export const eventsMissed = defineEvent<null>('events-missed')

type Listener = (payloads: never[]) => unknown

/** Notifies every process after a commit. Events can be lost, so no stored state depends on one. */
export class EventBus {
	private readonly listeners = new Map<string, Listener[]>()
	private readonly working = new Set<Promise<void>>()
	private waiting = new Map<string, unknown[]>()
	/** Carries events to the other processes, where there can be any. */
	forward?: (events: BusEvent[]) => void

	constructor(private readonly log: Log) {}

	/** The listener gets all the events of one turn of the event loop together. */
	on<Payload>(kind: EventKind<Payload>, listener: (payloads: Payload[]) => unknown): void {
		this.listeners.set(kind.eventName, [
			...(this.listeners.get(kind.eventName) ?? []),
			listener,
		])
	}

	publish(...events: BusEvent[]): void {
		this.deliver(events)
		this.forward?.(events)
	}

	/** Tells this process alone. */
	deliver(events: BusEvent[]): void {
		for (const [name, payload] of events) {
			if (this.waiting.size === 0) this.track(() => this.flushSoon())
			const payloads = this.waiting.get(name) ?? []
			payloads.push(payload)
			this.waiting.set(name, payloads)
		}
	}

	/** Resolves once every event so far has been handled. */
	async settled(): Promise<void> {
		while (this.working.size > 0) await Promise.all(this.working)
	}

	private async flushSoon(): Promise<void> {
		await new Promise(setImmediate)
		const batches = this.waiting
		this.waiting = new Map()
		for (const [name, payloads] of batches) {
			for (const listener of this.listeners.get(name) ?? []) {
				this.track(async () => void (await listener(payloads as never[])))
			}
		}
	}

	private track(work: () => Promise<void>): void {
		const done = work()
			.catch((err: unknown) => this.log.error({ err }, 'event listener failed'))
			.finally(() => this.working.delete(done))
		this.working.add(done)
	}
}
