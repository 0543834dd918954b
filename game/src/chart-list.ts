import type { TitledChart } from '@rhythm/core/contract/chart'
import { listCharts } from '@rhythm/core/contract/library'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { call } from './api'
import type { Device } from './device'
import { element } from './page'

export interface ChartList {
	find(id: string): TitledChart | undefined
	loadMore(): Promise<void>
}

export function describeChart(chart: TitledChart): string {
	return `${chart.artist} · ${chart.gameType} · ${chart.noteCount} notes`
}

/** Lists charts with the device's token: a play token is only good for plays and heartbeats. */
export async function openChartList(device: Device): Promise<ChartList> {
	const picker = element<HTMLSelectElement>('difficulty')
	let charts: TitledChart[] = []
	let next: string | null = null

	async function load(cursor: string | null): Promise<void> {
		const difficulty = picker.value
		const query = { difficulty, ...(cursor && { cursor }) }
		const page = await call(listCharts, device.token, { query })
		if (difficulty !== picker.value) return
		charts = cursor ? [...charts, ...page.rows] : page.rows
		next = page.next
		element('charts').replaceChildren(...charts.map(rowOf))
		element('more').hidden = next === null
	}

	picker.replaceChildren(new Option('Any difficulty', `${MIN_DIFFICULTY}-${MAX_DIFFICULTY}`))
	for (let level = MIN_DIFFICULTY; level <= MAX_DIFFICULTY; level++) {
		picker.add(new Option(`Difficulty ${level}`, `${level}-${level}`))
	}
	picker.onchange = () => load(null)
	await load(null)
	return { find: (id) => charts.find((chart) => chart.id === id), loadMore: () => load(next) }
}

function rowOf(chart: TitledChart): HTMLButtonElement {
	const template = element<HTMLTemplateElement>('chart-row').content
	const row = template.firstElementChild!.cloneNode(true) as HTMLButtonElement
	row.value = chart.id
	row.dataset.gameType = chart.gameType
	row.querySelector('.meter')!.textContent = String(chart.difficulty)
	row.querySelector('.title')!.textContent = chart.title
	row.querySelector('.details')!.textContent = describeChart(chart)
	return row
}
