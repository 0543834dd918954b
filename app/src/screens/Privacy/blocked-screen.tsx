import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useBlocks } from '@/api/queries/friends'
import { QueryList } from '@/components/common'
import { PlayerRow } from '@/components/Players/player-row'
import { RelationButtons } from '@/components/Players/relation-buttons'

export function BlockedScreen(): ReactElement {
	const { t } = useTranslation()
	const query = useBlocks()
	return (
		<QueryList
			testID='blocked-players'
			query={query}
			rows={query.data?.rows}
			keyExtractor={({ player }) => player.id}
			renderRow={({ player }) => (
				<PlayerRow
					wrap
					testID={`blocked-${player.id}`}
					player={player}
					actions={<RelationButtons player={player} relation='blocked' />}
				/>
			)}
			empty={{
				icon: 'shield-check-outline',
				title: t('privacy.noneBlocked'),
				hint: t('privacy.noneBlockedHint'),
			}}
		/>
	)
}
