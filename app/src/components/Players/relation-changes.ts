import type { PlayerCard } from '@rhythm/core/contract/player'
import { changeRelation, type RelationChange } from '@/api/mutations/friends'
import { askToConfirm, type IconName } from '@/components/common'
import { i18n } from '@/locales'

export const CHANGE_ICONS: Record<RelationChange, IconName> = {
	request: 'account-plus-outline',
	accept: 'check',
	decline: 'close',
	cancel: 'account-cancel-outline',
	remove: 'account-minus-outline',
	favourite: 'star-outline',
	unfavourite: 'star-off-outline',
	block: 'cancel',
	unblock: 'account-check-outline',
}

/** These end a friendship, which takes both players to restore. */
export function isDrastic(change: RelationChange): change is 'remove' | 'block' {
	return change === 'remove' || change === 'block'
}

export function startChange(change: RelationChange, player: PlayerCard): void {
	if (!isDrastic(change)) return changeRelation({ change, player })
	askToConfirm({
		title: i18n.t(`players.confirm.${change}.title`, { name: player.displayName }),
		message: i18n.t(`players.confirm.${change}.message`),
		confirmLabel: i18n.t(`players.act.${change}`),
		destructive: true,
		onConfirm: () => changeRelation({ change, player }),
	})
}
