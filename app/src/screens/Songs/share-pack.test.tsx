import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { listMyPacks, MAX_ARCHIVE_BYTES } from '@rhythm/core/contract/pack-sharing'
import { screen } from '@testing-library/react-native'
import { coverPng, packZip } from '../../../../server/test/pack-files'
import { expectText, fill, tap } from '../../../jest/gestures'
import { openApp, world } from '../../../jest/open-app'
import { choices } from '../../../jest/stand-ins/pickers'
import { uplink } from '../../../jest/stand-ins/uploader'

const folder = mkdtempSync(join(tmpdir(), 'share-pack-'))
afterAll(() => rmSync(folder, { recursive: true }))

function fileOf(name: string, content: Buffer | string) {
	writeFileSync(join(folder, name), content)
	return join(folder, name)
}

async function openForm() {
	const player = await world.player()
	openApp(player)
	await tap('tab-songs')
	await tap('open-share-pack')
	await fill('pack-title', '夜の Tapes')
	return player
}

test('shares files whose names have spaces, quotes and kanji', async () => {
	const player = await openForm()
	choices.push(fileOf('my cover.png', await coverPng()), fileOf('100% "夜".zip', await packZip()))
	await tap('pack-cover')
	await tap('pack-archive')
	await screen.findByText('100% "夜".zip')
	await tap('pack-submit')

	expect(await screen.findByText('Pending review')).toBeOnTheScreen()
	expect((await player.call(listMyPacks)).rows).toMatchObject([
		{ title: '夜の Tapes', songCount: 1, coverUrl: expect.any(String) },
	])
})

test('backing out of a picker changes nothing, and a file over 200 MB is refused', async () => {
	await openForm()
	await tap('pack-cover')
	await tap('pack-archive')
	await tap('pack-submit')
	await expectText('pack-archive-error', /Choose the .zip/)
	expect(screen.queryByTestId('toast-error')).toBeNull()

	const huge = fileOf('huge.zip', '')
	truncateSync(huge, MAX_ARCHIVE_BYTES + 1)
	choices.push(huge)
	await tap('pack-archive')
	expect(await screen.findByText('This file is over the limit of 200 MB.')).toBeOnTheScreen()
})

test.each(['midway', 'before the answer'] as const)(
	'a network cut %s keeps the form, and a second try shares the pack once',
	async (cut) => {
		const player = await openForm()
		choices.push(fileOf('tapes.zip', await packZip()))
		await tap('pack-archive')
		await screen.findByText('tapes.zip')
		uplink.cut = cut
		await tap('pack-submit')
		await screen.findByTestId('toast-error')
		expect(screen.getByTestId('pack-title')).toHaveDisplayValue('夜の Tapes')
		expect((await player.call(listMyPacks)).rows).toHaveLength(cut === 'midway' ? 0 : 1)

		uplink.cut = undefined
		await tap('pack-submit')
		expect(await screen.findByText('Pending review')).toBeOnTheScreen()
		expect((await player.call(listMyPacks)).rows).toHaveLength(1)
	},
)
