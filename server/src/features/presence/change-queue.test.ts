import { expect, test } from 'vitest'
import { ChangeQueue } from './change-queue'

test('changes that comes during a batch waits for the next, so rounds never overlap', async () => {
	const log = []
	const changeQueue = new ChangeQueue(async (batch) => {
		log.push(`start ${[...batch.keys()].join()}`)
		if (batch.has('a')) {
			changeQueue.about('b')
			void changeQueue.flush()
		}
		await new Promise(setImmediate)
		log.push('end')
	})
	changeQueue.about('a')
	await changeQueue.flush()
	expect(log).toEqual(['start a', 'end', 'start b', 'end'])
})

test('a batch that fails is told at the next flush', async () => {
	const told = []
	let databaseUp = false
	const changeQueue = new ChangeQueue(async (batch) => {
		if (!databaseUp) throw new Error('down')
		told.push(batch.get('a'))
	})
	changeQueue.about('a').staleViewers.add('viewer')
	await expect(changeQueue.flush()).rejects.toThrow('down')
	databaseUp = true
	changeQueue.about('a').addStatus(false)
	await changeQueue.flush()
	expect(told).toMatchObject([{ status: true, staleViewers: new Set(['viewer']) }])
})
