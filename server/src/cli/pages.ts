import { join } from 'node:path'
import helmet from '@fastify/helmet'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const SELF = "'self'"
const NONE = "'none'"

const PAGE_POLICY = {
	defaultSrc: [SELF],
	// The scanner reads codes with WebAssembly.
	scriptSrc: [SELF, "'wasm-unsafe-eval'"],
	// React Native for Web writes its styles at run time.
	styleSrc: [SELF, "'unsafe-inline'"],
	imgSrc: [SELF, 'data:', 'blob:'],
	objectSrc: [NONE],
	baseUri: [NONE],
	formAction: [SELF],
	frameAncestors: [NONE],
}

/** Serves the build in `builds/<page>` at `/<page>/`. */
export async function servePage(app: FastifyInstance, builds: string, page: string): Promise<void> {
	await app.register(async (scope) => {
		scope.addHook('onRequest', (_, reply, done) => {
			// The API's policy, which allows nothing, would override Helmet's.
			reply.removeHeader('content-security-policy')
			done()
		})
		await scope.register(helmet, {
			// The pages must also work over plain HTTP, so what concerns TLS is left to the proxy.
			contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
			strictTransportSecurity: false,
			xFrameOptions: { action: 'deny' },
		})
		await scope.register(fastifyStatic, {
			root: join(builds, page),
			prefix: `/${page}`,
			redirect: true,
			decorateReply: false,
		})
	})
}

export async function serveApp(app: FastifyInstance, builds: string): Promise<void> {
	await servePage(app, builds, 'app')
	app.get('/', (_, reply) => reply.redirect('/app/'))
}
