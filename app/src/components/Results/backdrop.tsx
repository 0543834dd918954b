import { useId, type ReactElement } from 'react'
import { Image } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { YStack } from '@/components/common'
import { artworkOf } from '@/configs/styling/artwork'
import { SIZE } from '@/configs/styling/tokens'
import { useServer } from '@/stores/session'
import { usePalette } from '@/stores/theme'

const BLUR = 28
/** The picture runs past the edges, where a blur would otherwise fade it. */
const PAST_THE_EDGES = {
	position: 'absolute',
	top: -2 * BLUR,
	bottom: 0,
	left: -2 * BLUR,
	right: -2 * BLUR,
} as const
/** Under this much of the ground, titles keep a contrast of 4.5 on any picture. */
const READABLE = 0.65
const VIVID = 0.1

interface BackdropProps {
	/** Of the song or player: what the colour comes from when there is no picture. */
	id: string
	/** A path on the server. */
	url: string | null
	/** Leaves the top third in full colour. No text may stand there. */
	vivid?: boolean
}

/** Fills its parent with the colours of a cover or a face. Its last quarter is plain ground. */
export function Backdrop({ id, url, vivid = false }: BackdropProps): ReactElement {
	const server = useServer()
	const { background } = usePalette()
	const fade = useId()
	return (
		<YStack aria-hidden position='absolute' inset={0} pointerEvents='none'>
			<YStack
				flex={1}
				marginBottom={SIZE.indicator}
				overflow='hidden'
				backgroundColor={artworkOf(id).ground}
			>
				{url && (
					<Image
						source={{ uri: server + url }}
						blurRadius={BLUR}
						style={PAST_THE_EDGES}
					/>
				)}
			</YStack>
			<YStack position='absolute' inset={0}>
				<Svg width='100%' height='100%'>
					<Defs>
						<LinearGradient id={fade} x1='0' y1='0' x2='0' y2='1'>
							<Stop
								offset='0'
								stopColor={background}
								stopOpacity={vivid ? VIVID : READABLE}
							/>
							<Stop offset='0.35' stopColor={background} stopOpacity={READABLE} />
							<Stop offset='0.75' stopColor={background} />
						</LinearGradient>
					</Defs>
					<Rect width='100%' height='100%' fill={`url(#${fade})`} />
				</Svg>
			</YStack>
		</YStack>
	)
}
