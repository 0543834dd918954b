import { randomUUID } from 'node:crypto'
import { openAsBlob } from 'node:fs'
import { open, readFile } from 'node:fs/promises'
import { parse } from 'node:path'
import { createOfficialPack, listPacks } from '@rhythm/core/contract/library'
import { importOfficialPack, withdrawOfficialPack } from '@rhythm/core/contract/pack-sharing'
import type { RouteInput } from '@rhythm/core/contract/route'
import { englishChartName, songTitle } from '@rhythm/core/rules/chart-name'
import type { Command } from 'commander'
import { decodeText } from '#platform/decode-text'
import { OperatorError } from '#platform/refusal'
import type { ApiClient } from '../api-client'
import { asOperator, operatorCommand } from './operator-command'
import { printPages } from './print-pages'

interface Options {
	title?: string
	description?: string
	cover?: string
}

type Catalogue = RouteInput<typeof createOfficialPack>['body']
type Imported = { id: string; title: string; songs: unknown[]; isRepeat?: boolean }

/** A blob is read only as it is sent, when a failure would look like the server's. */
async function requireReadable(path: string): Promise<void> {
	try {
		const file = await open(path)
		await file.read().finally(() => file.close())
	} catch (error) {
		throw new OperatorError(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`)
	}
}

async function importCatalogue(
	operator: ApiClient,
	path: string,
	{ title, description, cover }: Options,
): Promise<Imported> {
	if (cover) throw new OperatorError('--cover goes with a zip, not with a catalogue.')
	let catalogue: Catalogue
	try {
		catalogue = { ...(JSON.parse(decodeText(await readFile(path))) as Catalogue) }
	} catch (error) {
		throw new OperatorError(`${path} is not valid JSON: ${(error as Error).message}`)
	}
	const body = {
		...catalogue,
		title: title ?? catalogue.title,
		description: description ?? catalogue.description,
	}
	return operator.call(createOfficialPack, { body })
}

async function importZip(
	operator: ApiClient,
	path: string,
	{ title, description, cover }: Options,
): Promise<Imported> {
	if (cover) await requireReadable(cover)
	const id = randomUUID()
	const pack = await operator.upload(importOfficialPack, {
		id,
		title: title ?? parse(path).name,
		description,
		cover: cover && (await openAsBlob(cover)),
		archive: await openAsBlob(path),
	})
	if (pack.id !== id) return { ...pack, isRepeat: true }
	for (const { file, message } of pack.skipped) console.log(`Skipped ${file}: ${message}`)
	for (const { file, message } of pack.guessedEncodings) console.log(`${file}: ${message}`)
	for (const song of pack.songs) {
		for (const chart of song.charts) {
			const { clampedFrom, difficulty } = chart
			if (clampedFrom !== null)
				console.log(
					`${songTitle(song)}, ${englishChartName(chart)}: meter ${clampedFrom} became ${difficulty}.`,
				)
		}
	}
	return pack
}

export const importPackCommand = operatorCommand('import-pack')
	.description('Publish an official pack')
	.argument('<file>', 'a zip of .sm or .ssc songs, or a .json catalogue')
	.option('--title <text>', "default: the zip's name, or the catalogue's title")
	.option('--description <text>', "default: none, or the catalogue's")
	.option('--cover <picture>', 'for a zip')
	.action(async (path: string, options: Options, command: Command) => {
		await requireReadable(path)
		const importer = /\.json$/i.test(path) ? importCatalogue : importZip
		const { id, title, songs, isRepeat } = await asOperator(command, (operator) =>
			importer(operator, path, options),
		)
		if (isRepeat) {
			const hint = 'To publish it with other details, run withdraw-pack first.'
			return console.log(`This zip is already published, as "${title}" (${id}). ${hint}`)
		}
		console.log(
			`Published "${title}" (${id}) with ${songs.length} ${songs.length === 1 ? 'song' : 'songs'}.`,
		)
	})

export const listPacksCommand = operatorCommand('list-packs')
	.description('List the official packs in the library, with their ids')
	.action((_: unknown, command: Command) =>
		asOperator(command, (operator) =>
			printPages(
				(cursor) => operator.call(listPacks, { query: { cursor, source: 'official' } }),
				({ id, title }) => `${id}  ${title}`,
				'No official packs.',
			),
		),
	)

export const withdrawPackCommand = operatorCommand('withdraw-pack')
	.description('Take an official pack out of the library. Its charts still take plays')
	.argument('<id>', 'from list-packs')
	.action(async (id: string, _: unknown, command: Command) => {
		const { title } = await asOperator(command, (operator) =>
			operator.call(withdrawOfficialPack, { params: { id } }),
		)
		console.log(`Withdrew "${title}".`)
	})
