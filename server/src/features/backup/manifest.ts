import { z } from 'zod'
import { MEDIA_EXTENSIONS } from '#platform/media/media'

export const MANIFEST_FILE = 'manifest.json'

const MEDIA_KEY = new RegExp(`^(${Object.keys(MEDIA_EXTENSIONS).join('|')})/\\w+\\.\\w+$`)

/** A backup is a gzipped tar of this, a file for each table, and the stored files under their keys. */
export const manifestSchema = z.object({
	product: z.literal('rhythm-companion'),
	version: z.string(),
	takenAt: z.iso.datetime(),
	/** The journal times of the migrations that made the tables. */
	migrations: z.array(z.int()).min(1),
	/** Row counts. */
	tables: z.record(z.string(), z.int()),
	sequences: z.record(z.string(), z.int()),
	files: z.array(z.string().regex(MEDIA_KEY)),
	/** Every copy of the game carries it, so it has to outlive the machine. */
	gameKey: z.string(),
})
export type Manifest = z.output<typeof manifestSchema>

export function tableFile(table: string): string {
	return `${table}.tsv`
}
