import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { program } from 'commander'
import { readSimfile, type Simfile } from '../server/src/features/library/simfile/simfile'

const LENGTH_TOLERANCE = 0.01

const [folder = ''] = program
	.description("Check the chart reader against real chart files and their folder's expected.json")
	.argument('<folder>')
	.parse().args

function check(expected: Simfile & { file: string }): void {
	const { title, artist, bpmMin, bpmMax, charts } = expected
	const { lengthSec, ...read } = readSimfile(readFileSync(join(folder, expected.file)))
	assert.deepEqual(read, { title, artist, bpmMin, bpmMax, charts })
	if (lengthSec === null || expected.lengthSec === null)
		return assert.equal(lengthSec, expected.lengthSec)
	assert(
		Math.abs(lengthSec - expected.lengthSec) <= LENGTH_TOLERANCE,
		`It lasts ${lengthSec} s, not ${expected.lengthSec} s`,
	)
}

const cases = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) as Parameters<
	typeof check
>[0][]
let matched = 0
for (const expected of cases) {
	try {
		check(expected)
		matched++
	} catch (error) {
		console.error(`${expected.file}: ${(error as Error).message}`)
	}
}
console.log(`${matched} of ${cases.length} chart files match.`)
if (matched === 0 || matched < cases.length) process.exitCode = 1
