import BlobUtil from 'react-native-blob-util'
import type { FormAnswer, FormRequest } from './types'

const FILE_SCHEME = 'file://'

/** The pickers give URIs, where the uploader wants a plain path, or Android's `content://`. */
function pathOf(uri: string): string {
	return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri
}

/** Sends a multipart form. Native code reads the files, so their bytes never enter JavaScript. */
export async function sendForm(request: FormRequest): Promise<FormAnswer> {
	const { method, url, headers, parts, onProgress, signal } = request
	const task = BlobUtil.fetch(
		method,
		url,
		{ ...headers, 'Content-Type': 'multipart/form-data' },
		parts.map(([name, value]) =>
			typeof value === 'string'
				? { name, data: value }
				: // Not the file's own name: the uploader writes it into a header unescaped.
					{ name, filename: name, data: BlobUtil.wrap(pathOf(value.uri)) },
		),
	).uploadProgress((sent, total) => onProgress?.(total > 0 ? sent / total : 0))
	signal?.addEventListener('abort', () => void task.cancel())
	const response = await task
	return { status: response.info().status, text: String(await response.text()) }
}
