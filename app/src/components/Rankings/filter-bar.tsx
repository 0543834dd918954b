import type { ListQuery } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { FilterButton, IconButton, XStack, YStack } from '@/components/common'
import { SIZE } from '@/configs/styling/tokens'
import { setRankingFilters } from '@/stores/ranking-filters'
import { GameTypeTabs } from './game-type-tabs'
import { PadOnlyButton } from './pad-only-button'
import { PlaceSheet } from './place-sheet'
import { SCOPE_ICONS, ScopeSheet } from './scope-sheet'
import { useListName, useRankingPlace } from './use-ranking-list'

export function FilterBar({ list, onFind }: { list: ListQuery; onFind: () => void }): ReactElement {
	const { t } = useTranslation()
	const [sheet, setSheet] = useState<'scope' | 'country' | 'region' | null>(null)
	const name = useListName(list)
	const home = useMe().data
	const place = useRankingPlace()
	const { type, padOnly, scope } = list
	// A sheet that gave way to the next one reports its closing late.
	const closing = (which: typeof sheet) => (): void =>
		setSheet((current) => (current === which ? null : current))

	return (
		<YStack borderBottomWidth={SIZE.hairline} borderColor='$borderColor'>
			<GameTypeTabs
				testID='game-type'
				value={type}
				onChange={(chosen) => setRankingFilters({ type: chosen })}
			/>
			<XStack paddingLeft='$sm' justifyContent='space-between'>
				<XStack flexShrink={1}>
					<FilterButton
						opens
						active
						testID='scope'
						icon={SCOPE_ICONS[scope]}
						label={name}
						aria-label={`${t('rankings.scopeTitle')}: ${name}`}
						onPress={() => setSheet('scope')}
					/>
					<XStack>
						<PadOnlyButton
							value={padOnly}
							onChange={(value) => setRankingFilters({ padOnly: value })}
						/>
					</XStack>
				</XStack>
				<IconButton
					testID='open-find'
					icon='magnify'
					label={t('rankings.find.title')}
					onPress={onFind}
				/>
			</XStack>
			{sheet === 'scope' && place && (
				<ScopeSheet
					scope={scope}
					place={place}
					onChoose={(chosen) => setRankingFilters({ scope: chosen })}
					onPick={setSheet}
					onClose={closing(sheet)}
				/>
			)}
			{(sheet === 'country' || sheet === 'region') && place && home && (
				<PlaceSheet
					kind={sheet}
					board={{ type, padOnly }}
					place={place}
					home={home}
					onClose={closing(sheet)}
				/>
			)}
		</YStack>
	)
}
