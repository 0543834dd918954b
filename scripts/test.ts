// Runs Vitest (core, server, scripts) and Jest (the app), and adds their results up.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { succeeds } from './run'

interface Report {
	numPassedTests: number
	numFailedTests: number
}

const RUNNERS = [
	'vitest run --reporter=default --reporter=json --outputFile=',
	'npm test -w app -- --json --outputFile=',
]

const folder = mkdtempSync(join(tmpdir(), 'test-reports-'))
let passed = 0
let failed = 0

for (const [index, runner] of RUNNERS.entries()) {
	const file = join(folder, `${index}.json`)
	const ok = succeeds(`${runner}"${file}"`)
	const report = existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Report) : undefined
	passed += report?.numPassedTests ?? 0
	// A suite that cannot load fails without a failed test.
	failed += Math.max(report?.numFailedTests ?? 0, ok ? 0 : 1)
}

rmSync(folder, { recursive: true })
console.log(`\n${passed} passed, ${failed} failed`)
process.exitCode = failed > 0 ? 1 : 0
