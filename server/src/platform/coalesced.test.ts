import { setImmediate } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { coalesced } from './coalesced'

test('those who ask during a run share the next, even after a failure', async () => {
	let runs = 0
	const read = coalesced(async (key) => {
		const run = ++runs
		await setImmediate()
		if (run === 1) throw new Error('Failed')
		return `${key}${run}`
	})
	const answers = ['a', 'a', 'b', 'a'].map((key) => read(key).catch(() => 'failed'))
	expect(await Promise.all(answers)).toEqual(['failed', 'a3', 'b2', 'a3'])
	expect(await read('a')).toBe('a4')
})
