import { Linking, Platform } from 'react-native'
import { openDirections } from './directions'

test.each([
	['ios', 'maps://?daddr=50.820000,-0.140000'],
	['android', 'geo:50.820000,-0.140000?q=50.820000,-0.140000(Pier%20%26%20Co%202F)'],
])('on %s, directions go to the system’s own scheme', async (system, url) => {
	const replaced = jest.replaceProperty(Platform, 'OS', system)
	await openDirections({ name: 'Pier & Co (2F)', lat: 50.82, lng: -0.14 })
	replaced.restore()
	expect(Linking.openURL).toHaveBeenLastCalledWith(url)
})
