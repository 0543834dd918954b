/** A native object with these members, whose every other method does nothing but return `result()`. */
export function idle(members: object = {}, result: () => unknown = () => undefined): object {
	return new Proxy(members, {
		// An object with a `then` would be taken for a promise.
		get: (target, name): unknown =>
			name in target || name === 'then' ? Reflect.get(target, name) : result,
	})
}

/** The same for a native module with constants. */
export function withConstants(constants: object, members: object = {}): object {
	return idle({ ...constants, getConstants: () => constants, ...members })
}
