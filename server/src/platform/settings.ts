import { mkdirSync, readFileSync, writeFileSync, existsSync } from 'node:fs'
import { join, resolve } from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'
import { OperatorError } from './refusal'
import { randomSecret } from './tokens'

const DEFAULT_DATA_DIR = envPaths('rhythm-companion', { suffix: '' }).data

function wholeNumber(min: number, max: number): z.ZodType<number> {
	const expected = `must be a whole number from ${min} to ${max}`
	return z.coerce.number(expected).int(expected).min(min, expected).max(max, expected)
}

const secret = z.string().regex(/^[!-~]+$/, 'must be printable ASCII with no spaces')

const environment = z
	.object({
		PORT: wholeNumber(0, 65_535).default(3000),
		HOST: z.string().default('127.0.0.1'),
		DATA_DIR: z
			.string()
			.overwrite((path) => resolve(path))
			.default(DEFAULT_DATA_DIR),
		DATABASE_URL: z
			.string()
			.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
			.optional(),
		WORKERS: wholeNumber(1, 64).default(1),
		SMTP_URL: z
			.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
			.optional(),
		MAIL_FROM: z.string().default('Rhythm Companion <no-reply@localhost>'),
		CONTACT: z.string().optional(),
		OPERATOR_TOKEN: secret.optional(),
		GAME_KEY: secret.optional(),
		FLOOD_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
		TRUST_PROXY: z
			.string()
			.transform((list) => list.split(',').map((address) => address.trim()))
			.pipe(
				z.array(
					z.union(
						[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
						'must be IP addresses or ranges, separated by commas',
					),
				),
			)
			.optional(),
		LOG_LEVEL: z
			.enum(
				['debug', 'info', 'warn', 'error', 'silent'],
				'must be debug, info, warn, error or silent',
			)
			.default('info'),
	})
	.refine((settings) => settings.WORKERS === 1 || settings.DATABASE_URL, {
		path: ['WORKERS'],
		error: 'must be 1 without DATABASE_URL: the embedded database serves one process',
	})
	.refine((settings) => !settings.GAME_KEY || settings.GAME_KEY !== settings.OPERATOR_TOKEN, {
		path: ['GAME_KEY'],
		error: 'must differ from OPERATOR_TOKEN: every copy of the game carries it',
	})

export type Environment = z.output<typeof environment>
export type Settings = Environment & {
	OPERATOR_TOKEN: string
	GAME_KEY: string
	/** Off for load tests and in the demo, where a song takes no time. */
	reportsImpossiblePlays: boolean
}

export const SECRET_FILES = { OPERATOR_TOKEN: 'operator-token', GAME_KEY: 'game-key' } as const

/** Validates the variables and touches nothing on disk. A blank variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
	const given = Object.entries(variables).map(([name, value]) => [
		name,
		value?.trim() || undefined,
	])
	const result = environment.safeParse(Object.fromEntries(given))
	if (result.success) return result.data
	throw new OperatorError(
		result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
	)
}

/** Also makes the data folder, and the secrets that were not given. */
export function loadSettings(variables: NodeJS.ProcessEnv): Settings {
	const parsed = parseEnvironment(variables)
	const keptSecret = (name: keyof typeof SECRET_FILES): string => {
		const file = join(parsed.DATA_DIR, SECRET_FILES[name])
		if (!existsSync(file))
			writeFileSync(file, `${randomSecret()}\n`, { mode: 0o600, flush: true })
		return readFileSync(file, 'utf8').trim()
	}
	try {
		mkdirSync(parsed.DATA_DIR, { recursive: true, mode: 0o700 })
		return {
			...parsed,
			OPERATOR_TOKEN: parsed.OPERATOR_TOKEN ?? keptSecret('OPERATOR_TOKEN'),
			GAME_KEY: parsed.GAME_KEY ?? keptSecret('GAME_KEY'),
			reportsImpossiblePlays: parsed.FLOOD_LIMITS === 'on',
		}
	} catch (error) {
		throw new OperatorError(`DATA_DIR cannot be used: ${(error as Error).message}`)
	}
}
