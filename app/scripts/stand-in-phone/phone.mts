import { readFileSync } from 'node:fs'
import vm from 'node:vm'
import { inPackage, type Platform } from '../run.mts'
import { idle } from './idle.mts'
import { fixedModules, nitroObjects } from './modules.mts'
import { networkModules, type Emit } from './network.mts'
import { Screen } from './screen.mts'

/** Of Intl, Hermes has only these. */
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales']
const WARNING_LEVEL = 2
/** What the interop layer tells of the views that have no codegen. */
const LEGACY_VIEWS = { TurboImageView: { NativeProps: { source: 'Map' }, Commands: {} } }

const nitro = JSON.parse(
	readFileSync(inPackage('react-native-nitro-modules', 'package.json'), 'utf8'),
) as { version: string }

function timers(poweredOff: AbortSignal): object {
	const unlessOff = (run: () => void) => (): void => {
		if (!poweredOff.aborted) run()
	}
	// A phone's timers are numbers, and none of them may keep this process alive.
	const after = (run: () => void, ms?: number): number =>
		Number(setTimeout(unlessOff(run), ms).unref())
	return {
		setTimeout: after,
		setInterval: (run: () => void, ms: number) =>
			Number(setInterval(unlessOff(run), ms).unref()),
		requestAnimationFrame: (run: (now: number) => void) =>
			after(() => run(performance.now()), 16),
		clearTimeout,
		clearInterval,
		cancelAnimationFrame: clearTimeout,
	}
}

/**
 * Runs a release bundle in an empty JavaScript realm, which holds only what a phone's native side
 * puts there. Nothing in the bundle is replaced. The UI thread is absent, so no animation moves.
 */
export class Phone {
	readonly screen = new Screen()
	/** Every warning, logged error and uncaught exception. */
	readonly complaints: string[] = []
	/** What the app has handed to Sentry's native side to send. */
	readonly crashReports: string[] = []
	readonly #power = new AbortController()
	readonly #realm: vm.Context
	#link: string | null = null
	#rootTag = 0

	constructor(platform: Platform, server: string) {
		const callables = new Map<string, () => { emit: Emit }>()
		const emit: Emit = (event, payload) => {
			if (!this.#power.signal.aborted)
				callables.get('RCTDeviceEventEmitter')?.().emit(event, payload)
		}
		const modules: Record<string, object> = {
			...fixedModules(platform),
			...networkModules(platform, server, emit, this.#power.signal),
			[platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: idle({
				getInitialURL: () => Promise.resolve(this.#link),
			}),
			NativeDOMCxx: this.screen.dom,
			ExceptionsManager: idle({
				reportException: ({ message }: { message: string }) =>
					this.complaints.push(message),
			}),
			RNSentry: this.#sentry(),
		}
		const objects = nitroObjects(platform)

		this.#realm = vm.createContext({
			...timers(this.#power.signal),
			...{ TextEncoder, atob, btoa },
			HermesInternal: idle({ hasPromise: () => true, getRuntimeProperties: () => ({}) }),
			RN$Bridgeless: true,
			RN$registerCallableModule: callables.set.bind(callables),
			nativeModuleProxy: modules,
			nativeFabricUIManager: this.screen.fabric,
			nativePerformanceNow: () => performance.now(),
			nativeLoggingHook: (text: string, level: number) => {
				if (level >= WARNING_LEVEL) this.complaints.push(text)
			},
			RN$LegacyInterop_UIManager_getConstants: () => LEGACY_VIEWS,
			__nativeComponentRegistry__hasComponent: () => true,
			__workletsModuleProxy: idle({}, () => ({})),
			__reanimatedModuleProxy: idle(),
			NitroModulesProxy: idle({
				version: nitro.version,
				box: (object: object) => ({ unbox: () => object }),
				createHybridObject(name: string): object {
					if (!objects[name])
						throw new Error(`No native object is registered as ${name}.`)
					return objects[name]
				},
			}),
		})
		this.evaluate(`
			delete globalThis.WebAssembly
			delete globalThis.console
			for (const name of Object.getOwnPropertyNames(Intl))
				if (!${JSON.stringify(HERMES_INTL)}.includes(name)) delete Intl[name]`)
	}

	#sentry(): object {
		const captureEnvelope = (base64: string): Promise<boolean> => {
			this.crashReports.push(Buffer.from(base64, 'base64').toString())
			return Promise.resolve(true)
		}
		return idle({ captureEnvelope, initNativeSdk: () => Promise.resolve(true) }, () =>
			Promise.resolve(null),
		)
	}

	evaluate(code: string, filename?: string): void {
		vm.runInContext(code, this.#realm, { filename })
	}

	load(bundle: string): void {
		this.evaluate(readFileSync(bundle, 'utf8'), bundle)
	}

	/** Starts the app, from its icon or by a link. */
	open(link: string | null): void {
		this.#link = link
		const start = JSON.stringify({ rootTag: ++this.#rootTag, initialProps: {}, fabric: true })
		this.evaluate(`RN$AppRegistry.runApplication('RhythmCompanion', ${start})`)
	}

	/** As Android can, this ends the app's screens and keeps its JavaScript. */
	close(): void {
		this.evaluate(`RN$stopSurface(${this.#rootTag})`)
	}

	powerOff(): void {
		this.#power.abort()
	}
}
