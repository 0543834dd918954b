import type { ListQuery } from '@rhythm/core/contract/rankings'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { useFormat } from '@/locales/format'
import {
	isSamePlace,
	useRankingFilters,
	type Place,
	type RankingFilters,
} from '@/stores/ranking-filters'
import { boardName } from '@/utils/board-name'

/** Names only the places that the scope uses, so that one list is cached once. */
function listOf(filters: RankingFilters, place: Place | undefined): ListQuery {
	const { type, padOnly, scope } = filters
	if (!place || scope === 'world' || scope === 'friends') return { type, padOnly, scope }
	const { country, region } = place
	if (scope === 'country' || region === '') return { type, padOnly, scope: 'country', country }
	return { type, padOnly, scope, country, region }
}

/** Whose country and region the filters show: the place that was chosen, or the player's own. */
export function useRankingPlace(): Place | undefined {
	const home = useMe().data
	const chosen = useRankingFilters((filters) => filters.place)
	const hasMoved = home && chosen?.home && !isSamePlace(chosen.home, home)
	return chosen && !hasMoved ? chosen : home
}

/** The list that the filters choose. */
export function useRankingList(): ListQuery {
	return listOf(useRankingFilters(), useRankingPlace())
}

/** "World", "Japan", "California" or "Friends". */
export function useListName({ scope, country, region }: ListQuery): string {
	const { t } = useTranslation()
	const format = useFormat()
	if (region) return format.region(region) ?? region
	return country ? format.country(country) : t(`rankings.scope.${scope}`)
}

/** "Japan · Keyboard charts". */
export function useListTitle(list: ListQuery): string {
	const { t } = useTranslation()
	return `${useListName(list)} · ${boardName(t, list)}`
}
