export const compete = {
	title: 'Compete',
	empty: 'No tournaments yet',
}
