import { getMe, logOut } from '@rhythm/core/contract/accounts'
import * as api from '@rhythm/core/contract/game-sign-in'
import { listPacks } from '@rhythm/core/contract/library'
import { describe, expect, test } from 'vitest'
import { DAY, MINUTE } from '#platform/clock'
import { TestSocket } from '#test/socket'
import { useServer } from '#test/use-server'

const server = await useServer()
const [chart] = await server.charts(10)

async function pendingCode(details) {
	const [player, device] = [await server.player(), await server.device(details)]
	return { player, device, params: await device.call(api.createSignInCode) }
}

const statusOf = async (client, route, input) => (await client.send(route, input)).status

describe('a code', () => {
	test('goes from pending to approved to consumed, and gives one token', async () => {
		const { player, device, params } = await pendingCode({
			arcadeId: await server.arcade('Neon'),
			name: 'Left side',
		})
		expect(params.uri).toMatch(/^rhythmgame:\/\/signin\?c=[A-HJ-NP-Z2-9]{8}$/)
		expect(await statusOf(device, api.claimSignInCode, { params })).toBe(202)
		expect(await player.call(api.getSignInCode, { params })).toMatchObject({
			status: 'pending',
			device: { name: 'Left side', locationType: 'arcade', arcadeName: 'Neon' },
		})
		await player.call(api.approveSignInCode, { params })

		const claims = await Promise.all(
			[1, 2, 3].map(() => device.send(api.claimSignInCode, { params })),
		)
		expect(claims.map(({ status }) => status).sort()).toEqual([200, 410, 410])
		expect(claims.find(({ status }) => status === 200).body.player.id).toBe(player.id)
		expect((await player.call(api.getSignInCode, { params })).status).toBe('consumed')
		expect(await statusOf(player, api.approveSignInCode, { params })).toBe(410)
		expect(await statusOf(await server.player(), api.getSignInCode, { params })).toBe(410)
	})

	test('is read whatever its case, spaces and dashes', async () => {
		const { player, params } = await pendingCode()
		const code = ` ${params.code.slice(0, 4)}-${params.code.slice(4)} `.toLowerCase()
		expect((await player.call(api.getSignInCode, { params: { code } })).code).toBe(params.code)
	})

	test('can be claimed only by the device that made it', async () => {
		const { player, device, params } = await pendingCode()
		await player.call(api.approveSignInCode, { params })
		expect(await statusOf(await server.device(), api.claimSignInCode, { params })).toBe(410)
		expect(await statusOf(device, api.claimSignInCode, { params })).toBe(200)
	})

	test('goes to one of two players who approve it at once', async () => {
		const { player, params } = await pendingCode()
		const rivals = [player, await server.player()]
		const statuses = await Promise.all(
			rivals.map((rival) => statusOf(rival, api.approveSignInCode, { params })),
		)
		expect(statuses.sort()).toEqual([200, 410])
	})

	test('that is denied, expired or unknown gets the same answer', async () => {
		const denied = await pendingCode()
		await denied.player.call(api.denySignInCode, denied)
		expect(await statusOf(denied.device, api.claimSignInCode, denied)).toBe(410)
		const { player, device, params } = await pendingCode()
		server.clock.advance(5 * MINUTE)
		expect(await statusOf(device, api.claimSignInCode, { params })).toBe(410)
		for (const code of [denied.params.code, params.code, 'ZZZZZZZZ', 'no\0pe']) {
			expect(await player.send(api.approveSignInCode, { params: { code } })).toEqual({
				status: 410,
				body: { code: 'code_invalid', message: 'This code is no longer valid' },
			})
		}
	})

	test('that was denied can still be read by the player who denied it, and by nobody else', async () => {
		const { player, params } = await pendingCode()
		await player.call(api.denySignInCode, { params })
		expect((await player.call(api.getSignInCode, { params })).status).toBe('denied')
		expect(await statusOf(await server.player(), api.getSignInCode, { params })).toBe(410)
	})

	test('can be withdrawn by its approver until the game has claimed it', async () => {
		const { player, device, params } = await pendingCode()
		expect(await statusOf(player, api.withdrawApproval, { params })).toBe(410)
		await player.call(api.approveSignInCode, { params })
		expect(await statusOf(await server.player(), api.withdrawApproval, { params })).toBe(410)
		expect((await player.call(api.withdrawApproval, { params })).status).toBe('expired')
		expect(await statusOf(device, api.claimSignInCode, { params })).toBe(410)

		const claimed = { params: await device.call(api.createSignInCode) }
		await player.call(api.approveSignInCode, claimed)
		await device.call(api.claimSignInCode, claimed)
		expect((await player.call(api.withdrawApproval, claimed)).status).toBe('consumed')
	})

	test('counts once among the 10 that a player may try in 10 minutes', async () => {
		const { player, params } = await pendingCode()
		await player.call(api.getSignInCode, { params })
		const guesses = await Promise.all(
			[...'ABCDEFGHJKLM'].map((letter) =>
				statusOf(player, api.getSignInCode, { params: { code: letter.repeat(8) } }),
			),
		)
		expect(guesses.sort()).toEqual([...Array(9).fill(410), 429, 429, 429])
		expect(await statusOf(player, api.approveSignInCode, { params })).toBe(200)
		server.clock.advance(10 * MINUTE)
		expect(await statusOf(player, api.getSignInCode, { params: { code: 'ZZZZZZZZ' } })).toBe(
			410,
		)
	})
})

