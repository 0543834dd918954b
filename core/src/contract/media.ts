import { z } from 'zod'
import { route } from './route'

export const MAX_PICTURE_BYTES = 8_000_000

export const pictureFile = z.file().max(MAX_PICTURE_BYTES)

export const getPicture = route({
	method: 'GET',
	path: '/media/:kind/:name',
	summary: 'An avatar or a cover, at the address that another answer gave',
	access: 'none',
	params: z.object({ kind: z.string(), name: z.string() }),
	answers: { 200: z.file().mime('image/jpeg') },
})
