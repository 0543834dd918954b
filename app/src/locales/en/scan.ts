export const scan = {
	title: 'Scan',
	empty: 'Sign in to a game',
}
