const { spawn } = require('node:child_process')
const { randomUUID } = require('node:crypto')
const { mkdtempSync } = require('node:fs')
const { tmpdir } = require('node:os')
const path = require('node:path')
const { createInterface } = require('node:readline')

async function startServer(platform) {
	const dataDir = mkdtempSync(path.join(tmpdir(), 'rhythm-jest-'))
	const { PATH, OPERATOR_TOKEN, GAME_KEY } = process.env

	const server = spawn(process.execPath, ['--import=tsx', 'server/src/cli/main.ts', 'serve'], {
		cwd: path.join(__dirname, '../..'),
		env: { PATH, OPERATOR_TOKEN, GAME_KEY, PORT: '0', DATA_DIR: dataDir, FLOOD_LIMITS: 'off' },
		stdio: ['ignore', 'pipe', 'inherit'],
	})
	globalThis.testServers.push({ server, dataDir })

	process.env[`SERVER_URL_${platform}`] = await new Promise((resolve, reject) => {
		server.once('exit', (status) =>
			reject(new Error(`The server exited with status ${status}.`)),
		)
		createInterface(server.stdout).on('line', (line) => {
			const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? []
			if (address) resolve(address)
		})
	})
}

/**
 * One real server for each platform, since a test that runs as both takes the same names twice.
 * Jest's workers inherit the settings made here.
 */
module.exports = async function startServers() {
	Object.assign(process.env, { OPERATOR_TOKEN: randomUUID(), GAME_KEY: randomUUID() })
	globalThis.testServers = []
	await Promise.all(['ios', 'android'].map(startServer))
}
