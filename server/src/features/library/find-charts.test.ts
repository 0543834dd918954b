import { listCharts } from '@rhythm/core/contract/library'
import { expect, test } from 'vitest'
import { useServer } from '#test/use-server'

const server = await useServer()
await server.charts(8, 10, 20, 21)
const device = await server.device()

test('a difficulty range includes both of its ends', async () => {
	const { rows } = await device.call(listCharts, { query: { difficulty: '10-20' } })
	expect(rows.map((chart) => chart.difficulty)).toEqual([10, 20])
})

test.each(['20-10', 'hard', '10-'])('refuses the range %s', async (difficulty) => {
	const { status, body } = await device.send(listCharts, { query: { difficulty } })
	expect([status, body.field]).toEqual([400, 'difficulty'])
})
