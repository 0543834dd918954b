export const home = {
	title: 'Home',
	openProfile: 'Open your profile',
	xp: '{{xp}} XP',
	xpToNext: '{{xp}} XP to level {{level}}',
	signedInTo: 'Signed in to',
	signOut: 'Sign out',
	signOutOf: 'Sign out of {{device}}',
	signedOutOf: 'Signed out of {{device}}',
	noScores: 'No scores yet',
	noScoresHint: "Scan the code on the game's sign-in screen, then play a chart.",
	scanToPlay: 'Scan to sign in',
	passwordCleared: 'Set a new password?',
	passwordClearedHint:
		'Your code confirmed this e-mail address, so the earlier password no longer works.',
	setPassword: 'Set password',
	notNow: 'Not now',
}
