import type { OpenReport, Resolution } from '@rhythm/core/contract/reports'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { decideReport } from '@/api/mutations/reports'
import { usePendingInputs } from '@/api/write'
import { askToConfirm, Button, XStack, YStack } from '@/components/common'
import { useMyId } from '@/stores/session'

export function ReportActions({ report }: { report: OpenReport }): ReactElement {
	const { t } = useTranslation()
	const myId = useMyId()
	const { id, author, targetType, content } = report
	const sending = usePendingInputs(decideReport).find((input) => input.id === id)?.action

	/** Adds what else a pack takes with it when it is hidden. */
	function withWarnings(hint: string): string {
		if (content?.type !== 'pack') return hint
		const { official, tournaments } = content
		return [
			official && t('moderation.officialWarning'),
			tournaments.length > 0 &&
				t('moderation.tournamentWarning', { names: tournaments.join(' · ') }),
			hint,
		]
			.filter(Boolean)
			.join('\n\n')
	}

	/** With a question, the moderator is asked first. */
	function buttonFor(
		action: Resolution,
		question?: { title: string; message: string },
	): ComponentProps<typeof Button> {
		const label = t(`moderation.act.${action}`)
		const onConfirm = (): void => decideReport({ id, action })
		return {
			label,
			compact: true,
			writes: true,
			testID: `report-${action}`,
			busy: sending === action,
			onPress: question
				? () =>
						askToConfirm({
							...question,
							confirmLabel: label,
							destructive: true,
							onConfirm,
						})
				: onConfirm,
		}
	}

	return (
		<YStack gap='$sm'>
			<XStack gap='$sm'>
				<Button grow {...buttonFor('dismiss')} />
				<Button
					grow
					tone='danger'
					{...buttonFor('hide', {
						title: t('moderation.hideTitle'),
						message: withWarnings(t(`moderation.hideHints.${targetType}`)),
					})}
				/>
			</XStack>
			{author && author.id !== myId && (
				<Button
					variant='plain'
					tone='danger'
					icon='account-cancel-outline'
					{...buttonFor('suspend', {
						title: t('moderation.suspendTitle', { name: author.displayName }),
						message: withWarnings(t('moderation.suspendHint')),
					})}
				/>
			)}
		</YStack>
	)
}
