import type { NavigationProp } from '@react-navigation/native'
import type { Alert, AlertKind, AlertSwitch } from '@rhythm/core/contract/alerts'
import { isOnScreen } from '@/components/Chat/use-reading'
import type { IconName } from '@/components/common'
import { i18n } from '@/locales'
import { setRankingFilters } from '@/stores/ranking-filters'
import { boardName } from '@/utils/board-name'

export type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>

export interface AlertLook<Of = Alert> {
	/** `others` came with it and share its switch. One line speaks for them all. */
	text: (alert: Of, others: Alert[]) => string
	open: (navigation: Navigation, alert: Of) => void
	/** True while the screen already shows what the alert would say. */
	isShowing?: (alert: Of) => boolean
}

function openFriends(navigation: Navigation): void {
	const params = { screen: 'Friends', pop: true } as const
	navigation.navigate('Tabs', { screen: 'FriendsTab', params }, { pop: true })
}

const aboutPlayers = (
	topic: 'arrivals' | 'requests',
): AlertLook<Extract<Alert, { kind: 'online' | 'playing' | 'request' }>> => ({
	text: ({ kind, player: { displayName: name } }, [second, ...rest]) => {
		if (!second || !('player' in second)) return i18n.t(`alerts.${kind}`, { name })
		if (rest.length > 0) return i18n.t(`alerts.${topic}.many`, { name, count: rest.length + 1 })
		return i18n.t(`alerts.${topic}.two`, { name, other: second.player.displayName })
	},
	open: openFriends,
})

const LOOKS: { [Kind in AlertKind]: AlertLook<Extract<Alert, { kind: Kind }>> } = {
	online: aboutPlayers('arrivals'),
	playing: aboutPlayers('arrivals'),
	request: aboutPlayers('requests'),
	passed: {
		text: (pass, others) => {
			const names = { name: pass.player.displayName, board: boardName(i18n.t, pass) }
			if (others.length === 0) return i18n.t('alerts.passed', names)
			return i18n.t('alerts.passedBySeveral', { ...names, count: others.length })
		},
		open: (navigation, { type, padOnly }) => {
			setRankingFilters({ type, padOnly, scope: 'friends' })
			const params = { screen: 'Rankings', pop: true } as const
			navigation.navigate('Tabs', { screen: 'RankingsTab', params }, { pop: true })
		},
	},
	packReviewed: {
		text: ({ outcome, title }, others) =>
			others.length === 0
				? i18n.t(`alerts.pack.${outcome}`, { title })
				: i18n.t('alerts.pack.several', { total: others.length + 1 }),
		open: (navigation) => {
			const params = { screen: 'MyPacks', initial: false } as const
			navigation.navigate('Tabs', { screen: 'SongsTab', params }, { pop: true })
		},
	},
	beaten: {
		text: ({ player, title }, others) => {
			const names = { name: player.displayName, title }
			if (others.length === 0) return i18n.t('alerts.beaten', names)
			return i18n.t('alerts.beatenSeveral', { ...names, count: others.length })
		},
		open: (navigation, { chartId }) => {
			const board = { chartId, scope: 'friends' } as const
			const params = { screen: 'Leaderboard', params: board, initial: false } as const
			navigation.navigate('Tabs', { screen: 'RankingsTab', params }, { pop: true })
		},
	},
	message: {
		text: ({ player, excerpt }) =>
			i18n.t('alerts.message', { name: player.displayName, text: excerpt }),
		open: (navigation, { conversationId }) => {
			const params = { screen: 'Chat', params: { conversationId }, initial: false } as const
			navigation.navigate('Tabs', { screen: 'FriendsTab', params }, { pop: true })
		},
		isShowing: ({ conversationId }) => isOnScreen(conversationId),
	},
}

export const SWITCH_ICONS: Record<AlertSwitch, IconName> = {
	favourites: 'star-outline',
	friendRequests: 'account-plus-outline',
	friendPassed: 'podium',
	scoreBeaten: 'sword-cross',
	messages: 'message-outline',
	packs: 'folder-music-outline',
}

export function lookOf({ kind }: Alert): AlertLook {
	return LOOKS[kind] as AlertLook
}
