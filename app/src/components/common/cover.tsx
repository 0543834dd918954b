import { getPackCover } from '@rhythm/core/contract/pack-sharing'
import { pathOf } from '@rhythm/core/contract/route'
import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { usePrivatePicture } from '@/api/queries/private-picture'
import { ARTWORK_INK, artworkOf } from '@/configs/styling/artwork'
import { PICTURE_SIZE, type PictureSize } from '@/configs/styling/tokens'
import { useServer } from '@/stores/session'
import { CachedImage } from './cached-image'
import { YStack } from './stacks'

const CORNER_SHARE = 0.14

interface CoverProps {
	/** Of the song or pack: what a missing picture is drawn from. */
	id: string
	/** A path on the server. */
	url: string | null
	size?: PictureSize
}

type PictureProps = Record<'id' | 'url', string>

/** It needs the session's token, and must not stay on the phone for the next player. */
function UnpublishedPicture({ id, url }: PictureProps): ReactElement | null {
	const uri = usePrivatePicture(getPackCover, id, url)
	return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null
}

function Picture({ id, url }: PictureProps): ReactElement {
	const server = useServer()
	if (url.startsWith(pathOf(getPackCover, { id })))
		return <UnpublishedPicture id={id} url={url} />
	return <CachedImage uri={server + url} />
}

export function Cover({ id, url, size = 'sm' }: CoverProps): ReactElement {
	const side = PICTURE_SIZE[size]
	const { ground, accent, quarterTurns } = artworkOf(id)
	return (
		<YStack
			aria-hidden
			width={side}
			height={side}
			borderRadius={side * CORNER_SHARE}
			overflow='hidden'
		>
			<Svg width={side} height={side} viewBox='0 0 48 48'>
				<Rect width={48} height={48} fill={ground} />
				<G transform={`rotate(${quarterTurns * 90} 24 24)`}>
					<Circle cx={42} cy={44} r={28} fill={accent} />
					<Path
						d='M24 34V15m-9 8 9-9 9 9'
						fill='none'
						stroke={ARTWORK_INK}
						strokeWidth={4.5}
						strokeLinecap='round'
						strokeLinejoin='round'
					/>
				</G>
			</Svg>
			{url && <Picture id={id} url={url} />}
		</YStack>
	)
}
