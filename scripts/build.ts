// Builds the named targets, or all of them, where their sources changed. Leaves stdout to the caller.
import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { globSync } from 'tinyglobby'
import { TARGETS, type Target } from './targets'
import { withLock } from './with-lock.js'

const SHARED_INPUTS = ['core/src/**', 'package{,-lock}.json', 'scripts/targets.ts']
const STAMPS = 'dist/.stamps'

function fingerprint(target: Target): string {
	const hash = createHash('sha256')
	const ignore = ['**/*.test.*', '**/*.tsbuildinfo', '**/node_modules']
	for (const file of globSync([...SHARED_INPUTS, ...target.inputs], { ignore }).sort()) {
		hash.update(file).update(readFileSync(file))
	}
	return hash.digest('hex')
}

async function buildIfStale(name: string, target: Target): Promise<void> {
	const stamp = `${STAMPS}/${name}`
	const wanted = fingerprint(target)
	if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) {
		return
	}
	console.error(`Building the ${name}…`)
	rmSync(stamp, { force: true })
	await target.build()
	mkdirSync(STAMPS, { recursive: true })
	writeFileSync(stamp, wanted)
}

const asked = process.argv.slice(2)
for (const name of asked.length > 0 ? asked : Object.keys(TARGETS)) {
	const target = TARGETS[name]
	if (!target) throw new Error(`Build one of ${Object.keys(TARGETS).join(', ')}, not "${name}".`)
	await withLock(name, () => buildIfStale(name, target))
}
