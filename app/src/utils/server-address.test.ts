import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { readServerAddress } from './server-address'

test.each([
	['rhythm.example.com', 'https://rhythm.example.com'],
	[' HTTPS://Rhythm.Example.com/app/ ', 'https://rhythm.example.com'],
	['192.168.1.20:3000', 'http://192.168.1.20:3000'],
	['１９２.１６８.１.２０：３０００', 'http://192.168.1.20:3000'],
	['http://10.0.2.2:3000', 'http://10.0.2.2:3000'],
	['172.31.0.4', 'http://172.31.0.4'],
	['https://192.168.1.20', 'https://192.168.1.20'],
	['203.0.113.7', 'https://203.0.113.7'],
	['studio.local', 'http://studio.local'],
	['studio.home.arpa:3000', 'http://studio.home.arpa:3000'],
	['studio:3000', 'http://studio:3000'],
	['[::1]:3000', 'http://[::1]:3000'],
	['[fd12::5]', 'http://[fd12::5]'],
	['[2001:db8::5]', 'https://[2001:db8::5]'],
])('reads %s as %s', (typed, origin) => {
	expect(readServerAddress(typed)).toEqual({ origin })
})

test.each(['', 'two words', 'ftp://example.com', 'name@example.com'])('refuses "%s"', (typed) => {
	expect(readServerAddress(typed)).toEqual({ problem: 'serverInvalid' })
})

test.each([
	'rhythm.example.com:8080',
	'203.0.113.7',
	'172.32.0.4',
	'192.168.1.20.example.com',
	'studio.local.example.com',
	'3405803783',
	'010.0.0.1',
	'[2001:db8::5]',
])('refuses plain HTTP to %s', (host) => {
	expect(readServerAddress(`http://${host}`)).toEqual({ problem: 'serverNeedsHttps' })
})

test('both phones let through the plain HTTP that is chosen here', () => {
	const read = (path) => readFileSync(join(__dirname, '../..', path), 'utf8')
	expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
		'usesCleartextTraffic="true"',
	)
	const plist = read('ios/RhythmCompanion/Info.plist').replace(/\s/g, '')
	expect(plist).toContain('<key>NSAllowsLocalNetworking</key><true/>')
	expect(plist).toContain(
		'<key>home.arpa</key><dict><key>NSExceptionAllowsInsecureHTTPLoads</key><true/>',
	)
})
