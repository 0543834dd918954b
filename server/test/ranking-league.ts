import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { deleteMe, logIn, updateMe } from '@rhythm/core/contract/accounts'
import { GAME_TYPES } from '@rhythm/core/contract/fields'
import { correctChartDifficulty } from '@rhythm/core/contract/library'
import { submitPlay } from '@rhythm/core/contract/plays'
import { hidePack, hidePlay } from '#flows/hide-scores'
import { liftSuspension, suspendPlayer } from '#flows/suspend-player'
import { HOUR } from '#platform/clock'
import { Client } from './client'
import { type NaiveCopy, type NaivePlay, type NaivePlayer, NaiveRankings } from './naive-rankings'
import type { TestServer } from './server'
import { copyOf, newHash, publishCopies } from './twins'
import { type Game, PASSWORD } from './world'

export const PLACES = [
	{ country: 'US', region: 'US-CA' },
	{ country: 'US', region: 'US-NY' },
	{ country: 'JP', region: 'JP-13' },
	{ country: 'HK', region: '' },
]

export interface Member extends NaivePlayer {
	email: string
	displayName: string
	app: Client
	pad: Game
	keyboard: Game
}

export function pick<Item>(items: readonly Item[], dice: number): Item {
	const item = items[dice % items.length]
	assert(item !== undefined)
	return item
}

/** Makes each change twice: on the server, and in the naive rankings. */
export class League {
	readonly naive = new NaiveRankings()
	readonly members: Member[] = []
	readonly charts = this.naive.copies

	constructor(
		readonly server: TestServer,
		private readonly moderator: Client,
	) {}

	/** Six packs, each with two charts of each game type, and a seventh with twins from the first two. */
	static async open(server: TestServer, size: number): Promise<League> {
		const league = new League(server, await server.moderator())
		for (let pack = 0; pack < 6; pack++) {
			const wanted = GAME_TYPES.flatMap((gameType) =>
				[10, pack % 2 ? 10 : 3 + pack * 6].map((meter) => ({
					gameType,
					meter,
					hash: newHash(),
				})),
			)
			await league.publish(wanted, pack % 3 === 2)
		}
		await league.publish(
			league.charts.slice(3, 9).map((copy) => ({ ...copy, meter: 20 })),
			false,
		)
		for (let seat = 0; seat < size; seat++) {
			const place = pick(PLACES, seat)
			const app = await server.player(place)
			const { id, email, displayName } = app
			const devices = await league.signIn(app)
			league.members.push({
				id,
				email,
				displayName,
				...place,
				...devices,
				status: 'active',
				plays: [],
			})
		}
		league.naive.players.push(...league.members)
		// Leaves room for late plays between the sign-ins and now.
		server.clock.advance(HOUR)
		return league
	}

	get active(): Member[] {
		return this.members.filter(({ status }) => status === 'active')
	}

	async publish(
		wanted: Pick<NaiveCopy, 'gameType' | 'hash' | 'meter'>[],
		official: boolean,
	): Promise<void> {
		const charts = wanted.map(({ hash, meter, gameType }) => copyOf(hash, meter, { gameType }))
		const moderator = official ? undefined : this.moderator
		const published = await publishCopies(this.server, charts, { moderator })
		await this.server.passTime(0)
		for (const [index, { id, packId }] of published.entries())
			this.charts.push({ ...wanted[index]!, id, packId, official })
	}

	async correct(copy: NaiveCopy, difficulty: number): Promise<void> {
		await this.moderator.call(correctChartDifficulty, { params: copy, body: { difficulty } })
		await this.server.passTime(0)
		this.naive.corrections.set(copy.hash, difficulty)
	}

	/** A play counts only if the server took it. */
	async play(
		member: Member,
		play: Omit<NaivePlay, 'id' | 'at'> & { secondsAgo?: number },
		id = randomUUID(),
	): Promise<void> {
		const { status } = await (play.onPad ? member.pad : member.keyboard).send(submitPlay, {
			body: { id, chartId: play.chart.id, score: play.score, secondsAgo: play.secondsAgo },
		})
		assert(status < 500)
		if (status < 300) member.plays.push({ ...play, id, at: this.server.clock.now().getTime() })
	}

	/** Goes private with or without choosing to stay on local lists, or back to public. */
	async choosePrivacy(member: Member, dice: number): Promise<void> {
		const profileVisibility = pick(['nobody', 'friends', 'everyone'] as const, dice)
		const listedLocally = dice % 5 === 0
		const { status } = await member.app.send(updateMe, {
			body: { profileVisibility, listedLocally },
		})
		assert(status < 500)
		if (status === 200)
			member.offLocalLists = profileVisibility !== 'everyone' && !listedLocally
	}

	async move(member: Member, place: (typeof PLACES)[number]): Promise<void> {
		const { status } = await member.app.send(updateMe, { body: place })
		assert(status < 500)
		if (status === 200) Object.assign(member, place)
	}

	async hidePlay(play: NaivePlay): Promise<void> {
		await this.server.platform.transact((tx) => hidePlay(tx, play.id))
		play.hidden = true
	}

	async hidePack(packId: string): Promise<void> {
		await this.server.platform.transact((tx) => hidePack(tx, packId))
		await this.server.passTime(0)
		this.naive.hiddenPacks.add(packId)
	}

	async suspend(member: Member): Promise<void> {
		await this.server.platform.transact((tx) => suspendPlayer(tx, member.id))
		member.status = 'suspended'
	}

	async lift(member: Member): Promise<void> {
		await this.server.platform.transact((tx) => liftSuspension(tx, member.id))
		const body = { email: member.email, password: PASSWORD }
		const { token } = await this.server.guest.call(logIn, { body })
		Object.assign(member, await this.signIn(new Client(this.server.url, token)))
		member.status = 'active'
	}

	async delete(member: Member): Promise<void> {
		await member.app.call(deleteMe)
		member.status = 'deleted'
	}

	private async signIn(app: Client): Promise<Pick<Member, 'app' | 'pad' | 'keyboard'>> {
		const pad = await this.server.game(app)
		const keyboard = await this.server.game(
			app,
			await this.server.device({ gameType: 'keyboard' }),
		)
		return { app, pad, keyboard }
	}
}
