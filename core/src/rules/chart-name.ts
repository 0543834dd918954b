import type { Chart } from '../contract/chart'

export type NamedChart = Pick<Chart, 'difficulty' | 'style' | 'name' | 'variant'>

/** Words of a steps type that a capital letter alone would not spell as players do. */
const SPELLINGS = new Map([
	['halfdouble', 'Half-Double'],
	['threepanel', '3-Panel'],
	['pnm', "Pop'n"],
	...['bm', 'ds3ddx', 'ez2', 'kb7', 'smx'].map((word) => [word, word.toUpperCase()] as const),
])

function capitalise(word: string): string {
	return word.charAt(0).toUpperCase() + word.slice(1)
}

/** "Single" for `dance-single`, since four panels go without saying, and "Pump Double" for `pump-double`. */
function styleName(style: string): string {
	return style
		.replace(/^dance-(?=.)/, '')
		.split('-')
		.map((word) => SPELLINGS.get(word) ?? capitalise(word))
		.join(' ')
}

/**
 * A chart's name in two parts, such as "Single · " and "Hard 12". The words are the chart file's own,
 * as the game shows them. A chart with no style goes by its game type, in the reader's language.
 */
export function chartNameParts(
	{ difficulty, style, name, variant }: NamedChart,
	gameTypeName: string,
): [kind: string, level: string] {
	const kind = style ? styleName(style) : gameTypeName
	const meter = variant ? `${difficulty} (${variant})` : String(difficulty)
	return name ? [`${kind} · `, `${capitalise(name)} ${meter}`] : [`${kind} `, meter]
}

/** "Single · Hard 12", for the pages and commands that are only in English. */
export function englishChartName(chart: NamedChart & Pick<Chart, 'gameType'>): string {
	return chartNameParts(chart, capitalise(chart.gameType)).join('')
}

/** The title with its subtitle, which is all that tells two mixes of a song apart. */
export function songTitle({ title, subtitle }: { title: string; subtitle: string }): string {
	return subtitle === '' ? title : `${title} ${subtitle}`
}
