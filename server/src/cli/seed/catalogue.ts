import type { Chart } from '@rhythm/core/contract/chart'
import { GAME_TYPES } from '@rhythm/core/contract/fields'
import { MAX_DIFFICULTY } from '@rhythm/core/rules/scoring'
import { songColumnsOf } from '#features/library/create-pack'
import { withSearchKey } from '#features/library/search-key'
import { before, DAY } from '#platform/clock'
import type { Tx } from '#platform/database/db'
import { charts, packs, songs, songSearchKeys } from '#schema/library'
import { insertAll } from './bulk-load'
import type { Random } from './random'

const PACKS = {
	'First Steps': 'Friendly tempos and clear patterns for a first session.',
	'Night Market Sessions': 'City pop and funk from the stalls that never close.',
	'Voltage Garden': 'Bright trance with long, even streams.',
	'Paper Lantern Parade': 'Festival drums, flutes and sudden tempo changes.',
	'Low Orbit Radio': 'Drum and bass, relayed from just above the weather.',
	'Sugar Circuit': 'Chiptune and future bass, sweet and relentless.',
	'Tidepool Disco': 'Four on the floor with sand between the arrows.',
	'Clockwork Carnival': 'Swing, waltzes and other ways to lose the beat.',
	'Afterglow Express': 'Eurobeat for the last train home.',
	'Glass Cathedral': 'Piano and strings at unreasonable speed.',
	'Monsoon Arcade': 'Breakbeats and thunder, with crossovers throughout.',
	'Terminal Velocity Club': 'Hardcore for players with stamina to spare.',
}
const OPENINGS = (
	'Saltwater,Ultraviolet,Papercraft,Midnight,Runaway,Porcelain,Overclocked,Tangerine,' +
	'Weightless,Backstreet,Polychrome,Thousandfold,Sleepless'
).split(',')
const ENDINGS = (
	'Monorail,Heartbeat Engine,Semaphore,Skyline Waltz,Firefly Protocol,Carousel,Meridian,' +
	'Postcard,Avalanche,Switchboard,Moonrise Relay,Kaleidoscope'
).split(',')
const ARTISTS = (
	'Kilowatt Picnic,DJ Marmalade Sky,The Offbeat Cartographers,Nine Volt Orchard,ミントの灯台,' +
	'Señal Fantasma,Pocket Monsoon,Aurora Typewriter,새벽 정거장,Velour Satellite,Tin Can Comets,' +
	'Lagoon Logic,Café Métronome,Subway Origami,Polite Thunder,Hexagon Holiday'
).split(',')

const SONGS_PER_PACK = 12
const TIER_NAMES = ['Easy', 'Hard', 'Challenge']
const TIERS = TIER_NAMES.length
const STYLES = { pad: 'dance-single', keyboard: 'kb7-single', touch: null }
const DIFFICULTIES_PER_TIER = MAX_DIFFICULTY / TIERS

/** Publishes the official packs, with some 14 charts of each difficulty for each game type. */
export async function seedCatalogue(tx: Tx, random: Random, since: Date): Promise<Chart[]> {
	const packRows = Object.entries(PACKS).map(([title, description], index) => {
		const createdAt = before(since, (Object.keys(PACKS).length - index) * DAY)
		const details = { title, description, createdAt, publishedAt: createdAt }
		return { id: random.id(), official: true, status: 'published' as const, ...details }
	})
	const songRows = packRows.flatMap((pack, packIndex) =>
		Array.from({ length: SONGS_PER_PACK }, (_, position) => {
			// The lists' lengths share no factor, so no title comes twice.
			const number = packIndex * SONGS_PER_PACK + position
			const bpmMax = 100 + packIndex * 7 + random.between(0, 40)
			return {
				id: random.id(),
				packId: pack.id,
				position,
				title: `${OPENINGS[number % OPENINGS.length]} ${ENDINGS[(number * 5) % ENDINGS.length]}`,
				artist: random.pick(ARTISTS),
				lengthSec: random.between(75, 165),
				bpmMin: random.chance(0.2) ? Math.round(bpmMax / 2) : bpmMax,
				bpmMax,
			}
		}),
	)
	const chartRows = songRows.flatMap((song, number) =>
		GAME_TYPES.flatMap((gameType, typeIndex) =>
			TIER_NAMES.map((name, tier) => {
				const step = (number * 3 + typeIndex) % DIFFICULTIES_PER_TIER
				const difficulty = tier * DIFFICULTIES_PER_TIER + step + 1
				const notesPerSecond = 0.6 + difficulty * (0.33 + random.fraction() * 0.06)
				return {
					id: random.id(),
					...songColumnsOf(song),
					position: typeIndex * TIERS + tier,
					gameType,
					difficulty,
					hash: null,
					style: STYLES[gameType],
					name,
					variant: null,
					noteCount: Math.round(song.lengthSec * notesPerSecond),
				}
			}),
		),
	)
	await insertAll(tx, packs, packRows.map(withSearchKey))
	const keyedSongs = songRows.map(withSearchKey)
	await insertAll(tx, songs, keyedSongs)
	await insertAll(
		tx,
		songSearchKeys,
		keyedSongs.map(({ id, searchKey }) => ({ songId: id, searchKey })),
	)
	await insertAll(tx, charts, chartRows)
	return chartRows
}
