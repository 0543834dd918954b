export const reports = {
	title: {
		user: 'Report player',
		message: 'Report message',
		pack: 'Report pack',
		play: 'Report score',
	},
	hint: 'Only moderators see who sent a report.',
	reason: 'Reason',
	reasons: {
		spam: 'Spam',
		abuse: 'Abuse',
		cheating_score: 'Cheating score',
		inappropriate_pack: 'Inappropriate pack',
		other: 'Other',
	},
	note: 'Note (optional)',
	noteLength: '{{used}} of {{max}} characters',
	send: 'Send report',
	sent: 'Report sent. A moderator will look at it.',
}
