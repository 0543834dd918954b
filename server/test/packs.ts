import { existsSync, readdirSync } from 'node:fs'
import { publishPack, type SharedPack, sharePack } from '@rhythm/core/contract/pack-sharing'
import type { Client } from './client'
import { packForm } from './pack-files'
import type { TestServer } from './server'

type Parts = Parameters<typeof packForm>[0]

export async function pendingPack(author: Client, parts?: Parts): Promise<SharedPack> {
	const { status, body } = await author.send(sharePack, { body: await packForm(parts) })
	if (status !== 201) throw new Error(`The pack was refused: ${body.message}`)
	return body
}

export async function publishedPack(
	author: Client,
	moderator: Client,
	parts?: Parts,
): Promise<SharedPack> {
	return moderator.call(publishPack, { params: await pendingPack(author, parts) })
}

/** The names of the files that the server holds. */
export function storedFiles({ platform }: TestServer): string[] {
	const { folder } = platform.media
	const names = existsSync(folder)
		? readdirSync(folder, { recursive: true, encoding: 'utf8' })
		: []
	return names.filter((name) => name.includes('.')).sort()
}
