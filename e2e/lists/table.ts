import type { TestServer } from '../../server/test/server'
import type { Guide } from '../tour/guide'

/** One list, and a change to it that is made while another tab is open. */
export interface List<World> {
	testID: string
	/** Leads from the last list to this one. */
	reach?: (guide: Guide, world: World) => Promise<unknown>
	change: (world: World & { server: TestServer }) => Promise<unknown>
	/** Text that the list has only after the change. */
	gains?: string | RegExp
	/** Text that the list has only before the change. */
	loses?: string | RegExp
}
