import type { createReport } from '@rhythm/core/contract/reports'
import type { ParsedInput } from '@rhythm/core/contract/route'
import { lockCaller } from '#features/accounts/lock'
import { requireVisibleTarget } from '#features/moderation/report-targets'
import { addReport, isFiledBy, lockTarget } from '#features/moderation/reports'
import type { Platform } from '#platform/platform'
import { invalidInput } from '#platform/refusal'

export function fileReport(
	{ transact, clock }: Platform,
	reporterId: string,
	report: ParsedInput<typeof createReport>['body'],
): Promise<string> {
	if (report.targetType === 'user' && report.targetId === reporterId)
		throw invalidInput('targetId', 'You cannot report yourself.')
	return transact(async (tx) => {
		// A retry is recognised first, since its target may have been hidden since the first try.
		if (report.id && (await isFiledBy(tx, report.id, reporterId))) return report.id
		await lockCaller(tx, reporterId, await requireVisibleTarget(tx, reporterId, report))
		await lockTarget(tx, report)
		// The target may have been hidden, or its author deleted, while this waited for the locks.
		const authorId = await requireVisibleTarget(tx, reporterId, report)
		const note = report.note || null
		return addReport(tx, { ...report, note, reporterId, authorId, createdAt: clock.now() })
	})
}
