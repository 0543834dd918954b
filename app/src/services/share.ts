import { Share } from 'react-native'

/** Opens the system's share sheet. Only the browser's twin ever answers `copied`. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
	await Share.share({ message })
	return 'offered'
}
