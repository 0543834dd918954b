export const rankings = {
	title: 'Rankings',
	empty: 'No rankings yet',
}
