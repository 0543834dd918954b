import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

jest.unmock('@sentry/react-native')
// Loading Sentry starts an interval, which a real clock would keep running after the tests.
jest.useFakeTimers()
const { addBreadcrumb, close, getClient, setExtra, setUser } =
	jest.requireActual('@sentry/react-native')
const { reportCrash, startCrashReports } = jest.requireActual('./crash-reports')
jest.useRealTimers()

// A development build would first ask Metro to read the stack.
Object.assign(globalThis, { __DEV__: false })

test('stays off without a DSN', () => {
	delete process.env.SENTRY_DSN
	startCrashReports()
	expect(getClient()).toBeUndefined()
})

test('sends the type and stack of an error, and nothing that a player wrote or opened', async () => {
	const sentry = createServer().listen(0, '127.0.0.1')
	await once(sentry, 'listening')
	process.env.SENTRY_DSN = `http://key@127.0.0.1:${(sentry.address() as AddressInfo).port}/1`
	startCrashReports()

	setUser({ email: 'private@example.com' })
	setExtra('draft', 'private draft')
	addBreadcrumb({ category: 'xhr', data: { url: 'wss://example.com/ws?token=private' } })
	reportCrash(new RangeError('private message', { cause: new Error('private cause') }))

	const [request, response] = await once(sentry, 'request')
	const envelope = await text(request)
	response.setHeader('connection', 'close').end()
	await close()
	sentry.close()

	expect(envelope).toContain('"type":"RangeError"')
	expect(envelope).toContain('"lineno"')
	expect(envelope).not.toContain('private')
})
