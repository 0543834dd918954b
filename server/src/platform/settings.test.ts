import { mkdtempSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { loadSettings, parseEnvironment } from './settings'

const DATA_DIR = mkdtempSync(join(tmpdir(), 'rhythm-settings-'))
afterAll(() => rmSync(DATA_DIR, { recursive: true }))

test('the defaults are loopback, embedded and limited, and a blank variable is unset', () => {
	expect(parseEnvironment({ HOST: '', DATABASE_URL: ' ', PORT: ' 8080 ' })).toMatchObject({
		HOST: '127.0.0.1',
		PORT: 8080,
		DATABASE_URL: undefined,
		FLOOD_LIMITS: 'on',
	})
})

test.each([
	[{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
	[{ WORKERS: '4' }, 'WORKERS must be 1 without DATABASE_URL'],
	[{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be a postgres://'],
	[{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL must be an smtp://'],
	[{ FLOOD_LIMITS: 'no' }, 'FLOOD_LIMITS must be on or off'],
	[{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be IP addresses'],
	[{ GAME_KEY: 'same', OPERATOR_TOKEN: 'same' }, 'GAME_KEY must differ'],
	[{ DATA_DIR: join(import.meta.filename, 'inside-a-file') }, 'DATA_DIR cannot be used'],
])('%j is refused by name', (variables, message) => {
	expect(() => loadSettings({ DATA_DIR, ...variables })).toThrow(message)
})

test('secrets that were not given are made once and kept for their owner alone', () => {
	const first = loadSettings({ DATA_DIR })
	expect(loadSettings({ DATA_DIR })).toEqual(first)
	expect(first.GAME_KEY).not.toBe(first.OPERATOR_TOKEN)
	expect(statSync(join(DATA_DIR, 'operator-token')).mode & 0o777).toBe(0o600)
})
