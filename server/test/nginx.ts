import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { connect } from 'node:net'
import { join } from 'node:path'
import getPort from 'get-port'
import { vi } from 'vitest'

const EXAMPLE = join(import.meta.dirname, '../../docs/nginx.conf')
const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']

export interface Nginx {
	url: string
	/** Its self-signed certificate. */
	ca: string
	stop: () => Promise<void>
}

/** Runs the documented config on loopback. Only its addresses and folders are changed. */
export async function startNginx(folder: string, servers: [string, string]): Promise<Nginx> {
	const certificate = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1
		-subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`
	execFileSync('openssl', certificate.split(/\s+/), { cwd: folder, stdio: 'pipe' })

	const port = await getPort({ host: '127.0.0.1' })
	let site = await readFile(EXAMPLE, 'utf8')
	for (const [documented, local] of Object.entries({
		'10.0.0.11:3000': new URL(servers[0]).host,
		'10.0.0.12:3000': new URL(servers[1]).host,
		'listen 443': `listen 127.0.0.1:${port}`,
		'/etc/ssl/rhythm': folder,
		'/var/log/nginx': folder,
	})) {
		assert(site.includes(documented), `The example no longer has ${documented}`)
		site = site.replaceAll(documented, local)
	}
	await writeFile(
		join(folder, 'nginx.conf'),
		`daemon off; master_process off; pid nginx.pid; events {}
		http { access_log off; ${TEMPORARY.map((kind) => `${kind}_temp_path ${kind};`).join(' ')}
		${site} }`,
	)

	const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
		// Debian keeps it off an ordinary user's PATH.
		env: { PATH: `${process.env.PATH}:/usr/sbin` },
		stdio: 'inherit',
	})
	await once(nginx, 'spawn')
	const exited = once(nginx, 'exit')
	const stop = async (): Promise<void> => {
		nginx.kill()
		await exited
	}
	await vi.waitFor(() => once(connect(port, '127.0.0.1').end(), 'connect'), 10_000)
	const ca = await readFile(join(folder, 'fullchain.pem'), 'utf8')
	return { url: `https://127.0.0.1:${port}`, ca, stop }
}
