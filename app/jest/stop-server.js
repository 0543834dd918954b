const { once } = require('node:events')
const { rm } = require('node:fs/promises')

module.exports = async function stopServers() {
	for (const { server, dataDir } of globalThis.testServers) {
		if (server.kill()) await once(server, 'exit')
		await rm(dataDir, { recursive: true })
	}
}
