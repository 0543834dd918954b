import {
	getSplitStyles,
	type StackStyleBase,
	type StaticConfig,
	type TextStylePropsBase,
	type WithThemeValues,
} from '@tamagui/core'
import type { ComponentType, ReactElement } from 'react'
import { StyleSheet, type TextStyle } from 'react-native'
import type { ThemeName } from '@/configs/styling/palettes'
import { tamaguiConfig } from '@/configs/styling/tamagui'
import { useThemeName } from '@/stores/theme'

/** Style props as Tamagui types them: `gap='$md'`, `color='$muted'`, `flex={1}`. */
export type ViewLook = Omit<WithThemeValues<StackStyleBase>, 'pointerEvents'>
export type TextLook = Omit<WithThemeValues<TextStylePropsBase>, 'pointerEvents'>

type Props = Record<string, unknown>

/** Far more than the app has, unless a prop is given a value that keeps changing. */
const MOST_KEPT = 2000
const AT_REST = { unmounted: false }
const PLAIN_VALUES = {
	isAnimated: false,
	noClass: true,
	noNormalize: 'values',
	resolveValues: 'value',
} as const

function resolve(look: Props, definition: StaticConfig, themeName: ThemeName): TextStyle {
	const props = { ...definition.defaultProps, ...look }
	const theme = tamaguiConfig.themes[themeName]
	const split = getSplitStyles(props, definition, theme, themeName, AT_REST, PLAIN_VALUES)
	return StyleSheet.create({ style: split?.style ?? {} }).style
}

/**
 * Gives a component the style props of a Tamagui definition. Tamagui's own components resolve their
 * tokens at every render, which is too slow for a screenful of rows, and its compiler skips any
 * element with a computed prop. This resolves each distinct look once. A value that keeps changing,
 * such as a finger's position, belongs in `style`.
 */
export function withLook<HostProps extends object, Look extends object = ViewLook>(
	Host: ComponentType<HostProps>,
	{ staticConfig: definition }: { staticConfig: StaticConfig },
): ComponentType<HostProps & Look> {
	const lookProps = new Set(Object.keys({ ...definition.validStyles, ...definition.variants }))
	// On a phone, Tamagui would take it out of the style.
	lookProps.delete('pointerEvents')
	const styles = new Map<string, TextStyle>()

	function toHostProps(props: Props, themeName: ThemeName): HostProps {
		const look: Props = {}
		const rest: Props = {}
		for (const name in props) {
			if (!lookProps.has(name)) rest[name] = props[name]
			else if (props[name] !== undefined) look[name] = props[name]
		}
		const key = themeName + JSON.stringify(look)
		let style = styles.get(key)
		if (!style) {
			if (styles.size >= MOST_KEPT) styles.clear()
			style = resolve(look, definition, themeName)
			styles.set(key, style)
		}
		rest.style = rest.style ? [style, rest.style] : style
		return rest as HostProps
	}

	return function Styled(props): ReactElement {
		return <Host {...toHostProps(props as Props, useThemeName())} />
	}
}
