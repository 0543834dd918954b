import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'

const require = createRequire(import.meta.url)

export function inPackage(name: string, ...file: string[]): string {
	return path.join(path.dirname(require.resolve(`${name}/package.json`)), ...file)
}

/** Runs one of React Native's own scripts and returns what it printed. */
export function runReactNative(script: string, ...args: string[]): string {
	return execFileSync(process.execPath, [inPackage('react-native', script), ...args], {
		encoding: 'utf8',
		stdio: ['ignore', 'pipe', 'inherit'],
	})
}

export const PLATFORMS = ['ios', 'android'] as const
export type Platform = (typeof PLATFORMS)[number]
