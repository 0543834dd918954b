import { isIPv6 } from 'node:net'

const ANY_ADDRESS = ['0.0.0.0', '::']

/** How this machine reaches a server that listens on the host and port. */
export function localUrl(host: string, port: number): string {
	if (ANY_ADDRESS.includes(host)) return localUrl('127.0.0.1', port)
	return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`
}
