interface Turn<Value> {
	ended: Promise<unknown>
	/** The run that everyone who asked meanwhile will share. */
	next?: Promise<Value>
}

/**
 * Runs a slow read once at a time for each key. Those who ask during a run share the next one, so an
 * answer is always read after its request arrived.
 */
export function coalesced<Value>(
	load: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
	const turns = new Map<string, Turn<Value>>()

	function start(key: string): Promise<Value> {
		const value = load(key)
		const turn: Turn<Value> = {
			ended: Promise.allSettled([value]).then(
				() => turn.next !== undefined || turns.delete(key),
			),
		}
		turns.set(key, turn)
		return value
	}

	return (key) => {
		const turn = turns.get(key)
		return turn ? (turn.next ??= turn.ended.then(() => start(key))) : start(key)
	}
}
