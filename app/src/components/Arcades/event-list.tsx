import type { ArcadeDetails } from '@rhythm/core/contract/arcades'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconDisc, QueryList, Row, Text } from '@/components/common'
import { useFormat } from '@/locales/format'

export function EventList({ query }: { query: UseQueryResult<ArcadeDetails> }): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const events = query.data?.events
	return (
		<QueryList
			testID='event-list'
			query={query}
			rows={events}
			keyExtractor={({ id }) => id}
			renderRow={({ title, startsAt }) => (
				<Row
					wrap
					testID='event'
					leading={<IconDisc icon='calendar-star' />}
					title={title}
					subtitle={format.dateTime(startsAt)}
				/>
			)}
			ListFooterComponent={
				events?.length ? (
					<Text variant='caption' padding='$lg'>
						{t('compete.arcades.yourTime')}
					</Text>
				) : undefined
			}
			empty={{
				icon: 'calendar-blank-outline',
				title: t('compete.arcades.noEvents'),
				hint: t('compete.arcades.noEventsHint'),
			}}
		/>
	)
}
