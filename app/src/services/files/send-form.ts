import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { formInFile, formInParts, type FormBody } from './form-body'
import type { FormAnswer, FormRequest } from './types'

async function send(request: FormRequest, body: FormBody): Promise<FormAnswer> {
	const { method, url, headers, onProgress, signal } = request
	if (signal?.aborted) throw new Error('The upload was cancelled.')
	const task = BlobUtil.fetch(
		method,
		url,
		{ ...headers, ...body.headers },
		body.data,
	).uploadProgress((sent, reported) => {
		const total = body.bytes ?? reported
		onProgress?.(total > 0 ? Math.min(sent / total, 1) : 0)
	})
	signal?.addEventListener('abort', () => void task.cancel())
	const response = await task
	return { status: response.info().status, text: String(await response.text()) }
}

/** Sends a multipart form. Native code reads the files, so their bytes never enter JavaScript. */
export async function sendForm(request: FormRequest): Promise<FormAnswer> {
	if (Platform.OS === 'android') return send(request, formInParts(request.parts))

	// On iOS the uploader would hold three copies of a form in memory: 600 MB for the largest pack.
	const path = `${BlobUtil.fs.dirs.CacheDir}/form-${Math.random().toString(36).slice(2)}`
	try {
		return await send(request, await formInFile(request.parts, path))
	} finally {
		// iOS empties this folder by itself, so a file left here must not fail the upload.
		await BlobUtil.fs.unlink(path).catch(() => undefined)
	}
}
