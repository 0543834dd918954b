import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'

export function CachedImage({ uri }: { uri: string }): ReactElement {
	return <Image source={{ uri }} style={StyleSheet.absoluteFill} resizeMode='cover' />
}
