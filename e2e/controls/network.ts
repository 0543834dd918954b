import type { Page } from '@playwright/test'
import type { Route } from '@rhythm/core/contract/route'

/** What the app sends by itself. */
const UNPROMPTED = /\/me\/alerts\/seen$|\/devices\/push$|\/auth\/logout$/

type Sent = Route | 'message.send'

export function nameOf(sent: Sent): string {
	return typeof sent === 'string' ? sent : `${sent.method} ${sent.path}`
}

function isCallOf(sent: Sent, method: string, url: string): boolean {
	if (typeof sent === 'string' || sent.method !== method) return false
	return new RegExp(`^${sent.path.replace(/:\w+/g, '[^/]+')}$`).test(new URL(url).pathname)
}

/** Stands between an app and its server: it notes each write, and can lose one answer. */
export class Network {
	/** What was sent since `expect`: the expected request, and any other write. */
	sent: string[] = []
	/** Whether an answer has been lost since `expect`. */
	lost = false
	private expected: Sent = 'message.send'
	private losing = false

	expect(sent: Sent, { loseAnswer }: { loseAnswer: boolean }): void {
		Object.assign(this, { sent: [], lost: false, expected: sent, losing: loseAnswer })
	}

	private losesAnswer(): boolean {
		if (!this.losing || this.lost) return false
		return (this.lost = true)
	}

	/** Call it before the page loads. */
	async attach(app: Page): Promise<void> {
		app.on('request', (request) => {
			const [method, url] = [request.method(), request.url()]
			if (isCallOf(this.expected, method, url)) this.sent.push(nameOf(this.expected))
			else if (method !== 'GET' && !UNPROMPTED.test(url)) this.sent.push(`${method} ${url}`)
		})

		// Playwright's own routing cannot pass a file on and then drop the answer.
		const devTools = await app.context().newCDPSession(app)
		await devTools.send('Fetch.enable', {
			patterns: [{ resourceType: 'XHR', requestStage: 'Response' }],
		})
		devTools.on('Fetch.requestPaused', ({ requestId, request: { method, url } }) => {
			const answered =
				isCallOf(this.expected, method, url) && this.losesAnswer()
					? devTools.send('Fetch.failRequest', {
							requestId,
							errorReason: 'ConnectionReset',
						})
					: devTools.send('Fetch.continueRequest', { requestId })
			// The app may have cancelled the request meanwhile.
			answered.catch(() => undefined)
		})

		await app.routeWebSocket(/./, (socket) => {
			const server = socket.connectToServer()
			socket.onMessage((frame) => {
				if (frame.includes('"message.send"')) this.sent.push('message.send')
				server.send(frame)
			})
			server.onMessage((frame) => {
				const isAnswer = this.expected === 'message.send' && frame.includes('"message.new"')
				if (isAnswer && this.losesAnswer()) void socket.close()
				else socket.send(frame)
			})
		})
	}
}
