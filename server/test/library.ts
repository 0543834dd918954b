import type { NewSong, Pack } from '@rhythm/core/contract/library'
import { createPack } from '#features/library/create-pack'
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
export function addPack(
	{ platform, clock }: TestServer,
	details: Partial<Parameters<typeof createPack>[1]> = {},
	songs = [songOf('Test Song')],
): Promise<Pack> {
	const now = clock.now()
	const defaults = { title: 'Test Pack', official: true, status: 'published' } as const
	return platform.transact((tx) =>
		createPack(tx, { ...defaults, createdAt: now, publishedAt: now, ...details }, songs),
	)
}
