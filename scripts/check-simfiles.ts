import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { readSimfile, type Simfile } from '@rhythm/core/simfile/simfile'
import { program } from 'commander'

const LENGTH_TOLERANCE = 0.01

interface ListedChart {
	stepsType: string
	difficultyName: string
	meter: number
}

type ExpectedSong = Pick<Simfile, 'title' | 'artist' | 'bpmMin' | 'bpmMax' | 'lengthSec'> & {
	file: string
	charts: (ListedChart & { noteCount: number })[]
}

interface ExpectedHashes {
	file: string
	charts: (ListedChart & { hash: string })[]
}

const [folder = ''] = program
	.description(
		"Check the chart reader against real chart files and their folder's expected.json and hashes.json",
	)
	.argument('<folder>')
	.parse().args

function readText(file: string): string {
	return readFileSync(join(folder, file), 'utf8')
}

function checkSong({ file, title, artist, bpmMin, bpmMax, ...expected }: ExpectedSong): void {
	const read = readSimfile(readText(file))
	assert.deepEqual(
		[read.title, read.artist, read.bpmMin, read.bpmMax],
		[title, artist, bpmMin, bpmMax],
	)
	assert.deepEqual(
		read.charts.map(({ style, name, meter, noteCount }) => ({
			stepsType: style,
			difficultyName: name,
			meter,
			noteCount,
		})),
		expected.charts,
	)
	if (read.lengthSec === null || expected.lengthSec === null)
		return assert.equal(read.lengthSec, expected.lengthSec)
	assert(
		Math.abs(read.lengthSec - expected.lengthSec) <= LENGTH_TOLERANCE,
		`It lasts ${read.lengthSec} s, not ${expected.lengthSec} s`,
	)
}

function checkHash(expected: ExpectedHashes['charts'][number] & { file: string }): void {
	const { file, stepsType, difficultyName, meter, hash } = expected
	const hashes = readSimfile(readText(file))
		.charts.filter((chart) => chart.style === stepsType && chart.name === difficultyName)
		.filter((chart) => chart.meter === meter)
		.map((chart) => chart.hash)
	assert.deepEqual(hashes, [hash])
}

function checkAll<Case extends { file: string }>(
	what: string,
	cases: Case[],
	check: (expected: Case) => void,
): void {
	let matched = 0
	for (const expected of cases) {
		try {
			check(expected)
			matched++
		} catch (error) {
			console.error(`${expected.file}: ${(error as Error).message}`)
		}
	}
	console.log(`${matched} of ${cases.length} ${what} match.`)
	if (matched === 0 || matched < cases.length) process.exitCode = 1
}

checkAll('chart files', JSON.parse(readText('expected.json')) as ExpectedSong[], checkSong)
checkAll(
	'chart hashes',
	(JSON.parse(readText('hashes.json')) as ExpectedHashes[]).flatMap(({ file, charts }) =>
		charts.map((chart) => ({ ...chart, file })),
	),
	checkHash,
)
