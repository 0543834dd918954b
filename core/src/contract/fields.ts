import { z } from 'zod'
import { nameProblem, tidyName } from '../rules/display-name'
import { isCountry, isRegionOf } from '../rules/places'
import { GRADES, MAX_DIFFICULTY, MAX_SCORE, MIN_DIFFICULTY } from '../rules/scoring'
import { characterCount, isBlank } from '../rules/text'
import { tooLong } from './field-problems'

export const GAME_TYPES = ['pad', 'keyboard', 'touch'] as const
export type GameType = (typeof GAME_TYPES)[number]
export const LOCATION_TYPES = ['home', 'arcade'] as const
export type LocationType = (typeof LOCATION_TYPES)[number]
export const VISIBILITIES = ['everyone', 'friends', 'nobody'] as const
export type Visibility = (typeof VISIBILITIES)[number]
export const ROLES = ['player', 'moderator'] as const
export type Role = (typeof ROLES)[number]

// The longest emoji takes 15 UTF-16 units; this bounds a text's size without refusing any real one.
const UNITS_PER_CHARACTER = 16
const UNSTORABLE = /[\0\p{Cs}]/u

export const id = z.guid().toLowerCase()
export const idParams = z.object({ id })
export const playerIdParams = z.object({ playerId: id })

const TIME_RANGE = 'Expected a time in the years 1970 to 9999'
const storableDate = z
	.date()
	.min(new Date(0), TIME_RANGE)
	.max(new Date('9999-12-31T23:59:59.999Z'), TIME_RANGE)

/** An ISO string on the wire and a Date on the server. */
export const instant = z.codec(z.iso.datetime({ offset: true }), storableDate, {
	decode: (iso) => new Date(iso),
	encode: (date) => date.toISOString(),
})

export const gameType = z.enum(GAME_TYPES)
export const locationType = z.enum(LOCATION_TYPES)
export const visibility = z.enum(VISIBILITIES)
export const grade = z.enum(GRADES)
export const score = z.int().min(0).max(MAX_SCORE)
export const difficulty = z.int().min(MIN_DIFFICULTY).max(MAX_DIFFICULTY)

/** Trimmed text of at most `max` characters as a person counts them. It may be empty. */
export function text(max: number): z.ZodString {
	return z
		.string()
		.trim()
		.max(max * UNITS_PER_CHARACTER, { error: tooLong(max), abort: true })
		.refine((value) => !UNSTORABLE.test(value), 'text_characters')
		.refine((value) => value.length <= max || characterCount(value) <= max, tooLong(max))
		.meta({ description: `At most ${max} characters` })
}

export function requiredText(max: number): z.ZodString {
	return text(max)
		.min(1, { error: 'required', abort: true })
		.refine((value) => !isBlank(value), 'required')
}

export const email = z
	.string()
	.trim()
	.toLowerCase()
	.max(254, { error: 'email_invalid', abort: true })
	.check(z.email({ pattern: z.regexes.html5Email, error: 'email_invalid' }))

/** An address for an account to take needs a whole domain: `dana@gmail` is a slip. */
export const newEmail = email.regex(/\.[a-z][a-z\d-]+$/, 'email_invalid')

export const displayName = z
	.string()
	.max(20 * UNITS_PER_CHARACTER, { error: 'name_length', abort: true })
	.overwrite(tidyName)
	.superRefine((name, context) => {
		const problem = nameProblem(name)
		if (problem) context.addIssue(problem)
	})

export const country = z.string().trim().toUpperCase().refine(isCountry, 'country_unknown')
export const region = z.string().trim().toUpperCase().max(6, 'region_unknown')

/** For an object that holds both `country` and `region`. */
export const regionInCountry = z.refine<{ country: string; region: string }>(
	(place) => !isCountry(place.country) || isRegionOf(place.country, place.region),
	{ path: ['region'], error: 'region_unknown' },
)

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], 'Expected true or false')

export const pageQuery = z.object({
	cursor: z.string().max(1000).optional(),
	limit: z.coerce.number<number>().int().min(1).max(100).default(50),
})
export type PageQuery = z.output<typeof pageQuery>

export function pageOf<Row extends z.ZodType>(
	row: Row,
): z.ZodObject<{ rows: z.ZodArray<Row>; next: z.ZodNullable<z.ZodString> }> {
	return z.object({ rows: z.array(row), next: z.string().nullable() })
}

export const nothing = z.undefined()

export const errorAnswer = z.object({
	code: z.string(),
	message: z.string(),
	/** The input at fault, where there is one. */
	field: z.string().optional(),
	/** For a limit that time lifts: the seconds to wait. */
	retryAfter: z.int().optional(),
})
export type ErrorAnswer = z.input<typeof errorAnswer>
