import type { FastifyInstance } from 'fastify'
import { SECOND } from '#platform/clock'

/** Docker kills a process 10 seconds after it asks it to stop. */
const PATIENCE = 8 * SECOND
const REAP_INTERVAL = SECOND / 20
const GOING_AWAY = 1001

/** Stops listening, closes the sockets, and gives the requests under way a while to finish. */
export async function drain(app: FastifyInstance): Promise<void> {
	const { clients } = app.websocketServer
	for (const socket of clients) socket.close(GOING_AWAY, 'server stopping')
	// Node closes only the connections that are idle now. The rest would be kept alive for minutes.
	const reaping = setInterval(() => app.server.closeIdleConnections(), REAP_INTERVAL)
	const deadline = setTimeout(() => {
		app.log.warn('connections that did not finish in time were cut off')
		app.server.closeAllConnections()
		for (const socket of clients) socket.terminate()
	}, PATIENCE)
	try {
		await app.close()
	} finally {
		clearInterval(reaping)
		clearTimeout(deadline)
	}
}
