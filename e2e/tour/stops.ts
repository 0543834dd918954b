import { hold, holdAndChoose, setOffline } from '../support/app'
import type { Guide } from './guide'
import type { TourWorld } from './world'

export async function tourWelcome(guide: Guide): Promise<void> {
	await guide.visit('Welcome', [], 'welcome')
	await guide.sheet('server-sheet', 'open-server')
	await guide.visit('SignIn', ['open-sign-in'], 'password')
	await guide.peek('ResetPassword', 'forgot-password', 'reset-password')
	await guide.visit('SignIn/code', ['switch-proof'], 'one-time-code')
	await guide.back()
	await guide.visit('CreateAccount', ['open-create-account'], 'create-account')
	await guide.visit('CreateAccount/errors', ['create-account-submit'], 'email-error')
	await guide.visit('CreateAccount/code', ['switch-proof'], 'one-time-code')
	await guide.sheet('country-picker', 'country')
	await guide.visit('CommunityRules', ['open-rules'], 'community-rules')
}

async function tourHome(guide: Guide, { signInCode }: TourWorld): Promise<void> {
	await guide.visit('Home', [], 'dock-score')
	await guide.visit('NowPlaying', ['open-now-playing'], 'session-changes')
	await guide.tap('close-now-playing')
	await guide.visit('Profile/own', ['open-my-profile'], 'ranks-world')
	await guide.peek('BestScores', 'profile-bests', 'best-scores-of')
	await guide.visit('PlaySessions', ['latest-sessions-heading'], /^session-[\da-f]{8}/)
	await guide.visit('PlaySession', [/^session-[\da-f]{8}/], 'session-changes')
	await guide.openTab('home')
	await guide.visit('Scan', ['open-scan'], 'code-field')
	await guide.find('code-field').fill(signInCode)
	await guide.visit('ConfirmSignIn', ['code-submit'], 'approve')
	await guide.visit('Tabs/toast', ['deny'], 'toast')
}

async function tourRankings(guide: Guide): Promise<void> {
	await guide.visit('Rankings', ['tab-rankings'], 'ranking-row')
	await guide.sheet('scope-sheet', 'scope')
	await guide.sheet('region-picker', 'scope', 'change-region')
	await guide.sheet('find-sheet', 'open-find')
	const leader = guide.find('ranking-row')
	await hold(leader)
	await guide.sheet('action-sheet')
	await holdAndChoose(leader, 'report-user')
	await guide.sheet('report-sheet')
	await guide.visit('Climb', ['open-climb'], 'climb-goal')
	await guide.sheet('target-sheet', 'change-target')
	await guide.peek('Rating', 'climb-rating', 'rating-summary')
	await guide.back()
}

async function tourFriends(guide: Guide, { friend }: TourWorld): Promise<void> {
	await guide.visit('Friends', ['tab-friends'], /^section-arcade-/)
	await guide.visit('Friends/filter', ['open-friend-filter'], 'friend-filter')
	await guide.tap('close-friend-filter')
	await guide.sheet('sort-sheet', 'friend-sort')
	await guide.peek('FriendRequests', 'open-requests', 'requests')
	await guide.visit('FindPlayers/code', ['open-find-players'], 'friend-code')
	await guide.peek('ScanFriend', 'scan-friend-code', 'camera-notice')
	await guide.find('player-search').fill('Kit')
	await guide.visit('FindPlayers', [], /^found-[\da-f]{8}/)
	await guide.back()
	await guide.visit('Profile', [`friend-${friend.id}`], 'open-compare')
	await guide.peek('Compare', 'open-compare', 'compare-tally')
	await guide.visit('RankHistory', ['open-rank-history'], 'rank-history')
	await guide.openTab('friends')
	await guide.visit('Conversations', ['open-conversations'], /^conversation-/)
	await guide.peek('NewConversation', 'new-conversation', /^choose-/)
	await guide.visit('Chat', [/^conversation-/], /^message-\w*\d/)
	await guide.visit('ChatMembers', ['chat-people'], 'leave-group')
}

