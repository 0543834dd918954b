import type { RankedLocalScore } from '@rhythm/core/contract/arcades'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { GradeBadge } from '@/components/common'
import { usePlayerPress } from '@/components/Players/use-player-press'
import { RankedRow } from '@/components/Rankings/ranked-row'
import { useRowLayout } from '@/components/Rankings/use-row-layout'
import { useFormat } from '@/locales/format'

export function LocalScoreRow({
	row,
	testID = 'local-score',
}: {
	row: RankedLocalScore
	testID?: string
}): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const layout = useRowLayout(row.rank)
	const press = usePlayerPress(row.player)
	return (
		<RankedRow
			testID={testID}
			layout={layout}
			rank={row.rank}
			player={row.player}
			figure={format.number(row.score)}
			// Beside the name, the badge would cut a long one short.
			underFigure={layout.figureBeside && <GradeBadge grade={row.grade} />}
			detail={layout.figureBeside ? '' : t('common.grade', { grade: row.grade })}
			{...press}
		/>
	)
}
