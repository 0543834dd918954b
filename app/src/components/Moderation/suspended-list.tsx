import type { Suspension } from '@rhythm/core/contract/reports'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { liftSuspension } from '@/api/mutations/reports'
import { useSuspensions } from '@/api/queries/reports'
import { useIsWriting } from '@/api/write'
import { askToConfirm, Avatar, Button, QueryList, Row } from '@/components/common'
import { useByline } from './use-byline'

function SuspendedRow({ suspension }: { suspension: Suspension }): ReactElement {
	const { t } = useTranslation()
	const byline = useByline('takenBy')
	const { player, hiddenName, moderator, takenAt } = suspension
	const lifting = useIsWriting(liftSuspension, (id) => id === player.id)
	const name = hiddenName ?? player.displayName

	function askToLift(): void {
		askToConfirm({
			title: t('moderation.liftTitle', { name }),
			message: t('moderation.liftHint'),
			confirmLabel: t('moderation.act.lift'),
			onConfirm: () => liftSuspension(player.id),
		})
	}

	return (
		<Row
			wrap
			testID='suspension'
			title={name}
			subtitle={byline(moderator, takenAt)}
			leading={<Avatar player={{ ...player, displayName: name }} />}
			actions={
				<Button
					compact
					writes
					testID='lift-suspension'
					label={t('moderation.act.lift')}
					aria-label={t('moderation.liftLabel', { name })}
					busy={lifting}
					onPress={askToLift}
				/>
			}
		/>
	)
}

export function SuspendedList(): ReactElement {
	const { t } = useTranslation()
	const query = useSuspensions()
	return (
		<QueryList
			testID='suspended-list'
			query={query}
			rows={query.data}
			keyExtractor={({ player }) => player.id}
			renderRow={(suspension) => <SuspendedRow suspension={suspension} />}
			empty={{
				icon: 'account-check-outline',
				title: t('moderation.noneSuspended'),
				hint: t('moderation.noneSuspendedHint'),
			}}
		/>
	)
}
