export const alerts = {
	title: 'Notifications',
	summary: 'Choose what alerts you',
	onlyWhileOpen: 'Alerts arrive only while the app is open.',
	kinds: {
		favourites: 'Favourites',
		friendRequests: 'Friend requests',
		friendPassed: 'A friend passes you',
		messages: 'Messages',
	},
	hints: {
		favourites: 'When one comes online or starts playing. At most once in 30 minutes for each.',
		friendRequests: 'When a player asks to be your friend.',
		friendPassed: 'When a friend overtakes you in the world ranking.',
		messages: 'When someone writes to you.',
	},
	sendTest: 'Send a test notification',
	test: 'This is how an alert looks.',
	open: 'View',
	online: '{{name}} is online',
	playing: '{{name}} started playing',
	arrivals: {
		two: '{{name}} and {{other}} are online',
		many: '{{name}} and {{count}} more favourites are online',
	},
	requests: {
		two: '{{name}} and {{other}} want to be your friends',
		many: '{{name}} and {{count}} more players want to be your friends',
	},
	request: '{{name}} wants to be your friend',
}
