const dark = {
	background: '#19181C',
	surface: '#232129',
	borderColor: '#3D3A4A',
	color: '#FFFFFF',
	muted: '#A29FB8',
	primary: '#887BFF',
	/** A wash of the accent, behind your own row or a pressed one. */
	highlight: '#887BFF1A',
	onPrimary: '#19181C',
	success: '#57E9C9',
	warning: '#FF8A55',
	danger: '#FF5C9F',
	azure: '#6CC4FF',
	gold: '#FFD166',
	silver: '#C9CFDD',
	bronze: '#E3A073',
	scrim: '#000000A6',
}

export type Palette = typeof dark
export type ColorName = keyof Palette

const black: Palette = {
	...dark,
	background: '#000000',
	surface: '#121116',
	borderColor: '#2E2C38',
	onPrimary: '#000000',
}

const light: Palette = {
	background: '#FFFFFF',
	surface: '#F4F0FF',
	borderColor: '#D9D3EA',
	color: '#0C0622',
	muted: '#5E5A73',
	primary: '#4B0FD6',
	highlight: '#4B0FD612',
	onPrimary: '#FFFFFF',
	success: '#08735C',
	warning: '#A93300',
	danger: '#B30077',
	azure: '#0A5CA8',
	gold: '#805C00',
	silver: '#566074',
	bronze: '#94491A',
	scrim: '#0C062266',
}

export const PALETTES = { dark, black, light }
export type ThemeName = keyof typeof PALETTES
