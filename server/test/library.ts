import type { NewSong, Pack, Song } from '@rhythm/core/contract/library'
import { insertPack, insertSongs } from '#features/library/create-pack'
import { createSongReader } from '#features/library/pack-songs'
import type { TestServer } from './server'

/** A song with a pad chart of each difficulty. */
export function songOf(
	title: string,
	details: Partial<NewSong> = {},
	...difficulties: number[]
): NewSong {
	const charts = (difficulties.length > 0 ? difficulties : [10]).map((difficulty) => ({
		gameType: 'pad' as const,
		difficulty,
		noteCount: 300,
	}))
	return {
		title,
		artist: 'Test Artist',
		lengthSec: 100,
		bpmMin: 150,
		bpmMax: 150,
		charts,
		...details,
	}
}

/** Stores a pack in any state, with no archive. By default it is official and published. */
export async function addPack(
	{ platform, clock }: TestServer,
	details: Partial<Parameters<typeof insertPack>[1]> = {},
	songs = [songOf('Test Song')],
): Promise<Pack> {
	const now = clock.now()
	const defaults = { title: 'Test Pack', official: true, status: 'published' } as const
	const { id, title, description, status, official } = await platform.transact(async (tx) => {
		const pack = await insertPack(tx, {
			...defaults,
			createdAt: now,
			publishedAt: now,
			...details,
		})
		await insertSongs(tx, pack, songs)
		return pack
	})
	const stored = await createSongReader(platform.db).songsOf(id)
	return {
		id,
		title,
		description,
		status,
		official,
		songs: JSON.parse(stored.bytes.toString()) as Song[],
	}
}
