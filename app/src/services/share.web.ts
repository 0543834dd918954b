/** A desktop browser may have no share sheet, and then the text is copied. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
	if (typeof navigator.share !== 'function') {
		await navigator.clipboard.writeText(text)
		return 'copied'
	}
	await navigator.share({ text }).catch((error: Error) => {
		// The player closed the sheet.
		if (error.name !== 'AbortError') throw error
	})
	return 'offered'
}
