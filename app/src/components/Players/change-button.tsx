import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { changeRelation, type RelationChange } from '@/api/mutations/friends'
import { useIsWriting } from '@/api/write'
import { Button, IconButton } from '@/components/common'
import { CHANGE_ICONS, startChange } from './relation-changes'

interface ChangeButtonProps extends Partial<ComponentProps<typeof Button>> {
	change: RelationChange
	player: PlayerCard
	/** Where a row has no room for words. */
	iconOnly?: boolean
}

export function ChangeButton({
	change,
	player,
	iconOnly,
	...look
}: ChangeButtonProps): ReactElement {
	const { t } = useTranslation()
	const busy = useIsWriting(
		changeRelation,
		(input) => input.change === change && input.player.id === player.id,
	)
	const action = t(`players.act.${change}`)
	const spoken = t('players.actOn', { action, name: player.displayName })
	const press = {
		writes: true,
		testID: `${change}-${player.id}`,
		onPress: () => startChange(change, player),
	}
	if (iconOnly) {
		return (
			<IconButton
				{...press}
				icon={CHANGE_ICONS[change]}
				tone='muted'
				label={spoken}
				disabled={busy}
			/>
		)
	}
	return <Button {...press} compact label={action} aria-label={spoken} busy={busy} {...look} />
}
