import { afterAll } from 'vitest'
import { TestServer, type TestServerOptions } from './server'

/** One server for a test file: `const server = await useServer()` at its top. */
export async function useServer(options?: TestServerOptions): Promise<TestServer> {
	const server = await TestServer.start(options)
	afterAll(() => server.stop())
	return server
}
