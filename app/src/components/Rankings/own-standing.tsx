import type { OwnStanding } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, XStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import { Movement } from './movement'

interface StandingProps {
	me: OwnStanding
	total: number
}

function useGapText({ ahead }: OwnStanding): string {
	const { t } = useTranslation()
	const format = useFormat()
	if (!ahead) return t('rankings.own.first')
	const name = ahead.player.displayName
	if (ahead.gap === 0) return t('rankings.own.level', { name })
	return t('rankings.own.behind', { name, gap: format.rating(ahead.gap) })
}

/** The words of the docked row: your place, or why you have none. */
export function Standing({ me, total }: StandingProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const gap = useGapText(me)

	if (me.rating === null) {
		const counts = { done: me.bestCount, needed: BESTS_TO_RANK }
		return (
			<>
				<Text variant='strong'>{t('rankings.own.unranked', counts)}</Text>
				<Text variant='quiet'>{t('rankings.own.progress', counts)}</Text>
			</>
		)
	}
	const rating = format.rating(me.rating)
	if (me.rank === null || me.topPercent === null) {
		return (
			<>
				<Text variant='strong'>{t('rankings.own.elsewhere')}</Text>
				<Text variant='quiet'>{t('rankings.own.rating', { rating })}</Text>
			</>
		)
	}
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
			</XStack>
			<Text variant='label'>
				{rating} · {t('rankings.own.top', { percent: format.percent(me.topPercent / 100) })}
			</Text>
			<Text testID='own-gap' variant='caption'>
				{gap}
			</Text>
		</>
	)
}
