import { Linking, Platform } from 'react-native'

interface Destination {
	name: string
	lat: number
	lng: number
}

/** Hands a place to the phone's own maps app. It rejects if there is none. */
export async function openDirections({ name, lat, lng }: Destination): Promise<void> {
	const point = `${lat.toFixed(6)},${lng.toFixed(6)}`
	// Brackets end the label of a `geo:` link, even when they are escaped.
	const label = encodeURIComponent(name.replace(/[()]/g, ''))
	await Linking.openURL(
		Platform.OS === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}(${label})`,
	)
}
