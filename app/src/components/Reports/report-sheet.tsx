import {
	complaint,
	MAX_NOTE_LENGTH,
	REASONS,
	type Reason,
	type ReportTarget,
	type TargetType,
} from '@rhythm/core/contract/reports'
import { characterCount } from '@rhythm/core/rules/text'
import { useState, type ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import { sendReport } from '@/api/mutations/reports'
import { Button, ChoiceRow, FormField, Sheet, YStack, type SheetAction } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { i18n } from '@/locales'
import { onSessionEnd } from '@/stores/session'
import { randomId } from '@/utils/random-id'

const LIKELIEST_REASON: Record<TargetType, Reason> = {
	user: 'abuse',
	message: 'abuse',
	pack: 'inappropriate_pack',
	play: 'cheating_score',
}

const useReport = create<{ target: ReportTarget | null; open: boolean }>(() => ({
	target: null,
	open: false,
}))

onSessionEnd(() => useReport.setState({ target: null, open: false }))

export function openReport(target: ReportTarget): void {
	useReport.setState({ target, open: true })
}

/** The Report entry of an action sheet. */
export function reportAction(target: ReportTarget): SheetAction {
	return {
		testID: `action-report-${target.targetType}`,
		label: i18n.t(`reports.title.${target.targetType}`),
		icon: 'flag-outline',
		destructive: true,
		writes: true,
		onPress: () => openReport(target),
	}
}

function close(): void {
	useReport.setState({ open: false })
}

function ReportSheet({ target, open }: { target: ReportTarget; open: boolean }): ReactElement {
	const { t } = useTranslation()
	// Every try of one report has the same id, so a lost answer does not end in "already reported".
	const [id, setId] = useState(randomId)
	const form = useServerForm({
		schema: complaint,
		defaultValues: { reason: LIKELIEST_REASON[target.targetType], note: '' },
		write: sendReport,
		input: (values) => ({ id, ...target, ...values }),
		onSent: () => {
			close()
			form.reset()
			setId(randomId())
		},
	})
	const { control } = form
	const chosen = useController({ control, name: 'reason' }).field
	const used = characterCount(useWatch({ control, name: 'note' }) ?? '')

	return (
		<Sheet
			testID='report-sheet'
			open={open}
			onClose={close}
			title={t(`reports.title.${target.targetType}`)}
			subtitle={t('reports.hint')}
		>
			<YStack role='radiogroup' aria-label={t('reports.reason')}>
				{REASONS.map((reason) => (
					<ChoiceRow
						key={reason}
						testID={`report-reason-${reason}`}
						title={t(`reports.reasons.${reason}`)}
						selected={chosen.value === reason}
						onPress={() => chosen.onChange(reason)}
					/>
				))}
			</YStack>
			<YStack gap='$md' paddingHorizontal='$lg' paddingTop='$sm'>
				<FormField
					multiline
					control={control}
					name='note'
					testID='report-note'
					label={t('reports.note')}
					hint={t('reports.noteLength', { used, max: MAX_NOTE_LENGTH })}
				/>
				<Button
					writes
					testID='report-submit'
					variant='filled'
					label={t('reports.send')}
					busy={form.sending}
					onPress={form.submit}
				/>
			</YStack>
		</Sheet>
	)
}

/** The form outlives a closed sheet, so a stray swipe loses no note. */
export function ReportSheetHost(): ReactElement | null {
	const { target, open } = useReport()
	return target && <ReportSheet key={target.targetId} target={target} open={open} />
}
