import type { ReactElement } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import { encode } from 'uqr'
import { PALETTES } from '@/configs/styling/palettes'

/** The clear margin that scanners need, in squares. */
const QUIET_ZONE = 4

/** Dark on light in every theme, since not every scanner reads an inverted code. */
export function QrCode({ text }: { text: string }): ReactElement {
	const { data, size } = encode(text, { border: QUIET_ZONE })
	const squares = data.flatMap((row, y) =>
		row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
	)
	return (
		<Svg width='100%' height='100%' viewBox={`0 0 ${size} ${size}`} aria-hidden>
			<Rect width={size} height={size} rx={QUIET_ZONE / 2} fill={PALETTES.light.background} />
			<Path d={squares.join('')} fill={PALETTES.light.color} />
		</Svg>
	)
}
