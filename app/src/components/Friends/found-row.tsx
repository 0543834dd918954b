import type { ListedPlayer } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRelation } from '@/api/queries/friends'
import { Flag } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { RelationButtons } from '@/components/Players/relation-buttons'

export function FoundRow({ player }: { player: ListedPlayer }): ReactElement {
	const { t } = useTranslation()
	const relation = useRelation(player.id)
	const { country, level } = player

	function detail(): string | undefined {
		if (relation === 'outgoing') return t('players.requestSent')
		return level === undefined ? undefined : t('common.level', { level })
	}

	return (
		<PlayerRow
			wrap
			testID={`found-${player.id}`}
			player={player}
			titleSuffix={country !== undefined && <Flag country={country} />}
			subtitle={detail()}
			actions={<RelationButtons player={player} relation={relation} />}
		/>
	)
}
