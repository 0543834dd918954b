import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import TurboImage from 'react-native-turbo-image'

/** Fills its parent. It stays on the phone's disk, so that it shows offline too. */
export function CachedImage({ uri }: { uri: string }): ReactElement {
	return (
		<TurboImage
			source={{ uri }}
			style={StyleSheet.absoluteFill}
			resizeMode='cover'
			cachePolicy='dataCache'
		/>
	)
}
