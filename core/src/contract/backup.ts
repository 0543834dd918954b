import { z } from 'zod'
import { route } from './route'

export const takeBackup = route({
	method: 'POST',
	path: '/operator/backup',
	summary: 'One snapshot of every table and stored file, as the archive that `restore` reads',
	access: ['operator'],
	answers: { 200: z.file().mime('application/gzip') },
})
