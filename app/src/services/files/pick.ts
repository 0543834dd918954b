import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import { launchImageLibrary } from 'react-native-image-picker'
import type { PickedFile } from './types'

/** More than the server keeps, and far less than a camera makes. */
const PICTURE_SIDE = 1600
/** Android types a file by where it came from, and Windows gives zips this name. */
const WINDOWS_ZIP = 'application/x-zip-compressed'

/** Null when the player backs out. */
export async function pickZip(): Promise<PickedFile | null> {
	try {
		const [{ uri, name, size }] = await pick({
			type: Platform.OS === 'android' ? [types.zip, WINDOWS_ZIP] : types.zip,
		})
		return { uri, size, name: name ?? 'pack.zip' }
	} catch (error) {
		if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
		throw error
	}
}

/** Null when the player backs out. */
export async function pickPicture(): Promise<PickedFile | null> {
	const { assets, errorCode, errorMessage } = await launchImageLibrary({
		mediaType: 'photo',
		maxWidth: PICTURE_SIDE,
		maxHeight: PICTURE_SIDE,
		quality: 0.9,
		// JPEG, where an iPhone would give HEIC.
		assetRepresentationMode: 'compatible',
	})
	if (errorCode) throw new Error(errorMessage ?? errorCode)
	const { uri, fileName = 'picture', fileSize = null } = assets?.[0] ?? {}
	return uri === undefined ? null : { uri, name: fileName, size: fileSize }
}
