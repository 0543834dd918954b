import ipaddr from 'ipaddr.js'

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/
const LOCAL_NAME = /^[a-z][a-z\d-]*$|\.(local|home\.arpa)$/
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal']

function isLocal(host: string): boolean {
	const bare = host.replace(/^\[|\]$/g, '')
	if (!ipaddr.IPv4.isValidFourPartDecimal(bare) && !ipaddr.IPv6.isValid(bare)) {
		return LOCAL_NAME.test(host)
	}
	return LOCAL_RANGES.includes(ipaddr.parse(bare).range())
}

export type ServerAddress =
	| { origin: string; problem?: undefined }
	| { origin?: undefined; problem: 'serverInvalid' | 'serverNeedsHttps' }

/**
 * Reads an address as people type or paste it. It is https, except on a local network, where no
 * certificate can be had. Android cannot allow plain HTTP for a range of addresses alone, so this
 * is what keeps it local: every address that the phone app uses must pass through here.
 */
export function readServerAddress(typed: string): ServerAddress {
	const tidy = typed.normalize('NFKC').trim().toLowerCase()
	const [, scheme, host, port = ''] = ADDRESS.exec(tidy) ?? []
	if (!host) return { problem: 'serverInvalid' }
	const local = isLocal(host)
	if (scheme === 'http' && !local) return { problem: 'serverNeedsHttps' }
	return { origin: `${scheme ?? (local ? 'http' : 'https')}://${host}${port}` }
}

export function serverLabel(origin: string): string {
	return origin.replace(/^https?:\/\//, '')
}