test('only the operator registers an arcade device, at an arcade that exists', async () => {
	const body = {
		name: 'Cabinet',
		gameType: 'pad',
		locationType: 'arcade',
		arcadeId: await server.arcade(),
	}
	expect(await statusOf(server.gameKey, api.registerDevice, { body })).toBe(403)
	expect(
		await statusOf(server.operator, api.registerDevice, {
			body: { ...body, arcadeId: chart.id },
		}),
	).toBe(404)
	const home = { ...body, locationType: 'home', arcadeId: undefined }
	expect(await statusOf(server.gameKey, api.registerDevice, { body: home })).toBe(201)
})

describe('a play token', () => {
	test('opens nothing but the game routes', async () => {
		const game = await server.game(await server.player())
		expect(await statusOf(game, api.sendHeartbeat)).toBe(204)
		for (const route of [getMe, listPacks, api.createSignInCode])
			expect(await statusOf(game, route)).toBe(401)
	})

	test('ends from the game, from the phone, and when the next player signs in', async () => {
		const [player, next, device] = [
			await server.player(),
			await server.player(),
			await server.device(),
		]
		const endings = [
			(game) => game.call(api.signOutOfGame),
			async () => {
				const [params] = (await player.call(api.listGameSessions)).rows
				expect(await statusOf(next, api.endGameSession, { params })).toBe(404)
				await player.call(api.endGameSession, { params })
			},
			() => server.game(next, device),
		]
		const phone = await TestSocket.open(player)
		for (const end of endings) {
			const game = await server.game(player, device)
			await phone.next('games.changed')
			await end(game)
			await phone.next('games.changed')
			expect(await statusOf(game, api.sendHeartbeat)).toBe(401)
			expect((await player.call(api.listGameSessions)).rows).toEqual([])
		}
	})

	test('ends after 10 idle minutes at an arcade, where only a song counts as activity', async () => {
		const game = await server.game(
			await server.player(),
			await server.device({ arcadeId: await server.arcade() }),
		)
		server.clock.advance(9 * MINUTE)
		await game.call(api.sendHeartbeat, { body: { chartId: chart.id } })
		server.clock.advance(9 * MINUTE)
		await game.call(api.sendHeartbeat)
		server.clock.advance(MINUTE)
		expect(await statusOf(game, api.sendHeartbeat)).toBe(401)
	})

	test('ends after 30 idle days at home, and outlives a sign-out on the phone', async () => {
		const player = await server.player()
		const game = await server.game(player)
		await player.call(logOut)
		await server.passTime(29 * DAY)
		expect(await statusOf(game, api.sendHeartbeat)).toBe(204)
		server.clock.advance(DAY)
		expect(await statusOf(game, api.sendHeartbeat)).toBe(401)
	})
})
