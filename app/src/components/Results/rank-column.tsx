import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { Text, XStack, YStack } from '@/components/common'
import { useWords } from './result-facts'

interface RankColumnProps {
	testID: string
	/** The list's name. */
	label: string
	rank: number
	beside: ReactNode
	under?: string
}

/** A rank on one list. Set several side by side in `RankColumns`. */
export function RankColumn({ testID, label, rank, beside, under }: RankColumnProps): ReactElement {
	const { t, format } = useWords()
	return (
		<YStack testID={testID} flexGrow={1} maxWidth='100%'>
			<Text variant='caption' numberOfLines={1}>
				{label}
			</Text>
			<XStack gap='$xs' alignItems='baseline'>
				<Text variant='title'>{t('rankings.rank', { rank: format.number(rank) })}</Text>
				{beside}
			</XStack>
			{under && <Text variant='caption'>{under}</Text>}
		</YStack>
	)
}

export function RankColumns({ children }: PropsWithChildren): ReactElement {
	return (
		<XStack flexWrap='wrap' alignItems='flex-start' columnGap='$lg' rowGap='$sm'>
			{children}
		</XStack>
	)
}
