import { expect } from '@playwright/test'
import {
	approveSignInCode,
	claimSignInCode,
	createSignInCode,
	denySignInCode,
	endGameSession,
	getSignInCode,
	listGameSessions,
	revokeGameSession,
} from '@rhythm/core/contract/game-sign-in'
import { enterTournament, withdrawFromTournament } from '@rhythm/core/contract/tournaments'
import { TestTournament } from '../../server/test/tournaments'
import type { Player } from '../../server/test/world'
import { journey, type Scene } from './table'

function stillSignedIn(count: number) {
	return async ({ me }: { me: Player }) =>
		expect((await me.call(listGameSessions)).rows).toHaveLength(count)
}

async function typeNewCode({ server, guide }: Scene) {
	const device = await server.device()
	const params = await device.call(createSignInCode)
	await guide.tap('open-scan')
	await guide.find('code-field').fill(params.code)
	return { device, params }
}

export const gamesJourney = journey({
	name: 'games',
	async setUp(server) {
		const me = await server.player()
		for (let games = 0; games < 3; games++) await server.game(me)
		return { me }
	},
	controls: [
		{
			testID: 'code-submit',
			reach: typeNewCode,
			sends: getSignInCode,
			recovers: 'alone',
			check: ({ guide }) => expect(guide.find('approve')).toBeVisible(),
		},
		{ testID: 'deny', sends: denySignInCode, recovers: 'alone', says: 'Sign-in denied' },
		{
			testID: 'approve',
			async reach(scene) {
				const { device, params } = await typeNewCode(scene)
				await scene.guide.tap('code-submit')
				// As a game does, it asks until the code is approved.
				void expect
					.poll(() => device.call(claimSignInCode, { params }), { timeout: 60_000 })
					.toHaveProperty('token')
			},
			sends: approveSignInCode,
			recovers: 'alone',
			says: 'Signed in to Living room',
			check: stillSignedIn(4),
		},
		{
			testID: 'dock-sign-out',
			sends: endGameSession,
			says: 'Signed out of',
			check: stillSignedIn(3),
		},
		{
			testID: 'game-not-me',
			reach: ({ guide }) => guide.tap('open-settings', 'open-games'),
			asksFirst: true,
			sends: revokeGameSession,
			says: 'can send nothing more',
			check: stillSignedIn(2),
		},
		{
			testID: 'game-sign-out',
			sends: endGameSession,
			says: 'Signed out of',
			check: stillSignedIn(1),
		},
	],
})

export const tournamentJourney = journey({
	name: 'a tournament',
	async setUp(server) {
		const [chart] = await server.charts(10)
		const cup = await TestTournament.announce(server, [chart!.id])
		await cup.advance()
		return { me: await server.player(), cup }
	},
	controls: [
		{
			testID: 'register',
			reach: ({ guide }) => guide.tap('tab-compete', 'tournament-row'),
			sends: enterTournament,
			says: 'You are registered',
			check: async ({ cup }) => expect((await cup.read()).entrantCount).toBe(1),
		},
		{
			testID: 'withdraw',
			sends: withdrawFromTournament,
			says: 'You have withdrawn',
			check: async ({ cup }) => expect((await cup.read()).entrantCount).toBe(0),
		},
	],
})
