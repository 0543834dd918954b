import type { ModeratorAction } from '@rhythm/core/contract/reports'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useModeratorActions } from '@/api/queries/reports'
import { Icon, QueryList, Row, type IconName } from '@/components/common'
import { useByline } from './use-byline'

const ICONS: Record<ModeratorAction['action'], IconName> = {
	hide: 'eye-off-outline',
	dismiss: 'check',
	suspend: 'account-cancel-outline',
	lift: 'account-check-outline',
	publish: 'publish',
	reject: 'publish-off',
	correct: 'speedometer',
}

export function ActionLog(): ReactElement {
	const { t } = useTranslation()
	const byline = useByline('takenBy')
	const query = useModeratorActions()

	function renderRow({ action, targetType, player, ...taken }: ModeratorAction): ReactElement {
		const author = player?.displayName ?? t('moderation.noAuthor')
		const target = `${t(`moderation.targets.${targetType}`)} · ${author}`
		return (
			<Row
				wrap
				testID='moderator-action'
				title={t(`moderation.done.${action}`)}
				subtitle={`${target}\n${byline(taken.moderator, taken.takenAt)}`}
				leading={<Icon name={ICONS[action]} tone='primary' />}
			/>
		)
	}

	return (
		<QueryList
			testID='action-log'
			query={query}
			rows={query.data}
			keyExtractor={({ id }) => id}
			renderRow={renderRow}
			empty={{
				icon: 'history',
				title: t('moderation.noActions'),
				hint: t('moderation.noActionsHint'),
			}}
		/>
	)
}
