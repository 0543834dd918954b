import type { ListedPlayer } from '@rhythm/core/contract/player'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRelation } from '@/api/queries/friends'
import { Flag } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { RelationButtons } from '@/components/Players/relation-buttons'
import { useFormat } from '@/locales/format'

interface FoundRowProps {
	player: ListedPlayer
	/** Their place in your region's ranking, if that is why they are listed. */
	rank?: number
}

export function FoundRow({ player, rank }: FoundRowProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const relation = useRelation(player.id)
	const { country, level } = player

	function detail(): string | undefined {
		if (relation === 'outgoing') return t('players.requestSent')
		if (rank !== undefined) return t('friends.nearbyRank', { rank: format.number(rank) })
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
