import { guardPages } from './support/page-guard'
import { expect, test } from './support/test'

test('the guard notes an uncaught error, and stops a request to another host', async ({
	server,
	browser,
}) => {
	// The page's own policy would stop the request before the guard saw it.
	const context = await browser.newContext({ bypassCSP: true })
	const faults = []
	await guardPages(context, faults)
	const page = await context.newPage()
	await page.goto(`${server.url}/game/`)
	// The same server, under a name that the guard does not allow.
	const elsewhere = `${server.url.replace('127.0.0.1', 'localhost')}/health`
	await page.evaluate((url) => void fetch(url), elsewhere)
	await expect
		.poll(() => faults)
		.toEqual([
			`Request to another host: ${elsewhere}`,
			expect.stringContaining('Failed to fetch'),
		])
	await context.close()
})
