import type { Climb, Suggestion } from '@rhythm/core/contract/climb'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, SectionHeader, Text, YStack } from '@/components/common'
import { ChartRow } from '@/components/Rating/chart-row'
import { useFormat } from '@/locales/format'

interface StepProps {
	testID: string
	step: Suggestion
	padOnly: boolean
	badge?: ReactNode
}

function Step({ step: { chart, score, currentScore }, ...row }: StepProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const played = currentScore !== null
	return (
		<ChartRow
			chart={chart}
			title={t('climb.score', { score: format.number(score), title: songTitle(chart) })}
			detail={
				played
					? t('climb.best', { score: format.number(currentScore) })
					: t('climb.unplayed')
			}
			trailing={
				played && (
					<Text variant='strong' color='$primary'>
						+{format.number(score - currentScore)}
					</Text>
				)
			}
			{...row}
		/>
	)
}

/** The plays already made, then those still to make. A plan of one play comes with other choices. */
export function Plan({ climb, padOnly }: { climb: Climb; padOnly: boolean }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { plan, done, rows } = climb
	const others =
		plan.length === 1 ? rows.filter(({ chart }) => chart.id !== plan[0]?.chart.id) : []

	return (
		<YStack testID='plan' paddingBottom='$lg'>
			<SectionHeader title={t('climb.plan')} />
			<Text variant='quiet' paddingHorizontal='$lg' paddingTop='$md' paddingBottom='$xs'>
				{t(padOnly ? 'climb.toGoOnPad' : 'climb.toGo', { count: plan.length })}
			</Text>
			{done.map(({ chart, score }) => (
				<ChartRow
					key={chart.id}
					testID='plan-done'
					chart={chart}
					padOnly={padOnly}
					badge={
						<Icon name='check-bold' size='sm' tone='success' label={t('climb.done')} />
					}
					title={songTitle(chart)}
					detail={t('climb.raisedTo', { score: format.number(score) })}
				/>
			))}
			{plan.map((step, index) => (
				<Step
					key={step.chart.id}
					testID='plan-step'
					step={step}
					padOnly={padOnly}
					badge={
						done.length + plan.length > 1 && (
							<Text variant='label' color='$muted'>
								{done.length + index + 1}
							</Text>
						)
					}
				/>
			))}
			{others.length > 0 && (
				<YStack paddingTop='$md'>
					<SectionHeader title={t('climb.others')} />
					{others.map((step) => (
						<Step
							key={step.chart.id}
							testID='suggestion'
							step={step}
							padOnly={padOnly}
						/>
					))}
				</YStack>
			)}
		</YStack>
	)
}
