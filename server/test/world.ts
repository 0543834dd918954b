import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { grantModerator, register } from '@rhythm/core/contract/accounts'
import { createArcade } from '@rhythm/core/contract/arcades'
import type { Chart } from '@rhythm/core/contract/chart'
import type { GameType } from '@rhythm/core/contract/fields'
import {
	approveSignInCode,
	claimSignInCode,
	createSignInCode,
	registerDevice,
} from '@rhythm/core/contract/game-sign-in'
import { createOfficialPack } from '@rhythm/core/contract/library'
import { submitPlay } from '@rhythm/core/contract/plays'
import type { RouteInput } from '@rhythm/core/contract/route'
import { Client } from './client'

export const PASSWORD = 'four on the floor'

export type Player = Client & { id: string; email: string; displayName: string; token: string }
export type TestDevice = Client & { id: string }

export class Game extends Client {
	/** Gives the play's id. */
	async play(chartId: string, score: number, secondsAgo?: number): Promise<string> {
		const body = { id: randomUUID(), chartId, score, secondsAgo }
		return (await this.call(submitPlay, { body })).id
	}
}

/** Fills a running server through its public API. */
export class World {
	readonly guest: Client
	readonly operator: Client
	readonly gameKey: Client

	constructor(
		readonly url: string,
		secrets: { OPERATOR_TOKEN: string; GAME_KEY: string },
	) {
		this.guest = new Client(url)
		this.operator = new Client(url, secrets.OPERATOR_TOKEN)
		this.gameKey = new Client(url, secrets.GAME_KEY)
	}

	async player(details: Partial<RouteInput<typeof register>['body']> = {}): Promise<Player> {
		const tag = randomUUID().slice(0, 8)
		const defaults = {
			email: `${tag}@example.com`,
			displayName: `Player ${tag}`,
			country: 'US',
			region: 'US-CA',
		}
		const { token, user } = await this.guest.call(register, {
			body: { ...defaults, password: PASSWORD, ...details },
		})
		const { id, email, displayName } = user
		return Object.assign(new Client(this.url, token), { id, email, displayName, token })
	}

	async moderator(): Promise<Player> {
		const player = await this.player()
		await this.operator.call(grantModerator, { body: { email: player.email } })
		return player
	}

	/** Publishes a pack with one song for each chart. A number is a pad chart's difficulty. */
	async charts(
		...wanted: (number | { gameType: GameType; difficulty: number })[]
	): Promise<(Chart & { packId: string })[]> {
		const songs = wanted.map((chart, index) => ({
			title: `Song ${index + 1}`,
			artist: 'Test Artist',
			lengthSec: 100,
			bpmMin: 150,
			bpmMax: 150,
			charts: [
				{
					noteCount: 300,
					...(typeof chart === 'number'
						? { gameType: 'pad' as const, difficulty: chart }
						: chart),
				},
			],
		}))
		const pack = await this.operator.call(createOfficialPack, {
			body: { title: 'Test Pack', songs },
		})
		return pack.songs.flatMap((song) =>
			song.charts.map((chart) => ({ ...chart, packId: pack.id })),
		)
	}

	async arcade(name = 'Test Arcade'): Promise<string> {
		const body = { name, country: 'US', region: 'US-CA', lat: 37.7, lng: -122.4 }
		return (await this.operator.call(createArcade, { body })).id
	}

	/** A home pad, unless the details say otherwise. */
	async device(
		details: { name?: string; gameType?: GameType; arcadeId?: string } = {},
	): Promise<TestDevice> {
		const locationType = details.arcadeId ? 'arcade' : 'home'
		const { id, token } = await this.operator.call(registerDevice, {
			body: { name: 'Living room', gameType: 'pad', locationType, ...details },
		})
		return Object.assign(new Client(this.url, token), { id })
	}

	/** Signs the player in to a game, as scanning its code would. */
	async game(player: Client, device?: Client): Promise<Game> {
		device ??= await this.device()
		const params = await device.call(createSignInCode)
		await player.call(approveSignInCode, { params })
		const claimed = await device.call(claimSignInCode, { params })
		assert('token' in claimed)
		return new Game(this.url, claimed.token)
	}
}
