import { serverOrigin } from './server-address'

test.each([
	['rhythm.example.com', 'https://rhythm.example.com'],
	[' HTTPS://Rhythm.Example.com/app/ ', 'https://rhythm.example.com'],
	['http://rhythm.example.com:8080', 'http://rhythm.example.com:8080'],
	['192.168.1.20:3000', 'http://192.168.1.20:3000'],
	['１９２.１６８.１.２０：３０００', 'http://192.168.1.20:3000'],
	['studio.local', 'http://studio.local'],
	['[::1]:3000', 'http://[::1]:3000'],
])('reads %s as %s', (typed, origin) => {
	expect(serverOrigin(typed)).toBe(origin)
})

test.each(['', 'two words', 'ftp://example.com', 'name@example.com'])('refuses "%s"', (typed) => {
	expect(serverOrigin(typed)).toBeUndefined()
})
