const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/
const LOCAL_HOST = /^(localhost|[\d.]+|\[.*\]|.*\.local)(:\d+)?$/

/**
 * The origin of an address as people type or paste it. With no scheme it is https, except on a
 * local network, where no certificate can be had.
 */
export function serverOrigin(typed: string): string | undefined {
	const [, scheme, host] = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? []
	if (!host) return undefined
	return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}`
}

export function serverLabel(origin: string): string {
	return origin.replace(/^https?:\/\//, '')
}
