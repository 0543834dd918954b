export const friends = {
	title: 'Friends',
	empty: 'No friends yet',
}
