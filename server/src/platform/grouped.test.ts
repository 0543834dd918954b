import { expect, test } from 'vitest'
import { grouped } from './grouped'

function shouter() {
	const groups = []
	const shout = grouped(
		async (words) => {
			groups.push(words)
			if (words.includes('bad')) throw new Error('refused')
			return words.map((word) => word.toUpperCase())
		},
		(word) => [word[0]],
	)
	return { groups, shout }
}

test('jobs that arrive together share a group, unless they share a key', async () => {
	const { groups, shout } = shouter()
	expect(await Promise.all(['left', 'up', 'lift', 'down'].map(shout))).toEqual([
		'LEFT',
		'UP',
		'LIFT',
		'DOWN',
	])
	expect(groups).toEqual([['left', 'up', 'down'], ['lift']])
})

test('a bad job fails alone, and later jobs still run', async () => {
	const { shout } = shouter()
	const outcomes = await Promise.allSettled(['left', 'bad', 'up'].map(shout))
	expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
		'LEFT',
		'refused',
		'UP',
	])
	expect(await shout('down')).toBe('DOWN')
})
