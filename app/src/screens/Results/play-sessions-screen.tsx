import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlaySessions } from '@/api/queries/results'
import { QueryList } from '@/components/common'
import { SessionRow } from '@/components/Results/session-row'

export function PlaySessionsScreen(): ReactElement {
	const { t } = useTranslation()
	const query = usePlaySessions()
	return (
		<QueryList
			testID='sessions'
			query={query}
			rows={query.data}
			keyExtractor={({ id }) => id}
			renderRow={(session) => <SessionRow session={session} />}
			picture='square'
			empty={{
				icon: 'history',
				title: t('results.session.none'),
				hint: t('results.session.noneHint'),
			}}
		/>
	)
}
