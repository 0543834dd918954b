import type { Suggestion } from '@rhythm/core/contract/climb'
import type { ListQuery } from '@rhythm/core/contract/rankings'
import { gradeOf } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useClimb } from '@/api/queries/rankings'
import { QueryState, SectionHeader, Spinner, Text, YStack } from '@/components/common'
import { useListName } from '@/components/Rankings/use-ranking-list'
import { useFormat } from '@/locales/format'
import { ChartRow } from './chart-row'

function SuggestionRow({ row, padOnly }: { row: Suggestion; padOnly: boolean }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { chart, score, currentScore } = row
	const isNew = currentScore === null
	return (
		<ChartRow
			testID='suggestion'
			chart={chart}
			padOnly={padOnly}
			title={t('rankings.climb.score', { score: format.number(score), title: chart.title })}
			detail={
				isNew
					? t('rankings.climb.unplayed')
					: t('rankings.climb.best', { score: format.number(currentScore) })
			}
			figure={isNew ? t('rankings.climb.new') : `+${format.number(score - currentScore)}`}
			caption={t('common.grade', { grade: gradeOf(score) })}
		/>
	)
}

/** The smallest single plays that would each pass the next player of a list. */
export function HowToClimb({ list }: { list: ListQuery }): ReactElement {
	const { t } = useTranslation()
	const listName = useListName(list)
	const query = useClimb(list)
	const climb = query.data

	function lead({ ahead, rows }: NonNullable<typeof climb>): string {
		if (!ahead) return t('rankings.climb.first', { list: listName })
		const names = { name: ahead.player.displayName, list: listName }
		return t(rows.length > 0 ? 'rankings.climb.anyOf' : 'rankings.climb.tooFar', names)
	}

	return (
		<YStack testID='how-to-climb' paddingBottom='$md'>
			<SectionHeader title={t('rankings.climb.title')} />
			<YStack paddingHorizontal='$lg' paddingTop='$md' paddingBottom='$xs'>
				{climb && <Text color='$muted'>{lead(climb)}</Text>}
				{!climb && (query.isFetching ? <Spinner /> : <QueryState query={query} />)}
			</YStack>
			{climb?.rows.map((row) => (
				<SuggestionRow key={row.chart.id} row={row} padOnly={list.padOnly} />
			))}
		</YStack>
	)
}
