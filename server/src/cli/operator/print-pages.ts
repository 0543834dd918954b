/** Prints a line for each row of every page, or `none` if there is no row. */
export async function printPages<Row>(
	loadPage: (cursor?: string) => Promise<{ rows: Row[]; next: string | null }>,
	describe: (row: Row) => string,
	none: string,
): Promise<void> {
	let printed = 0
	let cursor: string | undefined
	do {
		const { rows, next } = await loadPage(cursor)
		for (const row of rows) console.log(describe(row))
		printed += rows.length
		cursor = next ?? undefined
	} while (cursor)
	if (printed === 0) console.log(none)
}
