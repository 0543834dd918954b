import { sql } from 'drizzle-orm'

/** Every stored file that a row names. The sweep keeps these, and a backup holds them. */
export const NAMED_KEYS = sql`
	select distinct key from (
		select avatar_key as key from profiles
		union all select cover_key from packs
		union all select archive_key from packs
		union all select seen_picture_key from reports
	) as columns where key is not null`
