import {
	MaterialDesignIcons,
	type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import type { GameType } from '@rhythm/core/contract/fields'
import type { ReactElement } from 'react'
import type { ColorName } from '@/configs/styling/palettes'
import { ICON_SIZE, type IconSize } from '@/configs/styling/tokens'
import { usePalette } from '@/stores/theme'

export type IconName = MaterialDesignIconsIconName

export const GAME_TYPE_ICONS: Record<GameType, IconName> = {
	pad: 'shoe-print',
	keyboard: 'keyboard-outline',
	touch: 'gesture-tap',
}

interface IconProps {
	name: IconName
	size?: IconSize
	tone?: ColorName
	/** Only for an icon that says something the text beside it does not. */
	label?: string
}

export function Icon({ name, size = 'md', tone = 'color', label }: IconProps): ReactElement {
	const palette = usePalette()
	return (
		<MaterialDesignIcons
			name={name}
			size={ICON_SIZE[size]}
			color={palette[tone]}
			role='img'
			aria-label={label}
			aria-hidden={!label}
		/>
	)
}
