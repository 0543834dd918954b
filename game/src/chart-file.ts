import { isLights, readSimfile, type SimfileChart } from '@rhythm/core/simfile/simfile'
import { Unreachable } from './api'
import { chartButton, findByHash, toPlayable, UnknownChart } from './charts'
import type { Device } from './device'
import { element, setText } from './page'

async function buttonFor(
	device: Device,
	title: string,
	{ hash, style, name, meter }: SimfileChart,
): Promise<HTMLButtonElement> {
	const asInFile = (note: string): HTMLButtonElement =>
		chartButton({
			key: { hash, style },
			title,
			difficulty: meter,
			details: `${style} · ${name} ${meter} · ${hash} · ${note}`,
		})
	try {
		const known = toPlayable(await findByHash(device.token, { hash, style }))
		return chartButton({ ...known, details: `${known.details} · ${hash}` })
	} catch (error) {
		// It can be played all the same: the backlog looks it up once the network is back.
		if (error instanceof Unreachable) return asInFile('Not looked up yet')
		if (!(error instanceof UnknownChart)) throw error
		return Object.assign(asInFile(error.message), { disabled: true })
	}
}

/** Unlike `file.text()`, this honours the byte order mark of a UTF-16 file. */
function readText(file: File): Promise<string> {
	return new Promise((resolve, reject) => {
		const reader = new FileReader()
		reader.onload = () => resolve(reader.result as string)
		reader.onerror = () => reject(new Error('The file could not be read.'))
		reader.readAsText(file)
	})
}

async function openFile(device: Device, file: File): Promise<HTMLButtonElement[]> {
	const { title, charts } = readSimfile(await readText(file))
	const playable = charts.filter(({ style, noteCount }) => noteCount > 0 && !isLights(style))
	if (playable.length === 0) throw new Error('The file has no playable chart.')
	return Promise.all(playable.map((chart) => buttonFor(device, title || file.name, chart)))
}

/** Lets the player pick a chart file from disk, and finds each of its charts by its hash. */
export function setUpChartFile(device: Device): void {
	const input = element<HTMLInputElement>('file')
	const list = element('file-charts')
	input.onchange = async () => {
		const file = input.files?.[0]
		list.replaceChildren()
		setText('notice', '')
		if (!file) return
		try {
			const buttons = await openFile(device, file)
			if (file === input.files?.[0]) list.replaceChildren(...buttons)
		} catch (error) {
			setText('notice', `${file.name}: ${(error as Error).message}`)
		}
	}
}