async function tourSongs(guide: Guide): Promise<void> {
	await guide.visit('Songs', ['tab-songs'], 'pack-row')
	await guide.visit('Pack', ['pack-row'], 'song-row')
	await guide.visit('Song', ['song-row'], 'song-chart')
	await guide.sheet('correction-sheet', 'correct-chart')
	await guide.visit('Leaderboard', ['song-chart'], 'score-row')
	await guide.openTab('songs')
	await guide.peek('SharePack', 'open-share-pack', 'pack-form')
	await guide.visit('MyPacks', ['open-my-packs'], 'shared-pack-row')
	await guide.visit('PackReview/own', ['shared-pack-row'], 'edit-pack')
	await guide.visit('EditPack', ['edit-pack'], 'pack-form')
	await guide.openTab('songs')
	await guide.visit('Songs/charts', ['songs-tab-charts'], 'chart-row')
	await guide.sheet('range-sheet', 'filter-difficulty')
	await guide.sheet('source-sheet', 'filter-source')
	await guide.sheet('chart-type-sheet', 'filter-chart-type')
}

async function tourCompete(guide: Guide): Promise<void> {
	await guide.visit('Compete', ['tab-compete'], 'tournament-row')
	await guide.visit('Tournament', ['tournament-row'], 'entrant')
	await guide.visit('Tournament/bracket', ['tournament-tab-bracket'], 'round-name')
	await guide.visit('Tournament/qualifiers', ['tournament-tab-qualifiers'], 'entrant')
	await guide.back()
	await guide.visit('Compete/arcades', ['compete-tab-arcades'], 'arcade-row')
	await guide.visit('Arcade', ['arcade-row'], 'machine')
	await guide.visit('Arcade/events', ['arcade-tab-events'], 'event')
	await guide.visit('Arcade/boards', ['arcade-tab-boards'], /^best-/)
	await guide.visit('ArcadeBoard', [/^best-/], 'local-score')
}

async function tourSettings(guide: Guide): Promise<void> {
	await guide.visit('Settings', ['tab-home', 'open-settings'], 'settings-account')
	await guide.peek('ChangeName', 'open-change-name', 'change-name')
	await guide.peek('ChangePlace', 'open-change-place', 'change-place')
	await guide.peek('ChangeEmail', 'open-change-email', 'new-email')
	await guide.peek('ChangePassword', 'open-change-password', 'change-password')
	await guide.peek('Games', 'open-games', 'games-signed-in')
	await guide.peek('Privacy', 'open-privacy', 'privacy')
	await guide.peek('BlockedPlayers', 'open-blocked', 'blocked-players')
	await guide.peek('Notifications', 'open-notifications', 'notifications')
	await guide.peek('DeleteAccount', 'open-delete-account', 'delete-account')
	await guide.sheet('theme-sheet', 'open-theme')
	await guide.sheet('language-sheet', 'open-language')
}

async function tourModeration(guide: Guide): Promise<void> {
	await guide.visit('Moderation', ['open-moderation'], 'report')
	await guide.visit('Moderation/confirm', ['report-suspend'], 'confirm-dialog')
	await guide.tap('confirm-dialog-cancel')
	await guide.visit('PendingPacks', ['open-pending-packs'], 'shared-pack-row')
	await guide.visit('PackReview', ['shared-pack-row'], 'publish-pack')
	// The link is shown only where it cannot be shared.
	await guide.app.evaluate(() => void (navigator.share = () => Promise.reject(new Error())))
	await guide.sheet('download-link-sheet', 'download-pack')
	await guide.sheet('reject-sheet', 'reject-pack')
}

async function tourOffline(guide: Guide): Promise<void> {
	await guide.openTab('home')
	await setOffline(guide.app, true)
	await guide.visit('Rankings/offline', ['tab-rankings'], 'offline-strip')
}

/** In order: each leg starts where the last one ended. */
export const SIGNED_IN_LEGS: ((guide: Guide, world: TourWorld) => Promise<void>)[] = [
	tourHome,
	tourRankings,
	tourFriends,
	tourSongs,
	tourCompete,
	tourSettings,
	tourModeration,
	tourOffline,
]
