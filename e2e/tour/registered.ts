import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

const SOURCE = fileURLToPath(new URL('../../app/src', import.meta.url))
const SCREEN = /^\t+([A-Z]\w+): (?:\{\s*screen:|createNativeStackScreen\()/gm
const CHOICE = /<Choice(?:Card|Filter)\s+name='([\w-]+)'/g
const SHEET = /<(?:Sheet|PickerSheet|FindSheet)\b[^]*?testID='([\w-]+)'/g

function namesIn(folder: string, pattern: RegExp): string[] {
	return readdirSync(join(SOURCE, folder), { recursive: true, encoding: 'utf8' })
		.filter((file) => /(?<!\.test)\.tsx?$/.test(file))
		.flatMap((file) => [...readFileSync(join(SOURCE, folder, file), 'utf8').matchAll(pattern)])
		.flatMap((match) => match.slice(1))
}

/**
 * The screens of every navigator by name, and every sheet by its test id.
 * They are read from the source, since Node cannot load React Native's modules.
 */
export function screensAndSheets(): string[] {
	const choices = namesIn('.', CHOICE).map((name) => `${name}-sheet`)
	return [...new Set([...namesIn('screens', SCREEN), ...namesIn('.', SHEET), ...choices])].sort()
}
