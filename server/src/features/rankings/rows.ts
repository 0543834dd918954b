import type { RankingRow } from '@rhythm/core/contract/rankings'
import { ratingOfSteps } from '@rhythm/core/rules/rating'
import { toCard, toListed } from '#queries/cards'
import { ENTRY_FIELDS, type Rating } from '#schema/rankings'

export type Entry = Pick<Rating, (typeof ENTRY_FIELDS)[number]>
type EntryColumns = { [Field in keyof Entry]: Entry[Field][] }

export interface FoundRows {
	firstRank: number
	/** One array for each field, which takes a third of the time of one object for each row. */
	columns: EntryColumns
	firstReachedAt: string
	lastReachedAt: string
}

export function toEntries(columns: EntryColumns): Entry[] {
	return columns.playerId.map((_, index) => {
		const entry: Record<string, unknown> = {}
		for (const field of ENTRY_FIELDS) entry[field] = columns[field][index]
		return entry as Entry
	})
}

function hasPlace(entry: Entry): entry is Entry & { country: string; region: string } {
	return entry.country !== null && entry.region !== null
}

export function movementOf(rankWeekAgo: number | null, rank: number | null): number | null {
	return rankWeekAgo === null || rank === null ? null : rankWeekAgo - rank
}

export function toRankingRow(entry: Entry, rank: number, rankWeekAgo: number | null): RankingRow {
	return {
		rank,
		player: hasPlace(entry) ? toListed(entry) : toCard(entry),
		rating: ratingOfSteps(entry.rating),
		movement: movementOf(rankWeekAgo, rank),
	}
}
