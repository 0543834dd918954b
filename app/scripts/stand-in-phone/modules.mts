import type { Platform } from '../run.mts'
import { idle, withConstants } from './idle.mts'
import { WINDOW } from './screen.mts'

const resolving = (value?: unknown) => (): Promise<unknown> => Promise.resolve(value)
const answering = (value: unknown) => (answer: (value: unknown) => void) => answer(value)

const BY_PLATFORM: Record<Platform, Record<string, object>> = {
	ios: {
		PlatformConstants: withConstants({
			osVersion: '26.0',
			interfaceIdiom: 'phone',
			reactNativeVersion: { major: 0, minor: 86, patch: 3 },
		}),
		AccessibilityManager: idle(),
		KeyboardObserver: idle(),
		NativeAnimatedTurboModule: idle(),
	},
	android: {
		PlatformConstants: withConstants({
			Version: 36,
			Release: '16',
			reactNativeVersion: { major: 0, minor: 86, patch: 3 },
		}),
		AccessibilityInfo: idle(),
		DeviceEventManager: idle(),
		NativeAnimatedModule: idle(),
		SoundManager: idle(),
	},
}

/** The native modules that only have to exist, or to give a fixed answer. */
export function fixedModules(platform: Platform): Record<string, object> {
	return {
		...BY_PLATFORM[platform],
		Appearance: idle({ getColorScheme: () => 'dark' }),
		AppState: withConstants(
			{ initialAppState: 'active' },
			{ getCurrentAppState: answering({ app_state: 'active' }) },
		),
		DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
		ImageLoader: idle(),
		NativeMicrotasksCxx: { queueMicrotask },
		NativeReactNativeFeatureFlagsCxx: idle(),
		SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
		StatusBarManager: withConstants({ HEIGHT: 47 }),

		ImagePicker: idle(),
		ReactNativeBlobUtil: withConstants({}),
		ReanimatedModule: idle({ installTurboModule: () => true }),
		RNCNetInfo: idle({ getCurrentState: resolving({ type: 'wifi', isConnected: true }) }),
		RNCSafeAreaContext: withConstants({}),
		RNDocumentPicker: idle(),
		RNGestureHandlerModule: idle({}, () => true),
		RNLocalize: idle({
			getLocales: () => [{ languageCode: 'en', countryCode: 'US', languageTag: 'en-US' }],
			getCountry: () => 'US',
		}),
		RNPulsar: idle(),
		RNSModule: idle(),
		WorkletsModule: idle(),
	}
}

function createStorage(): object {
	const values = new Map<string, string>()
	return idle({
		getString: (key: string) => values.get(key),
		set: (key: string, value: string) => values.set(key, value),
		remove: (key: string) => values.delete(key),
		getAllKeys: () => [...values.keys()],
		clearAll: () => values.clear(),
	})
}

/** The native objects that libraries ask Nitro for. This phone has no camera. */
export function nitroObjects(platform: Platform): Record<string, object> {
	return {
		MMKVFactory: idle({ createMMKV: createStorage }),
		MMKVPlatformContext: idle(),
		FrameConverter: idle(),
		CameraFactory: idle({ createDeviceFactory: resolving(idle({ cameraDevices: [] })) }),
		...(platform === 'android' && { BarcodeScannerFactory: idle() }),
	}
}
