export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const SIZE = {
	hairline: 1,
	outline: 1.5,
	indicator: 3,
	bar: 8,
	line: 12,
	badge: 20,
	sectionHeader: 32,
	figure: 40,
	touch: 44,
	control: 48,
	row: 60,
	tile: 88,
	textArea: 120,
	dialog: 340,
}

/** Avatars and covers: inline, in a row, in a card, on a rail, at the head of a page, filling it. */
export const PICTURE_SIZE = { xs: 28, sm: 44, md: 60, lg: 80, xl: 112, xxl: 176, hero: 232 }
export type PictureSize = keyof typeof PICTURE_SIZE

export const ICON_SIZE = { xs: 14, sm: 18, md: 24, lg: 32, xl: 48 }
export type IconSize = keyof typeof ICON_SIZE

export const RADIUS = { none: 0, sm: 6, md: 10, lg: 16, full: 999 }

export const OPACITY = { pressed: 0.6, disabled: 0.45 }
export const PRESSED_SCALE = 0.96
