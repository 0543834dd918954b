// Packs the project, installs the tarball outside the checkout, and uses its command there.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { register } from '@rhythm/core/contract/accounts'
import { sharePack } from '@rhythm/core/contract/pack-sharing'
import { startListener } from '../bench/frame/processes'
import { ApiClient } from '../server/src/cli/api-client'
import { coverPng, packZip } from '../server/test/pack-files'

const BUILD_TOOLS =
	/node_modules\/(@?react|@babel|metro|hermes|@?jest|vite|@?esbuild|tsx$|typescript$|@rhythm\/)/

const folder = mkdtempSync(join(tmpdir(), 'rhythm-package-'))
const command = join(folder, 'node_modules/.bin/rhythm-companion')
const env = { PATH: process.env.PATH, DATA_DIR: join(folder, 'data'), LOG_LEVEL: 'warn' }

function npm(...args: string[]): string {
	return execFileSync('npm', args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] })
}

function install(): void {
	const packed = npm('pack', '--silent', `--pack-destination=${folder}`).trim()
	// From here on, no path may lead back to the checkout.
	process.chdir(folder)
	writeFileSync('package.json', '{}')
	npm(
		'install',
		`--prefix=${folder}`,
		'--prefer-offline',
		'--no-audit',
		'--no-fund',
		`./${packed}`,
	)

	const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
		packages: object
	}
	const tools = Object.keys(packages).filter((path) => BUILD_TOOLS.test(path))
	assert.deepEqual(tools, [], 'Build tools are installed with the package')
}

async function download(url: string | URL, type: RegExp): Promise<string> {
	const response = await fetch(url)
	assert.equal(response.status, 200, `${String(url)} answered ${response.status}`)
	assert.match(response.headers.get('content-type') ?? '', type)
	return response.text()
}

async function serve(): Promise<void> {
	const { url, stop } = await startListener([command, 'serve'], env)
	const email = 'mika@example.com'
	const { token } = await new ApiClient(url).call(register, {
		body: {
			email,
			password: 'four on the floor',
			displayName: 'Mika',
			country: 'JP',
			region: 'JP-13',
		},
	})
	const pack = await new ApiClient(url, token).upload(sharePack, {
		title: 'Packed',
		description: 'From the installed package.',
		cover: new Blob([new Uint8Array(await coverPng())]),
		archive: new Blob([new Uint8Array(await packZip())]),
	})
	assert.equal(pack.songCount, 1)
	assert.equal(typeof pack.coverUrl, 'string')

	const printed = execFileSync(command, ['grant-moderator', email, '--url', url], { env })
	assert.match(String(printed), /Mika .* is now a moderator/)
	await stop()
}

async function demo(): Promise<void> {
	const { url, stop } = await startListener([command, 'demo'], env)
	for (const page of [`${url}/app/`, `${url}/game/`]) {
		const [, script] = /<script[^>]+src="([^"]+)"/.exec(await download(page, /html/)) ?? []
		assert(script, `${page} loads no script`)
		await download(new URL(script, page), /javascript/)
	}
	await stop()
}

install()
await serve()
await demo()
console.log('The package installs, and its serve, demo and operator commands work.')
// A failure leaves the folder to be looked at.
rmSync(folder, { recursive: true })
