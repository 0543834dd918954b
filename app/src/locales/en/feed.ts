export const feed = {
	title: 'Activity',
	scope: { friends: 'Friends', everyone: 'Everyone' },
	empty: 'No plays to show',
	emptyHint: {
		friends: 'Your plays and those of your friends show here as they happen.',
		everyone: 'Plays show here as they happen.',
	},
	justNow: 'Just now',
}
