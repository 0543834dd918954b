import { listCharts } from '@rhythm/core/contract/library'
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { call } from './api'
import { chartButton, toPlayable } from './charts'
import type { Device } from './device'
import { element, showError } from './page'

/** Fills the menu with the server's charts. It keeps what it has while the network is down. */
export function setUpChartList(device: Device): void {
	const picker = element<HTMLSelectElement>('difficulty')
	const more = element<HTMLButtonElement>('more')
	let latestRequest = 0

	async function load(cursor: string | null): Promise<void> {
		const request = ++latestRequest
		const query = { difficulty: picker.value, ...(cursor && { cursor }) }
		const { rows, next } = await call(listCharts, device.token, { query })
		if (request !== latestRequest) return
		if (!cursor) element('charts').replaceChildren()
		element('charts').append(...rows.map(toPlayable).map(chartButton))
		more.hidden = next === null
		more.onclick = () => load(next).catch(showError)
	}

	picker.replaceChildren(new Option('Any difficulty', `${MIN_DIFFICULTY}-${MAX_DIFFICULTY}`))
	for (let level = MIN_DIFFICULTY; level <= MAX_DIFFICULTY; level++) {
		picker.add(new Option(`Difficulty ${level}`, `${level}-${level}`))
	}
	picker.onchange = () => load(null).catch(showError)
	load(null).catch(showError)
}
