/** Prints a line for each row of every page, or `none` if there is no row. */
export async function printPages<Row>(
	loadPage: (cursor?: string) => Promise<{ rows: Row[]; next: string | null }>,
	describe: (row: Row) => string,
	none: string,
): Promise<void> {
	let page = await loadPage()
	if (page.rows.length === 0) console.log(none)
	for (;;) {
		for (const row of page.rows) console.log(describe(row))
		if (!page.next) return
		page = await loadPage(page.next)
	}
}
