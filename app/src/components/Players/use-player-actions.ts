import { useNavigation } from '@react-navigation/native'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import type { RelationChange } from '@/api/mutations/friends'
import { readRelation, type Relation } from '@/api/queries/friends'
import { useMessagePlayer } from '@/components/Chat/use-message-player'
import { usePassPlayer } from '@/components/Climb/use-pass-player'
import { showActions, type SheetAction } from '@/components/common'
import { reportAction } from '@/components/Reports/report-sheet'
import { i18n } from '@/locales'
import { CHANGE_ICONS, isDrastic, startChange } from './relation-changes'

function changesFor(relation: Relation, favourite: boolean): RelationChange[] {
	const changes: Record<Relation, RelationChange[]> = {
		self: [],
		none: ['request', 'block'],
		incoming: ['accept', 'decline', 'block'],
		outgoing: ['cancel', 'block'],
		friend: [favourite ? 'unfavourite' : 'favourite', 'remove', 'block'],
		blocked: ['unblock'],
	}
	return changes[relation]
}

function actionOf(change: RelationChange, player: PlayerCard): SheetAction {
	return {
		testID: `action-${change}`,
		label: i18n.t(`players.act.${change}`),
		icon: CHANGE_ICONS[change],
		destructive: isDrastic(change),
		writes: true,
		onPress: () => startChange(change, player),
	}
}

interface PlayerActionOptions {
	onProfile?: boolean
	/** The ranking that holds both the viewer and these players. */
	list?: ListQuery
}

/** Opens the one sheet of what can be done with a player, wherever they are long-pressed. */
export function usePlayerActions({ onProfile = false, list }: PlayerActionOptions = {}): (
	player: PlayerCard,
	...more: SheetAction[]
) => void {
	const navigation = useNavigation()
	const messagePlayer = useMessagePlayer()
	const passPlayer = usePassPlayer()
	return (player, ...more) => {
		const playerId = player.id
		const { relation, favourite } = readRelation(playerId)
		const profile: SheetAction = {
			testID: 'action-profile',
			label: i18n.t('players.viewProfile'),
			icon: 'account-outline',
			onPress: () => navigation.navigate('Profile', { playerId }),
		}
		const compare: SheetAction = {
			testID: 'action-compare',
			label: i18n.t('players.compare.title'),
			icon: 'compare-horizontal',
			onPress: () => navigation.navigate('Compare', { playerId }),
		}
		const pass: SheetAction = {
			testID: 'action-pass',
			label: i18n.t('climb.pass'),
			icon: 'stairs-up',
			onPress: () => passPlayer(player, list),
		}
		const message: SheetAction = {
			testID: 'action-message',
			label: i18n.t('chat.message'),
			icon: 'message-outline',
			writes: true,
			onPress: () => messagePlayer(playerId),
		}
		showActions({
			title: player.displayName,
			actions: [
				...(onProfile ? [] : [profile]),
				...(relation === 'self' || relation === 'blocked' ? [] : [pass, message, compare]),
				...changesFor(relation, favourite).map((change) => actionOf(change, player)),
				...(relation === 'self'
					? []
					: [reportAction({ targetType: 'user', targetId: playerId })]),
				...more,
			],
		})
	}
}
