import type { ModeratorAction } from '@rhythm/core/contract/reports'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useModeratorActions } from '@/api/queries/reports'
import { Icon, QueryList, Row, type IconName } from '@/components/common'
import { joinFacts } from '@/components/Songs/use-song-facts'
import { useFormat } from '@/locales/format'
import { chartName } from '@/utils/chart-name'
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
	const format = useFormat()
	const query = useModeratorActions()

	/** A profile needs no name, since its player has one. */
	function nameOf(content: ModeratorAction['content']): string | undefined {
		if (content?.type === 'pack') return content.title
		if (content?.type === 'message') return content.text
		if (content?.type !== 'play') return undefined
		const { score, chart } = content
		return joinFacts(
			format.number(score),
			...(chart ? [songTitle(chart), chartName(t, chart)] : []),
		)
	}

	function renderRow({
		action,
		targetType,
		player,
		content,
		...taken
	}: ModeratorAction): ReactElement {
		const author = player?.displayName ?? t('moderation.noAuthor')
		const target = `${t(`moderation.targets.${targetType}`)} · ${author}`
		return (
			<Row
				wrap
				testID='moderator-action'
				title={t(`moderation.done.${action}`)}
				subtitle={[target, nameOf(content), byline(taken.moderator, taken.takenAt)]
					.filter(Boolean)
					.join('\n')}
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
