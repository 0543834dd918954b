import { z } from 'zod'
import { country, id, region, regionInCountry, requiredText } from './fields'
import { route } from './route'

export const createArcade = route({
	method: 'POST',
	path: '/operator/arcades',
	summary: 'Add an arcade',
	access: ['operator'],
	body: z
		.object({
			name: requiredText(100),
			country,
			region: region.default(''),
			lat: z.number().min(-90).max(90),
			lng: z.number().min(-180).max(180),
		})
		.check(regionInCountry),
	answers: { 201: z.object({ id }) },
})
