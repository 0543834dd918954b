import type { Grade } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/configs/styling/tokens'
import { useFormat } from '@/locales/format'
import { GradeBadge } from './badge'
import { RowText } from './row-text'

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end', gap: SPACE.xxs } })

/** A score over its grade, for the end of a row. */
export function ScoreFigure({ score, grade }: { score: number; grade: Grade }): ReactElement {
	const format = useFormat()
	return (
		<View style={styles.figure}>
			<RowText variant='strong'>{format.number(score)}</RowText>
			<GradeBadge grade={grade} />
		</View>
	)
}
