import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'

/** Repeatable chance: one seed gives one world. Never use it for a secret. */
export class Random {
	private readonly generator: ReturnType<typeof xoroshiro128plus>
	private readonly bytes = Buffer.alloc(16)

	constructor(seed: number) {
		this.generator = xoroshiro128plus(seed)
		// The first outputs of a small seed are far from uniform.
		this.generator.jump()
	}

	/** From 0 up to, but not including, 1. */
	fraction(): number {
		return uniformFloat64(this.generator)
	}

	chance(probability: number): boolean {
		return this.fraction() < probability
	}

	/** Both ends are included. */
	between(min: number, max: number): number {
		return min + Math.floor(this.fraction() * (max - min + 1))
	}

	/** Close to a standard normal, and never beyond ±3. */
	bell(): number {
		return (this.fraction() + this.fraction() + this.fraction() - 1.5) * 2
	}

	/** A `skew` above 1 favours the front of the list. */
	pick<Item>(items: readonly Item[], skew = 1): Item {
		const item = items[Math.floor(this.fraction() ** skew * items.length)]
		if (item === undefined) throw new Error('There is nothing to pick from')
		return item
	}

	/** Ids made with a rising `position`, from 0 to 1, sort in that order. */
	id(position = this.fraction()): string {
		const { bytes } = this
		bytes.writeUInt32BE(Math.floor(position * 2 ** 32))
		for (let at = 4; at < bytes.length; at += 4) bytes.writeInt32BE(this.generator.next(), at)
		const hex = bytes.toString('hex')
		return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`
	}
}
