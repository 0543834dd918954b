import { randomBytes } from 'node:crypto'
import type { Chart } from '@rhythm/core/contract/chart'
import { createOfficialPack, type NewSong } from '@rhythm/core/contract/library'
import { publishPack } from '@rhythm/core/contract/pack-sharing'
import { SECOND } from '#platform/clock'
import type { Client } from './client'
import { addPack, songOf } from './library'
import type { TestServer } from './server'

export type Copy = Chart & { packId: string }
type NewChart = NewSong['charts'][number]

export function newHash(): string {
	return randomBytes(8).toString('hex')
}

/** A pad chart that is the twin of every other with its hash. */
export function copyOf(hash: string, difficulty: number, details?: Partial<NewChart>): NewChart {
	const names = { hash, style: 'dance-single', name: 'Hard' }
	return { gameType: 'pad', noteCount: 300, difficulty, ...names, ...details }
}

/** Publishes a pack a second after the last: a player's if a moderator is given, else an official one. */
export async function publishCopies(
	server: TestServer,
	charts: NewChart[],
	{ title = 'Test Song', moderator, authorId }: PublishOptions = {},
): Promise<Copy[]> {
	server.clock.advance(SECOND)
	const songs = charts.map((chart) => songOf(title, { charts: [chart] }))
	const pending = { official: false, status: 'pending', publishedAt: null, authorId } as const
	const pack = moderator
		? await moderator.call(publishPack, { params: await addPack(server, pending, songs) })
		: await server.operator.call(createOfficialPack, { body: { title: 'Test Pack', songs } })
	return pack.songs.flatMap((song) => song.charts.map((chart) => ({ ...chart, packId: pack.id })))
}

interface PublishOptions {
	title?: string
	moderator?: Client
	authorId?: string
}
