import type { ArcadeDetails } from '@rhythm/core/contract/arcades'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, GAME_TYPE_ICONS, IconDisc, QueryList, Row } from '@/components/common'

export function MachineList({ query }: { query: UseQueryResult<ArcadeDetails> }): ReactElement {
	const { t } = useTranslation()
	return (
		<QueryList
			testID='machine-list'
			query={query}
			rows={query.data?.machines}
			keyExtractor={({ id }) => id}
			renderRow={({ name, model, gameType, online }) => (
				<Row
					wrap
					testID='machine'
					leading={<IconDisc icon={GAME_TYPE_ICONS[gameType]} />}
					title={name}
					subtitle={[model, t(`common.gameType.${gameType}`)].filter(Boolean).join(' · ')}
					trailing={
						<Chip
							tone={online ? 'success' : 'muted'}
							label={t(online ? 'common.online' : 'common.offline')}
						/>
					}
				/>
			)}
			empty={{
				icon: 'gamepad-square-outline',
				title: t('compete.arcades.noMachines'),
				hint: t('compete.arcades.noMachinesHint'),
			}}
		/>
	)
}
