import { route } from '@rhythm/core/contract/route'
import { getHealth, getServerInfo } from '@rhythm/core/contract/server-info'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Edge } from './edge/edge'

const getOpenApi = route({
	method: 'GET',
	path: '/openapi.json',
	summary: 'This API, as OpenAPI 3.1',
	access: 'none',
	answers: { 200: z.looseObject({}) },
})

export function serverInfoRoutes(edge: Edge): void {
	const { db, sendMail, settings } = edge.platform

	edge.handle(getHealth, async () => {
		await db.rows(sql`select 1`)
		return { status: 'ok' as const }
	})

	edge.handle(getServerInfo, () => ({
		product: 'rhythm-companion' as const,
		oneTimeCodes: sendMail !== undefined,
		contact: settings.CONTACT ?? null,
	}))

	edge.handle(getOpenApi, () => JSON.stringify(edge.app.swagger()))
}
