import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { getMe } from '@rhythm/core/contract/accounts'
import { getHealth } from '@rhythm/core/contract/server-info'
import { expect, onTestFinished, test } from 'vitest'
import { useRig } from './rig'

const rig = await useRig()

/** While it is paused it accepts connections and passes nothing on, as a stalled network does. */
async function pausableProxy(databaseUrl) {
	const target = new URL(databaseUrl)
	const sockets = new Set()
	let paused = false
	const server = createServer((near) => {
		const far = connect(Number(target.port), target.hostname)
		for (const [from, to] of [
			[near, far],
			[far, near],
		]) {
			sockets.add(from)
			from.on('data', (chunk) => to.write(chunk)).on('error', () => undefined)
			from.on('close', () => to.destroy())
			if (paused) from.pause()
		}
	})
	await once(server.listen(0, '127.0.0.1'), 'listening')
	onTestFinished(() => {
		server.close()
		for (const socket of sockets) socket.destroy()
	})
	const url = Object.assign(new URL(databaseUrl), { port: server.address().port }).href
	function setPaused(value) {
		paused = value
		for (const socket of sockets) socket[paused ? 'pause' : 'resume']()
	}
	return { url, setPaused }
}

test('a silent PostgreSQL gives 503, recovers, and does not hold up SIGTERM', async () => {
	const settings = await rig.storage('postgres')
	const proxy = await pausableProxy(settings.DATABASE_URL)
	const server = await rig.serve({ ...settings, DATABASE_URL: proxy.url })
	const player = await server.player()

	proxy.setPaused(true)
	const outcomes = await Promise.all([player.send(getHealth), player.send(getMe)])
	expect(outcomes.map(({ status }) => status)).toEqual([503, 503])
	proxy.setPaused(false)
	await expect.poll(async () => (await player.send(getMe)).status).toBe(200)

	proxy.setPaused(true)
	expect(await server.end('SIGTERM')).toBe(0)
})

test('a sender who stops half way is cut off, with or without a token', async () => {
	const server = await rig.serve(await rig.storage('postgres'))
	const answers = ['/auth/login', '/friends', '/packs'].map(async (path) => {
		const socket = connect(Number(server.env.PORT), '127.0.0.1').on('error', () => undefined)
		socket.write(`POST ${path} HTTP/1.1\r\nHost: x\r\nContent-Length: 5000\r\n\r\n{"a":`)
		// A trickle must not keep it open either.
		const trickle = setInterval(() => socket.write(' '), 1000)
		let answer = ''
		socket.on('data', (chunk) => (answer += chunk))
		await new Promise((resolve) => socket.on('close', resolve))
		clearInterval(trickle)
		return answer.slice(9, 12)
	})
	expect(await Promise.all(answers)).toEqual(['', '401', '401'])
})
