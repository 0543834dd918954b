/** A value that outlives a reload, as a real game's would outlive a restart. */
export class Saved<Value> {
	constructor(
		private readonly storage: Storage,
		private readonly key: string,
	) {}

	read(): Value | null {
		return JSON.parse(this.storage.getItem(this.key) ?? 'null') as Value | null
	}

	write(value: Value | null): void {
		this.storage.setItem(this.key, JSON.stringify(value))
	}
}
