import { useNavigation } from '@react-navigation/native'
import type { PlayerBest } from '@rhythm/core/contract/plays'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { ChartName } from './chart-name'
import { Cover } from './cover'
import { Row } from './row'
import { ScoreFigure } from './score-figure'

interface BestRowProps {
	best: Pick<PlayerBest, 'chart' | 'score' | 'grade'>
	/** In place of the artist. */
	byline?: string
	onPress?: () => void
	onLongPress?: () => void
}

/** A score on a chart. Unless told otherwise, it opens that chart's leaderboard. */
export function BestRow({
	best: { chart, score, grade },
	byline,
	onPress,
	onLongPress,
}: BestRowProps): ReactElement {
	const navigation = useNavigation()
	return (
		<Row
			testID={`best-${chart.id}`}
			leading={<Cover id={chart.songId} url={chart.coverUrl} />}
			title={songTitle(chart)}
			subtitle={<ChartName chart={chart} detail={byline ?? chart.artist} />}
			trailing={<ScoreFigure score={score} grade={grade} />}
			onPress={onPress ?? (() => navigation.navigate('Leaderboard', { chartId: chart.id }))}
			onLongPress={onLongPress}
		/>
	)
}
