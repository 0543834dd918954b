import type { Route } from '@rhythm/core/contract/route'
import { z } from 'zod'
import type { Samples } from './furnish'
import { shapeOf } from './inputs'

const contractFiles = import.meta.glob('../../../core/src/contract/*.ts', { eager: true })

/** Every route in the contract. `malformed.test.ts` checks that the server has no other. */
export const ALL_ROUTES: { name: string; route: Route }[] = Object.values(contractFiles)
	.flatMap(Object.values)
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
