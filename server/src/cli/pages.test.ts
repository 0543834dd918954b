import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { newFolder, removeScratch } from '#test/backups'
import { useServer } from '#test/use-server'
import { serveApp } from './pages'

afterAll(removeScratch)

const builds = await newFolder()
for (const page of ['app', 'game']) {
	await mkdir(join(builds, page))
	await writeFile(join(builds, page, 'index.html'), page)
}
const server = await useServer({ extend: (app) => serveApp(app, builds) })

test.each(['/health', '/me', '/nowhere'])(
	'%s may not be run, framed, sniffed or kept',
	async (path) => {
		const { headers } = await fetch(server.url + path)
		expect(headers.get('content-security-policy')).toBe(
			"default-src 'none'; frame-ancestors 'none'",
		)
		expect(headers.get('x-content-type-options')).toBe('nosniff')
		expect(headers.get('cache-control')).toBe('no-store')
	},
)

test('the root leads to the app, which may load only from its own server, also without TLS', async () => {
	const response = await fetch(server.url)
	expect(await response.text()).toBe('app')
	const policy = response.headers.get('content-security-policy').split(';')
	expect(policy).toContain("default-src 'self'")
	expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'")
	expect(policy).toContain("frame-ancestors 'none'")
	expect(policy).not.toContain('upgrade-insecure-requests')
	expect(response.headers.get('strict-transport-security')).toBeNull()
	expect(response.headers.get('cache-control')).not.toContain('no-store')
})

test('a real server has no game stand-in', async () => {
	expect((await fetch(`${server.url}/game/`)).status).toBe(404)
})
