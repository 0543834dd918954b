import type { TitledChart } from '@rhythm/core/contract/chart'
import { listCharts } from '@rhythm/core/contract/library'
import { englishChartName, songTitle } from '@rhythm/core/rules/chart-name'
import { tryOnce } from './api'
import { element } from './page'

/** A chart is named by its id or, until the server can be asked, by its hash and style. */
export type ChartKey = { id: string } | { hash: string; style: string }

/** What the game needs to play a chart, from the server's list or from a file. */
export interface Playable {
	key: ChartKey
	title: string
	difficulty: number
	details: string
	gameType?: string
}

export class UnknownChart extends Error {
	constructor() {
		super('No published pack holds this chart.')
	}
}

export function toPlayable(chart: TitledChart): Playable {
	const { id, artist, gameType, difficulty, noteCount } = chart
	const details = [englishChartName(chart), artist, `${noteCount} notes`]
	return {
		key: { id },
		title: songTitle(chart),
		difficulty,
		details: details.filter(Boolean).join(' · '),
		gameType,
	}
}

/** Two styles can share a hash, so both must match. Any copy's id names the one chart. */
export async function findByHash(
	deviceToken: string,
	{ hash, style }: { hash: string; style: string },
): Promise<TitledChart> {
	const { rows } = await tryOnce(listCharts, deviceToken, { query: { hash } })
	const chart = rows.find((each) => each.style === style)
	if (!chart) throw new UnknownChart()
	return chart
}

export async function idOfChart(deviceToken: string, key: ChartKey): Promise<string> {
	return 'id' in key ? key.id : (await findByHash(deviceToken, key)).id
}

/** A button of the chart menu, whose value is the chart as JSON. */
export function chartButton(chart: Playable): HTMLButtonElement {
	const template = element<HTMLTemplateElement>('chart-row').content
	const button = template.firstElementChild!.cloneNode(true) as HTMLButtonElement
	button.value = JSON.stringify(chart)
	button.dataset.gameType = chart.gameType
	button.querySelector('.meter')!.textContent = String(chart.difficulty)
	button.querySelector('.title')!.textContent = chart.title
	button.querySelector('.details')!.textContent = chart.details
	return button
}
