import { z } from 'zod'
import { route } from './route'

export const getHealth = route({
	method: 'GET',
	path: '/health',
	summary: 'Answers 200 once the server can reach its database',
	access: 'none',
	answers: { 200: z.object({ status: z.literal('ok') }) },
})

export const serverInfo = z.object({
	product: z.literal('rhythm-companion'),
	/** False when the server cannot send mail. */
	oneTimeCodes: z.boolean(),
	/** How to reach the operator. */
	contact: z.string().nullable(),
})

export const getServerInfo = route({
	method: 'GET',
	path: '/server',
	summary: 'What this server offers',
	access: 'none',
	answers: { 200: serverInfo },
})
