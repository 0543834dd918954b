import { VISIBILITIES } from '@rhythm/core/contract/fields'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { changeSettings } from '#test/friends'
import { useServer } from '#test/use-server'
import { audienceFor, audienceOf, reaches, reachesSql } from './activity'
import { maySeeStatus } from './rules'

const server = await useServer()

const ALL_SETTINGS = VISIBILITIES.flatMap((profileVisibility) =>
	VISIBILITIES.flatMap((onlineVisibility) =>
		[true, false].map((appearOffline) => ({
			profileVisibility,
			onlineVisibility,
			appearOffline,
		})),
	),
)

test('audiences, in SQL and out of it, agree with `maySeeStatus` for all settings and relations', async () => {
	const player = await server.player()
	const audience = audienceOf(sql`${player.id}::uuid`)
	for (const settings of ALL_SETTINGS) {
		await changeSettings(player, settings)
		for (const relation of ['self', 'friend', 'stranger', 'blocked'] as const) {
			const allowed = maySeeStatus(settings, relation)
			expect(reaches(audienceFor(settings), relation)).toBe(allowed)
			const [row] = await server.platform.db.rows(sql`
				select ${audience} as audience, ${reachesSql(audience, relation)} as known,
					${reachesSql(audience, sql`${relation}::text`)} as computed`)
			expect(row).toEqual({
				audience: audienceFor(settings),
				known: allowed,
				computed: allowed,
			})
		}
	}
})
