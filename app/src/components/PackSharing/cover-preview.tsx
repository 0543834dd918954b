import type { SharedPack } from '@rhythm/core/contract/pack-sharing'
import type { ReactElement } from 'react'
import { Image } from 'react-native'
import { Cover, Icon } from '@/components/common'
import { PICTURE_SIZE, RADIUS } from '@/configs/styling/tokens'
import type { PickedFile } from '@/services/files/types'

const STYLE = { width: PICTURE_SIZE.sm, height: PICTURE_SIZE.sm, borderRadius: RADIUS.sm }

/** The picture just chosen, or else the one that the pack has. */
export function CoverPreview({
	file,
	pack,
}: {
	file: PickedFile | null
	pack?: SharedPack
}): ReactElement {
	if (file) return <Image aria-hidden source={{ uri: file.uri }} style={STYLE} />
	if (pack) return <Cover id={pack.id} url={pack.coverUrl} />
	return <Icon name='image-outline' tone='primary' />
}
