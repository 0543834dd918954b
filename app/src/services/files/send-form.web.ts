import axios from 'axios'
import type { FormAnswer, FormRequest } from './types'

export async function sendForm({
	parts,
	onProgress,
	...request
}: FormRequest): Promise<FormAnswer> {
	const form = new FormData()
	for (const [name, value] of parts) {
		form.append(name, typeof value === 'string' ? value : (value.blob as Blob))
	}
	const { status, data } = await axios.request<string>({
		...request,
		data: form,
		responseType: 'text',
		validateStatus: null,
		onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
	})
	return { status, text: data }
}
