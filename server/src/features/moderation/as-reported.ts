import { getReportedPicture } from '@rhythm/core/contract/reports'
import { pathOf } from '@rhythm/core/contract/route'
import type { Report } from './reports'
import type { CurrentContent } from './reported-content'

/** Puts what a report kept in place of what its author has made of the profile or the pack since. */
export function asReported(
	{ id, seenName, seenText, seenPictureKey }: Report,
	current: CurrentContent | undefined,
): { content: CurrentContent['content'] | null; editedSince: boolean } {
	if (!current || seenName === null)
		return { content: current?.content ?? null, editedSince: false }
	const { content, pictureKey } = current
	const isSamePicture = seenPictureKey === pictureKey
	const pictureUrl = seenPictureKey && pathOf(getReportedPicture, { id })
	if (content.type === 'user') {
		return {
			content: { ...content, displayName: seenName, avatarUrl: pictureUrl },
			editedSince: !isSamePicture || seenName !== content.displayName,
		}
	}
	if (content.type === 'pack') {
		const description = seenText ?? ''
		return {
			content: { ...content, title: seenName, description, coverUrl: pictureUrl },
			editedSince:
				!isSamePicture || seenName !== content.title || description !== content.description,
		}
	}
	return { content, editedSince: false }
}
