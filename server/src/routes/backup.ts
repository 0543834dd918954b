import { takeBackup } from '@rhythm/core/contract/backup'
import { streamBackup } from '#features/backup/snapshot'
import type { Edge } from './edge/edge'

export function backupRoutes(edge: Edge): void {
	edge.handle(takeBackup, async ({ reply }) => {
		const archive = await streamBackup(edge.platform)
		// Unless told not to, nginx would keep a copy on its own disk.
		return reply.type('application/gzip').header('x-accel-buffering', 'no').send(archive)
	})
}
