import '@rhythm/core/contract/route'

// The builds strip each route to its method, path and access, so the types do too.
declare module '@rhythm/core/contract/route' {
	interface BuildSettings {
		bareRoutes: true
	}
}
