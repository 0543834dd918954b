import type { Grade } from '@rhythm/core/rules/scoring'
import type { ReactElement } from 'react'
import { useFormat } from '@/locales/format'
import { GradeBadge } from './badge'
import { YStack } from './stacks'
import { Text } from './text'

/** A score over its grade, for the end of a row. */
export function ScoreFigure({ score, grade }: { score: number; grade: Grade }): ReactElement {
	const format = useFormat()
	return (
		<YStack alignItems='flex-end' gap='$xxs'>
			<Text variant='strong'>{format.number(score)}</Text>
			<GradeBadge grade={grade} />
		</YStack>
	)
}
