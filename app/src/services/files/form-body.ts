import BlobUtil from 'react-native-blob-util'
import type { FormRequest, PickedFile } from './types'

const FILE_SCHEME = 'file://'

export interface FormBody {
	headers: Record<string, string>
	data: string | object[]
	/** Known only where the uploader cannot tell it. */
	bytes?: number
}

/** The pickers give URIs, where the uploader wants a plain path, or Android's `content://`. */
function pathOf({ uri }: PickedFile): string {
	return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri
}

/** Leaves the joining to the uploader. A file takes its part's name, which needs no escaping. */
export function formInParts(parts: FormRequest['parts']): FormBody {
	return {
		headers: { 'Content-Type': 'multipart/form-data' },
		data: parts.map(([name, value]) =>
			typeof value === 'string'
				? { name, data: value }
				: { name, filename: name, data: BlobUtil.wrap(pathOf(value)) },
		),
	}
}

/** Joins the form in a new file at `path`. */
export async function formInFile(parts: FormRequest['parts'], path: string): Promise<FormBody> {
	const { fs } = BlobUtil
	const boundary = `form-${Math.random().toString(36).slice(2)}-${Date.now()}`
	for (const [name, value] of parts) {
		const head = `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`
		if (typeof value === 'string') {
			await fs.appendFile(path, `${head}\r\n\r\n${value}\r\n`)
		} else {
			await fs.appendFile(
				path,
				`${head}; filename="${name}"\r\nContent-Type: application/octet-stream\r\n\r\n`,
			)
			await fs.appendFile(path, pathOf(value), 'uri')
			await fs.appendFile(path, '\r\n')
		}
	}
	await fs.appendFile(path, `--${boundary}--\r\n`)
	return {
		headers: {
			'Content-Type': `multipart/form-data; boundary=${boundary}`,
			// Without this the uploader reads the whole file into memory.
			'Transfer-Encoding': 'chunked',
		},
		data: BlobUtil.wrap(path),
		bytes: (await fs.stat(path)).size,
	}
}
