import type { PlayerCard } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Relation } from '@/api/queries/friends'
import { Chip } from '@/components/common'
import { ChangeButton } from './change-button'

interface RelationButtonsProps {
	player: PlayerCard
	relation: Relation | undefined
}

/** The next step with a player, at the end of their row. */
export function RelationButtons({ player, relation }: RelationButtonsProps): ReactElement | null {
	const { t } = useTranslation()
	switch (relation) {
		case 'none':
			return <ChangeButton change='request' player={player} label={t('friends.find.add')} />
		case 'incoming':
			return (
				<>
					<ChangeButton change='accept' player={player} variant='filled' />
					<ChangeButton change='decline' player={player} iconOnly />
				</>
			)
		case 'outgoing':
			return (
				<ChangeButton
					change='cancel'
					player={player}
					tone='muted'
					label={t('common.cancel')}
				/>
			)
		case 'blocked':
			return <ChangeButton change='unblock' player={player} />
		case 'friend':
			return <Chip icon='check' tone='success' label={t('players.friend')} />
		default:
			return null
	}
}
