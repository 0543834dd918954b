import type { ReactElement } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { PICTURE_SIZE } from '@/configs/styling/tokens'
import { usePalette } from '@/stores/theme'

const PANELS = [
	{ turn: 0, tone: 'primary' },
	{ turn: 90, tone: 'success' },
	{ turn: 180, tone: 'primary' },
	{ turn: 270, tone: 'danger' },
] as const

/** A dance pad, with the top panel underfoot. */
export function Logo(): ReactElement {
	const palette = usePalette()
	return (
		<Svg width={PICTURE_SIZE.xxl} height={PICTURE_SIZE.xxl} viewBox='0 0 120 120' aria-hidden>
			{PANELS.map(({ turn, tone }) => (
				<G key={turn} transform={`rotate(${turn} 60 60)`}>
					<Rect
						x={42}
						y={2}
						width={36}
						height={36}
						rx={10}
						fill={turn === 0 ? palette[tone] : palette.surface}
						stroke={palette[tone]}
						strokeWidth={2}
					/>
					<Path
						d='M60 29V12m-8 7 8-8 8 8'
						fill='none'
						stroke={turn === 0 ? palette.onPrimary : palette[tone]}
						strokeWidth={4}
						strokeLinecap='round'
						strokeLinejoin='round'
					/>
				</G>
			))}
			<Circle cx={60} cy={60} r={6} fill={palette.borderColor} />
		</Svg>
	)
}
