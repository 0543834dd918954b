export const privacy = {
	title: 'Privacy',
	summary: 'Who sees your profile and status',
	profile: 'Who sees your profile',
	profileHint:
		'Everyone else sees only your name and picture. Rankings and leaderboards always list your rating and scores.',
	status: 'Who sees that you are online',
	statusHint:
		'Only friends ever see what you play and when you were last here. To anyone you hide from, you look offline.',
	statusLimited: {
		friends: 'Your profile is for friends only, so only friends see your status.',
		nobody: 'Your profile is hidden, so nobody sees your status.',
	},
	audience: { everyone: 'Everyone', friends: 'Friends', nobody: 'Nobody' },
	appearOffline: 'Appear offline',
	seen: {
		online: 'Friends see you online',
		inGame: 'Friends see what you play',
		offline: 'Friends see you offline',
		hidden: 'Friends see you offline, by your privacy settings',
		unknown: 'Not connected',
	},
	shareArcade: 'Show friends my arcade',
	shareArcadeHint:
		'For an hour after you play at an arcade, friends see its name. Arcade boards name you either way, to anyone who can see your profile.',
	arcadeOffer: 'Show friends your arcade?',
	arcadeOfferHint:
		'For an hour after you play at an arcade, friends would see its name. You can change this in Privacy.',
	arcadeAccept: 'Show it',
	arcadeDecline: 'Keep private',
	blocked: 'Blocked players',
	noneBlocked: 'Nobody is blocked',
	noneBlockedHint:
		'To block a player, open their profile or hold their row. They are never told.',
}
