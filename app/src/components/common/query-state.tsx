import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { describeError, isGone } from '@/api/errors'
import { EmptyState } from './empty-state'
import { XStack, YStack } from './stacks'

const SKELETON_WIDTHS = ['62%', '44%', '70%', '52%', '38%', '66%', '48%', '58%'] as const

export type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
	refetch: () => unknown
}

/** `picture` is the shape that the real rows will have: people are round, music is square. */
export function SkeletonRows({
	picture = 'round',
}: {
	picture?: 'round' | 'square'
}): ReactElement {
	const { t } = useTranslation()
	return (
		<YStack testID='skeleton' role='progressbar' aria-label={t('common.loading')}>
			{SKELETON_WIDTHS.map((width, index) => (
				<XStack
					key={width}
					height='$row'
					gap='$md'
					paddingHorizontal='$lg'
					opacity={0.6 * (1 - index / SKELETON_WIDTHS.length)}
				>
					<YStack
						width='$touch'
						height='$touch'
						borderRadius={picture === 'round' ? '$full' : '$sm'}
						backgroundColor='$borderColor'
					/>
					<YStack flex={1} gap='$sm'>
						<YStack
							width={width}
							height='$line'
							borderRadius='$full'
							backgroundColor='$borderColor'
						/>
						<YStack
							width='30%'
							height='$bar'
							borderRadius='$full'
							backgroundColor='$borderColor'
						/>
					</YStack>
				</XStack>
			))}
		</YStack>
	)
}

interface QueryStateProps {
	query: QueryStatus
	picture?: 'round' | 'square'
}

/** Stands in for a query that has no data: offline, loading, gone, or failed with Retry. */
export function QueryState({ query, picture }: QueryStateProps): ReactElement {
	const { t } = useTranslation()
	if (query.isPaused) {
		return (
			<EmptyState
				testID='offline-state'
				icon='cloud-off-outline'
				tone='warning'
				title={t('common.offlineTitle')}
				hint={t('common.offlineHint')}
			/>
		)
	}
	if (!query.error || query.isFetching) return <SkeletonRows picture={picture} />
	if (isGone(query.error)) {
		return (
			<EmptyState
				testID='gone-state'
				icon='eye-off-outline'
				tone='muted'
				title={t('common.gone')}
				hint={describeError(query.error)}
			/>
		)
	}
	return (
		<EmptyState
			testID='error-state'
			icon='alert-circle-outline'
			tone='danger'
			title={t('common.loadFailed')}
			hint={describeError(query.error)}
			action={{
				testID: 'retry',
				label: t('common.retry'),
				onPress: () => void query.refetch(),
			}}
		/>
	)
}
