import { Presets } from 'react-native-pulsar'

type Haptic = 'selection' | 'impactMedium' | 'notificationSuccess' | 'notificationError'

export function playHaptic(haptic: Haptic): void {
	Presets.System[haptic]()
}
