import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import type { Route } from '@rhythm/core/contract/route'
import { z } from 'zod'
import type { Samples } from './furnish'
import { shapeOf } from './inputs'

const CONTRACT = join(import.meta.dirname, '../../../core/src/contract')
const contractFiles = await Promise.all(
	readdirSync(CONTRACT)
		.filter((file) => !file.includes('.test.'))
		.map((file): Promise<Record<string, Route>> => import(join(CONTRACT, file))),
)

/** Every route in the contract. `malformed.test.ts` checks that the server has no other. */
export const ALL_ROUTES: { name: string; route: Route }[] = contractFiles
	.flatMap((file) => Object.values(file))
	.filter((exported) => exported?.method && exported.answers)
	.map((route) => ({ name: `${route.method} ${route.path}`, route }))

export function inputShapeOf(route: Route): ReturnType<typeof shapeOf> {
	const parts = (['params', 'query', 'body', 'form'] as const).filter((part) => route[part])
	return shapeOf(z.object(Object.fromEntries(parts.map((part) => [part, route[part]]))))
}

/** A path's `:id` or `:code` is one of whatever the segment before it names. */
export function samplesFor({ path }: Route, samples: Samples): Samples {
	const [, owner = '', name = ''] = /([\w-]+)\/:(id|code)\b/.exec(path) ?? []
	return { ...samples, [name]: samples[owner] }
}
