import type { BrowserContext } from '@playwright/test'

const isElsewhere = (url: URL): boolean =>
	/^(http|ws)s?:$/.test(url.protocol) && url.hostname !== '127.0.0.1'

/** Notes what no page may do: throw without catching, or call any host but this machine. */
export async function guardPages(context: BrowserContext, faults: string[]): Promise<void> {
	context.on('weberror', (thrown) => faults.push(`Uncaught: ${thrown.error().stack}`))
	await context.route(isElsewhere, (route) => {
		faults.push(`Request to another host: ${route.request().url()}`)
		return route.abort()
	})
	context.on('page', (page) =>
		page.on('websocket', (socket) => {
			if (isElsewhere(new URL(socket.url()))) {
				faults.push(`Socket to another host: ${socket.url()}`)
			}
		}),
	)
}
