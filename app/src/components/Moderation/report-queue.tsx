import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useOpenReports } from '@/api/queries/reports'
import { QueryList } from '@/components/common'
import { SPACE } from '@/configs/styling/tokens'
import { ReportCard } from './report-card'

export function ReportQueue(): ReactElement {
	const { t } = useTranslation()
	const query = useOpenReports()
	return (
		<QueryList
			testID='report-queue'
			query={query}
			rows={query.data}
			keyExtractor={({ id }) => id}
			renderRow={(report) => <ReportCard report={report} />}
			contentContainerStyle={{ paddingBottom: SPACE.lg }}
			empty={{
				icon: 'flag-outline',
				title: t('moderation.noReports'),
				hint: t('moderation.noReportsHint'),
			}}
		/>
	)
}
