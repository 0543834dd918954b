import { Platform } from 'react-native'
import { links } from '../../jest/stand-ins/links'
import { openDirections } from './directions'

test('directions go to the system’s own scheme', async () => {
	await openDirections({ name: 'Pier & Co (2F)', lat: 50.82, lng: -0.14 })
	expect(links.opened).toEqual([
		Platform.select({
			ios: 'maps://?daddr=50.820000,-0.140000',
			android: 'geo:50.820000,-0.140000?q=50.820000,-0.140000(Pier%20%26%20Co%202F)',
		}),
	])
})
