import type { Chart } from '@rhythm/core/contract/chart'
import type { ReactElement } from 'react'
import { GAME_TYPE_ICONS, Icon, Text, YStack } from '@/components/common'
import { useSongFacts } from './use-song-facts'

/** A chart's difficulty over its game type. */
export function Meter({ chart }: { chart: Chart }): ReactElement {
	const facts = useSongFacts()
	return (
		<YStack
			role='img'
			aria-label={facts.chartName(chart)}
			minWidth='$touch'
			minHeight='$touch'
			alignItems='center'
			justifyContent='center'
			borderRadius='$sm'
			backgroundColor='$highlight'
		>
			<Text testID='meter' variant='strong'>
				{chart.difficulty}
			</Text>
			<Icon name={GAME_TYPE_ICONS[chart.gameType]} size='xs' tone='primary' />
		</YStack>
	)
}
