import {
	createReport,
	listReports,
	type OpenReport,
	type Resolution,
	resolveReport,
	type TargetType,
} from '@rhythm/core/contract/reports'
import type { Client, Outcome } from './client'

export function sendReport(
	reporter: Client,
	targetType: TargetType,
	targetId: string,
	note?: string,
): Promise<Outcome<{ id: string }>> {
	return reporter.send(createReport, { body: { targetType, targetId, reason: 'other', note } })
}

/** Gives the report's id, and throws if it is refused. */
export async function report(
	reporter: Client,
	targetType: TargetType,
	targetId: string,
	note?: string,
): Promise<string> {
	const body = { targetType, targetId, reason: 'other' as const, note }
	return (await reporter.call(createReport, { body })).id
}

export function resolve(
	moderator: Client,
	id: string,
	action: Resolution,
): Promise<Outcome<{ resolved: number }>> {
	return moderator.send(resolveReport, { params: { id }, body: { action } })
}

export async function queuedOn(moderator: Client, targetId: string): Promise<OpenReport[]> {
	const { rows } = await moderator.call(listReports, { query: { limit: 100 } })
	return rows.filter((row) => row.targetId === targetId)
}
