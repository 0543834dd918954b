const { once } = require('node:events')
const { rm } = require('node:fs/promises')

module.exports = async function stopServer() {
	const { server, dataDir } = globalThis.testServer
	if (server.kill()) await once(server, 'exit')
	await rm(dataDir, { recursive: true })
}
