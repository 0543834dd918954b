import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { CompareFilter } from '@/api/queries/players'
import { FilterButton, XStack, YStack } from '@/components/common'
import { GameTypeTabs } from '@/components/Rankings/game-type-tabs'
import { PadOnlyButton } from '@/components/Rankings/pad-only-button'

interface CompareFiltersProps {
	filter: CompareFilter
	onChange: (change: Partial<CompareFilter>) => void
}

export function CompareFilters({
	filter: { type, padOnly, theyLead },
	onChange,
}: CompareFiltersProps): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack>
			<GameTypeTabs
				testID='compare-type'
				value={type}
				onChange={(chosen) => onChange({ type: chosen })}
			/>
			<XStack
				paddingLeft='$sm'
				paddingRight='$lg'
				justifyContent='space-between'
				flexWrap='wrap'
			>
				<FilterButton
					testID='they-lead'
					icon={theyLead ? 'checkbox-marked' : 'checkbox-blank-outline'}
					label={t('results.compare.theyLead')}
					aria-label={t('results.compare.theyLead')}
					active={theyLead}
					onPress={() => onChange({ theyLead: !theyLead })}
				/>
				<PadOnlyButton value={padOnly} onChange={(value) => onChange({ padOnly: value })} />
			</XStack>
		</YStack>
	)
}
