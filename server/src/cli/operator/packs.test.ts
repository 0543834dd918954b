import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { getPackReview } from '@rhythm/core/contract/pack-sharing'
import { expect, test } from 'vitest'
import { startCli } from '#test/cli'
import { coverPng, smFile, zipOf } from '#test/pack-files'
import { useServer } from '#test/use-server'

const server = await useServer()
const { DATA_DIR } = server.platform.settings
const moderator = await server.moderator()

async function saved(name, content) {
	await writeFile(join(DATA_DIR, name), content)
	return join(DATA_DIR, name)
}

const importPack = (...args) =>
	startCli(['import-pack', '--url', server.url, ...args], { DATA_DIR }).ended
const packIn = (stdout) =>
	moderator.call(getPackReview, { params: { id: /\((.{36})\)/.exec(stdout)![1]! } })

test('publishes a zip, and says what it skipped and clamped', async () => {
	const zip = await zipOf({ 'A/a.sm': smFile({ meters: [45] }), 'B/b.sm': '' })
	const { stdout } = await importPack(
		await saved('Summer Mix.zip', zip),
		'--cover',
		await saved('cover.png', await coverPng()),
	)
	expect(stdout).toContain('Skipped B/b.sm')
	expect(stdout).toContain('meter 45 became 30')
	expect(await packIn(stdout)).toMatchObject({
		title: 'Summer Mix',
		official: true,
		status: 'published',
		coverUrl: expect.any(String),
	})
})

test('publishes a zip once, and withdraws it by the id that the list gives', async () => {
	const run = async (...args) =>
		(await startCli([...args, '--url', server.url], { DATA_DIR }).ended).stdout
	const path = await saved('Twice.zip', await zipOf({ 'a.sm': smFile() }))
	const { id } = await packIn(await run('import-pack', path))
	expect(await run('import-pack', path)).toContain(`already published, as "Twice" (${id})`)
	expect(await run('list-packs')).toContain(`${id}  Twice`)
	expect((await packIn(`${await run('withdraw-pack', id)}(${id})`)).status).toBe('withdrawn')
})

test("a song's single and double charts can be told apart when a tournament is set up", async () => {
	const chart = (style) => `#NOTES:dance-${style}::Easy:3::\n1000\n;`
	const file = `#TITLE:Sibling;#SUBTITLE:(Mix);#BPMS:0=99;${chart('single')}${chart('double')}`
	await importPack(await saved('Siblings.zip', await zipOf({ 'a.sm': file })))
	const args = ['tournament', 'charts', 'sibling', '--url', server.url]
	const { stdout } = await startCli(args, { DATA_DIR }).ended
	expect(stdout).toContain('Sibling (Mix) (Single · Easy 3)')
	expect(stdout).toContain('Sibling (Mix) (Double · Easy 3)')
})

test('publishes a catalogue as Notepad saves one', async () => {
	const charts = [{ gameType: 'touch', difficulty: 7, noteCount: 300 }]
	const songs = [{ title: 'Été', artist: '', lengthSec: 90, bpmMin: 120, bpmMax: 120, charts }]
	const text = `\ufeff${JSON.stringify({ title: 'Touch', songs }, null, 2).replaceAll('\n', '\r\n')}`
	const { stdout } = await importPack(
		await saved('touch.JSON', text),
		'--description',
		'For phones',
	)
	expect(await packIn(stdout)).toMatchObject({ title: 'Touch', description: 'For phones', songs })
})

test.each([
	['a folder', () => DATA_DIR, /Cannot read .*EISDIR/],
	['broken JSON', () => saved('a.json', '{"title":'), /is not valid JSON/],
	[
		'a song without charts',
		() => saved('b.json', '{"title":"x","songs":[{"title":"y"}]}'),
		/^songs\.0\./,
	],
	['another kind of archive', () => saved('a.rar', 'Rar!'), /not a zip/],
])('names the mistake: %s', async (_, makeFile, message) => {
	const { code, stderr } = await importPack(await makeFile())
	expect([code, stderr]).toEqual([1, expect.stringMatching(message)])
})
