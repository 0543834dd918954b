import type { TitledChart } from '@rhythm/core/contract/chart'
import { listCharts } from '@rhythm/core/contract/library'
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
	const charts: TitledChart[] = []
	let cursor: string | null = null

	async function loadMore(): Promise<void> {
		const page = await call(listCharts, device.token, { query: cursor ? { cursor } : {} })
		charts.push(...page.rows)
		cursor = page.next
		element('charts').append(...page.rows.map(rowOf))
		element('more').hidden = cursor === null
	}

	element('charts').replaceChildren()
	await loadMore()
	return { find: (id) => charts.find((chart) => chart.id === id), loadMore }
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
