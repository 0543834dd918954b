import { foldForSearch } from '@rhythm/core/rules/text'

interface Searchable {
	title: string
	subtitle?: string
	artist?: string
	transliterations?: string[]
}

/** Adds what a search matches in a pack's or a song's row. */
export function withSearchKey<Row extends Searchable>(row: Row): Row & { searchKey: string } {
	const texts = [row.title, row.subtitle, row.artist, ...(row.transliterations ?? [])]
	return { ...row, searchKey: foldForSearch(texts.filter(Boolean).join('\n')) }
}
