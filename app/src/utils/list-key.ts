import type { ListQuery } from '@rhythm/core/contract/rankings'

/** The same text for the same ranking list. */
export function listKey({ type, padOnly, scope, country, region }: ListQuery): string {
	return [type, padOnly, scope, country, region].join()
}
