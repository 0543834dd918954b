import { foldForSearch } from '@rhythm/core/rules/text'

/** Adds what a search matches in a pack's or a song's row. */
export function withSearchKey<Row extends { title: string; artist?: string }>(
	row: Row,
): Row & { searchKey: string } {
	return { ...row, searchKey: foldForSearch(`${row.title}\n${row.artist ?? ''}`) }
}
