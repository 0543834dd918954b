import type { ListQuery, OwnStanding } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK, COUNTED_BESTS } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, XStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { Movement } from './movement'
import { OwnGap } from './own-gap'

/** "Top 13%" says nothing of a short list, nor of its leader, and "Top 80%" is no praise. */
const SHARE_SHOWN = { fromPlayers: 100, upToPercent: 50 }

interface StandingProps {
	list: ListQuery
	me: OwnStanding
	total: number
}

/** The words of the docked row: your place, or why you have none. */
export function Standing({ list, me, total }: StandingProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()

	if (me.rating === null) {
		const counts = { done: me.bestCount, needed: BESTS_TO_RANK }
		return (
			<>
				<Text variant='strong'>{t('rankings.own.unranked', counts)}</Text>
				<Text variant='quiet'>{t('rankings.own.progress', counts)}</Text>
			</>
		)
	}
	const provisional =
		me.bestCount < COUNTED_BESTS &&
		t('rankings.provisional', { done: me.bestCount, most: COUNTED_BESTS })
	if (me.rank === null || me.topPercent === null) {
		const rating = format.rating(me.rating) + (provisional ? ` (${provisional})` : '')
		return (
			<>
				<Text variant='strong'>{t('rankings.own.elsewhere')}</Text>
				<Text variant='quiet'>{t('rankings.own.rating', { rating })}</Text>
			</>
		)
	}
	const share =
		me.rank > 1 &&
		total >= SHARE_SHOWN.fromPlayers &&
		me.topPercent <= SHARE_SHOWN.upToPercent &&
		t('rankings.own.top', { percent: format.percent(me.topPercent / 100) })

	return (
		<>
			<XStack columnGap='$xs' flexWrap='wrap' alignItems='baseline'>
				<Text testID='own-rank' variant='title' color='$primary'>
					{t('rankings.rank', { rank: format.number(me.rank) })}
				</Text>
				<Text variant='quiet'>
					{t('rankings.ofTotal', { total: format.number(total) })}
				</Text>
				<Movement places={me.movement} />
				{share && <Text variant='caption'>{share}</Text>}
			</XStack>
			<Text testID='own-rating' variant='label'>
				{format.rating(me.rating)}
				{provisional && <Text variant='caption'> · {provisional}</Text>}
			</Text>
			<OwnGap list={list} me={me} />
		</>
	)
}
