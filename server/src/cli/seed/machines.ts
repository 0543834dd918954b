import { GAME_TYPES, type GameType } from '@rhythm/core/contract/fields'
import { foldForSearch } from '@rhythm/core/rules/text'
import type { Tx } from '#platform/database/db'
import { mintToken } from '#platform/tokens'
import { arcades } from '#schema/arcades'
import { devices } from '#schema/games'
import { insertAll } from './bulk-load'
import type { Random } from './random'

const ARCADES = [
	{ name: 'Fogline Arcade', region: 'US-CA', lat: 37.77, lng: -122.42 },
	{ name: 'Token Tunnel', region: 'US-NY', lat: 40.71, lng: -73.99 },
	{ name: 'ゲームプラザ星屑', region: 'JP-13', lat: 35.7, lng: 139.77 },
	{ name: 'Neon Takoyaki Hall', region: 'JP-27', lat: 34.67, lng: 135.5 },
	{ name: '달토끼 오락실', region: 'KR-11', lat: 37.56, lng: 126.92 },
	{ name: 'Fliperama Trovão', region: 'BR-SP', lat: -23.56, lng: -46.65 },
	{ name: 'Salón Colibrí', region: 'MX-CMX', lat: 19.42, lng: -99.16 },
	{ name: 'The Spare Credit', region: 'GB-ENG', lat: 53.48, lng: -2.24 },
	{ name: 'Taktwerk Spielhalle', region: 'DE-NW', lat: 50.94, lng: 6.96 },
	{ name: 'La Flèche Néon', region: 'FR-IDF', lat: 48.86, lng: 2.37 },
]
const CABINETS = [
	{ name: 'Dance cabinet, left', model: 'Stagelight DX', gameType: 'pad' },
	{ name: 'Dance cabinet, right', model: 'Stagelight DX', gameType: 'pad' },
	{ name: 'Touch cabinet', model: 'Glasswave 2', gameType: 'touch' },
] as const

export interface Machine {
	id: string
	gameType: GameType
	/** A home machine has no arcade, and stands for every player's own. */
	arcadeId?: string
	country?: string
}

export async function seedMachines(tx: Tx, random: Random, createdAt: Date): Promise<Machine[]> {
	const arcadeRows = ARCADES.map((arcade) => ({
		...arcade,
		id: random.id(),
		searchKey: foldForSearch(arcade.name),
		country: arcade.region.slice(0, 2),
	}))
	const cabinets = arcadeRows.flatMap(({ id: arcadeId, country }) =>
		CABINETS.map((cabinet) => ({
			...cabinet,
			id: random.id(),
			tokenHash: mintToken('device').tokenHash,
			locationType: 'arcade' as const,
			arcadeId,
			country,
			createdAt,
		})),
	)
	const homes = GAME_TYPES.map((gameType) => ({
		id: random.id(),
		name: `Home ${gameType}`,
		gameType,
		locationType: 'home' as const,
		createdAt,
	}))
	await insertAll(tx, arcades, arcadeRows)
	await insertAll(tx, devices, cabinets)
	await insertAll(tx, devices, homes)
	return [...homes, ...cabinets]
}
