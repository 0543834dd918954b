import type { PickedFile } from './types'

function choose(accept: string): Promise<PickedFile | null> {
	return new Promise((resolve) => {
		const input = Object.assign(document.createElement('input'), { type: 'file', accept })
		input.addEventListener('cancel', () => resolve(null))
		input.addEventListener('change', () => {
			const blob = input.files?.[0]
			if (!blob) return resolve(null)
			resolve({ blob, name: blob.name, size: blob.size, uri: URL.createObjectURL(blob) })
		})
		input.click()
	})
}

export function pickZip(): Promise<PickedFile | null> {
	return choose('.zip')
}

export function pickPicture(): Promise<PickedFile | null> {
	return choose('image/jpeg,image/png,image/webp,image/gif')
}
