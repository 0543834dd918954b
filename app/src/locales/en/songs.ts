export const songs = {
	title: 'Songs',
	empty: 'No songs yet',
}
