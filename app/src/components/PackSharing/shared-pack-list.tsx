import { useNavigation } from '@react-navigation/native'
import type { SharedPackSummary } from '@rhythm/core/contract/pack-sharing'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { Cover, Icon, QueryList, Row, type EmptyStateProps } from '@/components/common'

interface SharedPackListProps {
	testID: string
	query: UseInfiniteQueryResult<SharedPackSummary[]>
	describe: (pack: SharedPackSummary) => ReactNode
	empty: EmptyStateProps
}

export function SharedPackList({ describe, ...list }: SharedPackListProps): ReactElement {
	const navigation = useNavigation()
	return (
		<QueryList
			picture='square'
			rows={list.query.data}
			keyExtractor={(pack) => pack.id}
			renderRow={(pack) => (
				<Row
					testID='shared-pack-row'
					leading={<Cover id={pack.id} url={pack.coverUrl} size='md' />}
					title={pack.title}
					subtitle={describe(pack)}
					trailing={<Icon name='chevron-right' tone='muted' />}
					onPress={() => navigation.navigate('PackReview', { packId: pack.id })}
				/>
			)}
			{...list}
		/>
	)
}
