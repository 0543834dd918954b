import { route } from '@rhythm/core/contract/route'
import { getHealth, getServerInfo } from '@rhythm/core/contract/server-info'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { DiskWatch } from '#platform/disk-watch'
import type { Edge } from './edge/edge'
import { diskFull } from './edge/errors'

const getOpenApi = route({
	method: 'GET',
	path: '/openapi.json',
	summary: 'This API, as OpenAPI 3.1',
	access: 'none',
	answers: { 200: z.looseObject({}) },
})

export function serverInfoRoutes(edge: Edge): void {
	const { db, clock, sendMail, settings } = edge.platform
	const disk = new DiskWatch(settings.DATA_DIR, clock)
	edge.app.addHook('onError', async (_request, _reply, error) => disk.noteError(error))

	edge.handle(getHealth, async () => {
		await db.rows(sql`select 1`)
		if (await disk.isFull()) throw diskFull()
		return { status: 'ok' as const }
	})

	edge.handle(getServerInfo, () => ({
		product: 'rhythm-companion' as const,
		oneTimeCodes: sendMail !== undefined,
		contact: settings.CONTACT ?? null,
	}))

	edge.handle(getOpenApi, () => ({ ...edge.app.swagger() }))
}
