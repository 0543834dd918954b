import { id } from '@rhythm/core/contract/fields'
import { InvalidArgumentError } from 'commander'
import { z } from 'zod'
import { OperatorError } from '#platform/refusal'

const TYPED_TIME = /^(\d{4}-\d\d-\d\d)[T ]+(\d\d:\d\d(?::\d\d(?:\.\d+)?)?) *(Z|[+-]\d\d:\d\d)?$/

export const TIME_HELP =
	'such as "2030-05-01 18:00", in your time zone unless it ends in Z or +09:00'

export function anId(typed: string): string {
	const parsed = id.safeParse(typed.trim()).data
	if (!parsed) throw new InvalidArgumentError('That is not an id. The list commands print them.')
	return parsed
}

/** For an option that takes several ids, with spaces or commas between them. */
export function someIds(typed: string, earlier: string[] = []): string[] {
	return [
		...earlier,
		...typed
			.split(/[\s,]+/)
			.filter(Boolean)
			.map(anId),
	]
}

export function aNumber(typed: string): number {
	if (typed.trim() === '' || !Number.isFinite(Number(typed)))
		throw new InvalidArgumentError('It must be a number.')
	return Number(typed)
}

export function aTime(typed: string): string {
	const [, day, time, zone = ''] = TYPED_TIME.exec(typed.trim().toUpperCase()) ?? []
	const date = new Date(`${day}T${time}${zone}`)
	// A Date would take 30 February for a day in March.
	if (Number.isNaN(date.getTime()) || !z.iso.date().safeParse(day).success)
		throw new InvalidArgumentError(`It must be a date and a time, ${TIME_HELP}.`)
	return date.toISOString()
}

/** For an edit command, whose options are all optional. */
export function requireChanges<Changes extends object>(changes: Changes): Changes {
	if (Object.values(changes).every((value) => value === undefined))
		throw new OperatorError('Give at least one option to change. --help lists them.')
	return changes
}
