import type { Scope } from '@rhythm/core/contract/rankings'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { Divider, FilterButton, XStack, YStack } from '@/components/common'
import { PadOnlyButton, PadOnlyHint } from '@/components/Rankings/pad-only-button'
import { SCOPE_ICONS, ScopeSheet } from '@/components/Rankings/scope-sheet'
import { useFormat } from '@/locales/format'

export interface BoardFilter {
	scope: Scope
	padOnly: boolean
}

/** A leaderboard's country and region are the player's own. */
export function BoardFilters({
	scope,
	padOnly,
	onChange,
}: BoardFilter & { onChange: (change: Partial<BoardFilter>) => void }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const me = useMe().data
	const [choosing, setChoosing] = useState(false)
	const places: Partial<Record<Scope, string>> = me
		? { country: format.country(me.country), region: format.region(me.region) }
		: {}
	const name = places[scope] ?? t(`rankings.scope.${scope}`)
	return (
		<YStack>
			<XStack
				paddingLeft='$sm'
				paddingRight='$lg'
				justifyContent='space-between'
				flexWrap='wrap'
			>
				<FilterButton
					opens
					active
					testID='board-scope'
					icon={SCOPE_ICONS[scope]}
					label={name}
					aria-label={`${t('rankings.scopeTitle')}: ${name}`}
					onPress={() => setChoosing(true)}
				/>
				<PadOnlyButton value={padOnly} onChange={(value) => onChange({ padOnly: value })} />
			</XStack>
			{padOnly && <PadOnlyHint />}
			<Divider />
			{choosing && me && (
				<ScopeSheet
					scope={scope}
					place={me}
					onChoose={(chosen) => onChange({ scope: chosen })}
					onClose={() => setChoosing(false)}
				/>
			)}
		</YStack>
	)
}
