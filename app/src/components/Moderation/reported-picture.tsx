import { getReportedPicture } from '@rhythm/core/contract/reports'
import type { ReactElement } from 'react'
import { Image } from 'react-native'
import { usePrivatePicture } from '@/api/queries/private-picture'
import { PICTURE_SIZE, RADIUS } from '@/configs/styling/tokens'

const STYLE = { width: PICTURE_SIZE.md, height: PICTURE_SIZE.md, borderRadius: RADIUS.sm }

/** The avatar or cover that a report keeps, whole, so that nothing hides in its corners. */
export function ReportedPicture({
	reportId,
	url,
}: Record<'reportId' | 'url', string>): ReactElement {
	const uri = usePrivatePicture(getReportedPicture, reportId, url)
	return (
		<Image
			aria-hidden
			testID='reported-picture'
			source={uri ? { uri } : undefined}
			style={STYLE}
		/>
	)
}
