import type { getMe } from '@rhythm/core/contract/accounts'
import { ALERT_SWITCHES, type AlertSwitch } from '@rhythm/core/contract/alerts'
import type { ServedAnswer } from '@rhythm/core/contract/route'
import { levelOf } from '@rhythm/core/rules/scoring'
import { eq } from 'drizzle-orm'
import type { Db } from '#platform/database/db'
import { unauthorized } from '#platform/refusal'
import { toCard } from '#queries/cards'
import { profiles, users } from '#schema/accounts'
import { progress } from '#schema/plays'
import { nextMoveAt } from './profiles'

export type ServedMe = ServedAnswer<typeof getMe>

export async function loadMe(db: Db, playerId: string, now: Date): Promise<ServedMe> {
	const [row] = await db
		.select({ user: users, profile: profiles, xp: progress.xp })
		.from(users)
		.innerJoin(profiles, eq(profiles.playerId, users.id))
		.leftJoin(progress, eq(progress.playerId, users.id))
		.where(eq(users.id, playerId))
	if (!row?.user.email) throw unauthorized()
	const { user, profile } = row
	const xp = row.xp ?? 0
	const alerts = ALERT_SWITCHES.map((kind) => [kind, !profile.mutedAlerts.includes(kind)])
	return {
		...toCard(profile),
		email: row.user.email,
		role: user.role,
		hasPassword: user.passwordHash !== null,
		nameHidden: profile.nameHidden,
		country: profile.country,
		region: profile.region,
		nextMoveAt: nextMoveAt(profile, now),
		level: levelOf(xp),
		xp,
		profileVisibility: profile.profileVisibility,
		onlineVisibility: profile.onlineVisibility,
		appearOffline: profile.appearOffline,
		shareArcade: profile.shareArcade,
		listedLocally: profile.listedLocally,
		alerts: Object.fromEntries(alerts) as Record<AlertSwitch, boolean>,
	}
}
