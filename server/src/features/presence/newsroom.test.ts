import { expect, test } from 'vitest'
import { Newsroom } from './newsroom'

test('news that comes during a round waits for the next, so rounds never overlap', async () => {
	const log = []
	const newsroom = new Newsroom(async (round) => {
		log.push(`start ${[...round.keys()].join()}`)
		if (round.has('a')) {
			newsroom.about('b')
			void newsroom.flush()
		}
		await new Promise(setImmediate)
		log.push('end')
	})
	newsroom.about('a')
	await newsroom.flush()
	expect(log).toEqual(['start a', 'end', 'start b', 'end'])
})

test('a round that fails is told at the next flush', async () => {
	const told = []
	let databaseUp = false
	const newsroom = new Newsroom(async (round) => {
		if (!databaseUp) throw new Error('down')
		told.push(round.get('a'))
	})
	newsroom.about('a').tiedViewers.add('viewer')
	await expect(newsroom.flush()).rejects.toThrow('down')
	databaseUp = true
	newsroom.about('a').noteStatus(false)
	await newsroom.flush()
	expect(told).toMatchObject([{ status: true, tiedViewers: new Set(['viewer']) }])
})
