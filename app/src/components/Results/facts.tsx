import type { RatedPlay } from '@rhythm/core/contract/results'
import { COUNTED_BESTS, pointsOf, valueOfPoints } from '@rhythm/core/rules/rating'
import type { ComponentProps, ReactElement } from 'react'
import { Text, XStack } from '@/components/common'
import { differenceOf, useWords, type Fact } from './result-facts'

interface FactsProps {
	/** Each fact's test id is this and its name. */
	testID: string
	facts: (Fact | null)[]
	variant?: 'tag' | 'label'
}

/** Facts on one line, which wraps between them where there is no room. */
export function Facts({ testID, facts, variant = 'tag' }: FactsProps): ReactElement {
	return (
		<XStack flexWrap='wrap' columnGap='$sm'>
			{facts
				.filter((fact) => fact !== null)
				.map(({ name, text, tone }) => (
					<Text
						key={name}
						testID={`${testID}-${name}`}
						variant={variant}
						color={`$${tone}`}
						maxWidth='100%'
					>
						{text}
					</Text>
				))}
		</XStack>
	)
}

/** A play lowers a rating in only one way: as a new chart, worth less than a provisional average. */
export function WhyItFell({
	play,
	...text
}: { play: RatedPlay } & ComponentProps<typeof Text>): ReactElement | null {
	const { t, format } = useWords()
	if ((differenceOf(play.rating) ?? 0) >= 0) return null
	const value = format.rating(valueOfPoints(pointsOf(play.score, play.chart.difficulty)))
	return (
		<Text variant='caption' {...text}>
			{t('results.result.fell', { value, most: COUNTED_BESTS })}
		</Text>
	)
}
