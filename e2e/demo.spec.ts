import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { logIn, oneTimeSignIn } from '@rhythm/core/contract/accounts'
import { listFriends } from '@rhythm/core/contract/friends'
import { getRankings } from '@rhythm/core/contract/rankings'
import { listReports } from '@rhythm/core/contract/reports'
import { Client } from '../server/test/client'
import { switchOn } from './support/game'
import { expect, test as base } from './support/test'

const test = base.extend({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	async dataDir({}, provide) {
		const folder = mkdtempSync(join(tmpdir(), 'rhythm-demo-'))
		await provide(folder)
		rmSync(folder, { recursive: true })
	},

	/** Runs a command of the bundle, as `npm start` does, until it prints its address. */
	async start({ dataDir }, provide) {
		const stops = []
		await provide(async (command) => {
			const child = spawn(process.execPath, ['dist/cli.js', command], {
				env: { DATA_DIR: dataDir, PORT: '0' },
				stdio: ['ignore', 'pipe', 'inherit'],
			})
			const exited = once(child, 'exit')
			const stop = () => (child.kill(), exited)
			stops.push(stop)
			let output = ''
			child.stdout.on('data', (chunk) => (output += chunk))
			const url = () => /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0]
			await expect.poll(url, { timeout: 120_000 }).toBeDefined()
			return { url: url(), output: () => output, stop }
		})
		await Promise.all(stops.map((stop) => stop()))
	},
})

function signInsOf(demo) {
	const lines = demo.output().matchAll(/(\S+@example\.com) +password (\S+)/g)
	return [...lines].map(([, email, password]) => ({ email, password }))
}

test('the demo serves a living world, and the same one next time', async ({
	start,
	dataDir,
	newPage,
}) => {
	test.slow()
	const demo = await start('demo')
	const guest = new Client(demo.url)
	const [asPlayer, asModerator] = signInsOf(demo)
	const moderator = new Client(demo.url, (await guest.call(logIn, { body: asModerator })).token)
	expect((await moderator.call(listReports)).rows).toHaveLength(3)

	const player = new Client(demo.url, (await guest.call(logIn, { body: asPlayer })).token)
	const { total, me } = await player.call(getRankings)
	expect(total).toBe(3000)
	expect(me.rank).not.toBeNull()
	expect((await player.call(listFriends)).incoming).not.toEqual([])
	await expect
		.poll(async () => (await player.call(listFriends)).friends.some((friend) => friend.playing))
		.toBe(true)

	await guest.call(oneTimeSignIn, { body: { email: asPlayer.email } })
	await expect.poll(demo.output).toMatch(/player@example\.com: Your code is \d{8}/)

	const page = await newPage({ baseURL: demo.url })
	await page.goto('/')
	await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible()
	await page.goto('/game/')
	expect(await switchOn(page, 'Touch', 'Arcade')).toHaveLength(8)
	const config = await (await page.request.get('/game/config.json')).text()
	expect(config).not.toContain(readFileSync(join(dataDir, 'demo/operator-token'), 'utf8').trim())
	await page.close()

	expect(await demo.stop()).toEqual([0, null])
	expect(readdirSync(dataDir)).toEqual(['demo'])
	expect(signInsOf(await start('demo'))).toEqual([asPlayer, asModerator])
})

test('serve has no stand-in and offers no printed codes', async ({ start }) => {
	const { url } = await start('serve')
	for (const path of ['/game/', '/game/config.json']) {
		expect((await fetch(url + path)).status).toBe(404)
	}
	const asked = await new Client(url).send(oneTimeSignIn, { body: { email: 'a@example.com' } })
	expect(asked.body.code).toBe('codes_unavailable')
})
