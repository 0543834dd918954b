import type { Scope } from '@rhythm/core/contract/rankings'
import { regionsOf } from '@rhythm/core/rules/places'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Icon, Row, Sheet, type IconName } from '@/components/common'
import { useFormat } from '@/locales/format'
import type { Place } from '@/stores/ranking-filters'

export const SCOPE_ICONS: Record<Scope, IconName> = {
	world: 'earth',
	country: 'flag-outline',
	region: 'map-marker-outline',
	friends: 'account-heart-outline',
}

interface ScopeSheetProps {
	scope: Scope
	place: Place
	onChoose: (scope: Scope) => void
	/** Opens a picker of other places. Without it, only `place` is on offer. */
	onPick?: (kind: 'country' | 'region') => void
	onClose: () => void
}

export function ScopeSheet({
	scope,
	place,
	onChoose,
	onPick,
	onClose,
}: ScopeSheetProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()

	function choose(chosen: Scope): void {
		if (chosen === 'region' && place.region === '' && onPick) return onPick('region')
		onChoose(chosen)
		onClose()
	}

	const option = (value: Scope, subtitle: string): ReactElement => {
		const tone = value === scope ? 'primary' : 'color'
		return (
			<Row
				testID={`scope-${value}`}
				role='radio'
				aria-checked={value === scope}
				highlighted={value === scope}
				leading={<Icon name={SCOPE_ICONS[value]} tone={tone} />}
				title={t(`rankings.scope.${value}`)}
				subtitle={subtitle}
				onPress={() => choose(value)}
				actions={
					onPick &&
					(value === 'country' || value === 'region') && (
						<Button
							compact
							testID={`change-${value}`}
							variant='plain'
							label={t('rankings.change')}
							aria-label={t(`rankings.another.${value}`)}
							onPress={() => onPick(value)}
						/>
					)
				}
			/>
		)
	}

	return (
		<Sheet open testID='scope-sheet' title={t('rankings.scopeTitle')} onClose={onClose}>
			{option('world', t('rankings.worldHint'))}
			{option('country', format.country(place.country))}
			{regionsOf(place.country).length > 0 &&
				option('region', format.region(place.region) ?? t('common.chooseRegion'))}
			{option('friends', t('rankings.friendsHint'))}
		</Sheet>
	)
}
