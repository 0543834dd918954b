import { createOfficialPack, listCharts } from '@rhythm/core/contract/library'
import { expect, test } from 'vitest'
import { addPack, songOf } from '#test/library'
import { useServer } from '#test/use-server'

const server = await useServer()
const songs = [
	songOf('Short', { lengthSec: 60, bpmMin: 120, bpmMax: 120 }, 8, 10),
	songOf('Changing', { lengthSec: 120, bpmMin: 90, bpmMax: 180 }, 20),
	songOf('Fast', { lengthSec: 121, bpmMin: 181, bpmMax: 200 }, 21),
]
await server.operator.call(createOfficialPack, { body: { title: 'Official', songs } })
const shared = (difficulty: number) => [
	songOf('Shared', { lengthSec: 300, bpmMin: 60, bpmMax: 60 }, difficulty),
]
await addPack(server, { official: false }, shared(25))
for (const status of ['pending', 'rejected', 'withdrawn', 'hidden'] as const)
	await addPack(server, { official: false, status }, shared(15))
const device = await server.device()

test.each([
	[{}, [8, 10, 20, 21, 25]],
	[{ difficulty: '10-20' }, [10, 20]],
	[{ difficulty: '0-9999999' }, [8, 10, 20, 21, 25]],
	[{ length: '60-120' }, [8, 10, 20]],
	[{ length: '61-119' }, []],
	[{ bpm: '120-180' }, [8, 10, 20]],
	[{ bpm: '130-140' }, [20]],
	[{ bpm: '180-181' }, [20, 21]],
	[{ source: 'official' }, [8, 10, 20, 21]],
	[{ source: 'player' }, [25]],
	[{ difficulty: '9-30', length: '0-100', bpm: '100-130', source: 'official' }, [10]],
] as const)('%o finds the published charts %j', async (query, difficulties) => {
	const { rows } = await device.call(listCharts, { query })
	expect(rows.map((chart) => chart.difficulty)).toEqual(difficulties)
})

test('pages keep the filter', async () => {
	const query = { bpm: '120-180', limit: 2 }
	const first = await device.call(listCharts, { query })
	const second = await device.call(listCharts, { query: { ...query, cursor: first.next! } })
	expect([...first.rows, ...second.rows].map((chart) => chart.difficulty)).toEqual([8, 10, 20])
	expect(second.next).toBeNull()
})

test.each([
	['difficulty', '20-10'],
	['difficulty', 'hard'],
	['length', '10-'],
	['bpm', '1-99999999999'],
	['source', 'mine'],
	['cursor', 'nonsense'],
])('refuses %s=%s', async (field, value) => {
	const { status, body } = await device.send(listCharts, { query: { [field]: value } })
	expect([status, body.field]).toEqual([400, field])
})
