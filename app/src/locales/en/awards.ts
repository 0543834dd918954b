export const awards = {
	title: 'Awards',
	latest: 'Latest awards',
	earnedWith: '{{score}} on {{song}}',
	names: {
		firstPlay: 'First steps',
		ranked: 'Ranked',
		fullRating: 'Full set',
		level5: 'Level 5',
		level10: 'Level 10',
		level25: 'Level 25',
		clear10: 'In the groove',
		clear20: 'Expert',
		gradeA: 'First A',
		gradeAA: 'First AA',
		gradeAAA: 'First AAA',
		perfect: 'Flawless',
	},
	/** By the award's measure. */
	how: {
		charts_one: 'Play a chart',
		charts_other: 'Play {{count}} different charts',
		xp: 'Reach {{mark}} XP',
		cleared: 'Get a C or better at difficulty {{mark}} or above',
		score: 'Score {{mark}} or more',
	},
}
