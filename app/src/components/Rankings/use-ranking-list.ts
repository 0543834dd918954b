import type { ListQuery } from '@rhythm/core/contract/rankings'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { useFormat } from '@/locales/format'
import { useRankingFilters, type Place, type RankingFilters } from '@/stores/ranking-filters'

/** Names only the places that the scope uses, so that one list is cached once. */
function listOf(filters: RankingFilters, home: Place | undefined): ListQuery {
	const { type, padOnly, scope } = filters
	const place = filters.place ?? home
	if (!place || scope === 'world' || scope === 'friends') return { type, padOnly, scope }
	const { country, region } = place
	if (scope === 'country' || region === '') return { type, padOnly, scope: 'country', country }
	return { type, padOnly, scope, country, region }
}

/** The list that the filters choose. */
export function useRankingList(): ListQuery {
	return listOf(useRankingFilters(), useMe().data)
}

/** "World", "Japan", "California" or "Friends". */
export function useListName({ scope, country, region }: ListQuery): string {
	const { t } = useTranslation()
	const format = useFormat()
	if (region) return format.region(region) ?? region
	return country ? format.country(country) : t(`rankings.scope.${scope}`)
}
