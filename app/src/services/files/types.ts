/** A file that the player chose. Its bytes stay on disk until they are sent. */
export interface PickedFile {
	name: string
	/** In bytes; null where the file's provider does not say. */
	size: number | null
	/** An `Image` can show it. */
	uri: string
	/** Only in a browser, which cannot send a file by its address. */
	blob?: Blob
}

export interface FormRequest {
	method: 'POST' | 'PUT' | 'PATCH' | 'GET' | 'DELETE'
	url: string
	headers: Record<string, string>
	/** Sent in this order. */
	parts: [name: string, value: string | PickedFile][]
	/** From 0 to 1. */
	onProgress?: (share: number) => void
	signal?: AbortSignal
}

export interface FormAnswer {
	status: number
	text: string
}
