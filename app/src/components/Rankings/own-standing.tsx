import type { OwnStanding } from '@rhythm/core/contract/rankings'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RowText, XStack } from '@/components/common'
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
				<RowText variant='strong'>{t('rankings.own.unranked', counts)}</RowText>
				<RowText variant='quiet'>{t('rankings.own.progress', counts)}</RowText>
			</>
		)
	}
	const rating = format.rating(me.rating)
	if (me.rank === null || me.topPercent === null) {
		return (
			<>
				<RowText variant='strong'>{t('rankings.own.elsewhere')}</RowText>
				<RowText variant='quiet'>{t('rankings.own.rating', { rating })}</RowText>
			</>
		)
	}
	return (
		<>
			<XStack columnGap='$xs' flexWrap='wrap' alignItems='baseline'>
				<RowText testID='own-rank' variant='title' tone='primary'>
					{t('rankings.rank', { rank: format.number(me.rank) })}
				</RowText>
				<RowText variant='quiet'>
					{t('rankings.ofTotal', { total: format.number(total) })}
				</RowText>
				<Movement places={me.movement} />
			</XStack>
			<RowText variant='label'>
				{rating} · {t('rankings.own.top', { percent: format.percent(me.topPercent / 100) })}
			</RowText>
			<RowText testID='own-gap' variant='caption'>
				{gap}
			</RowText>
		</>
	)
}
