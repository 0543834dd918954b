import type { ReactElement, ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { showError } from '@/api/errors'
import type { PackDraft } from '@/api/mutations/packs'
import { Card, FieldFrame, Icon, Row } from '@/components/common'
import type { ServerForm } from '@/hooks/use-server-form'
import type { PickedFile } from '@/services/files/types'

interface FileFieldProps {
	form: ServerForm<PackDraft, PackDraft>
	name: 'cover' | 'archive'
	label: string
	placeholder: string
	hint?: string
	pick: () => Promise<PickedFile | null>
	preview: (file: PickedFile | null) => ReactNode
}

export function FileField({
	form,
	name,
	placeholder,
	pick,
	preview,
	...frame
}: FileFieldProps): ReactElement {
	const { field, fieldState } = useController({ control: form.control, name })
	const testID = `pack-${name}`
	const shown = field.value?.name ?? placeholder

	function take(file: PickedFile | null): void {
		if (file) form.setValue(name, file, { shouldDirty: true, shouldValidate: true })
	}

	return (
		<FieldFrame testID={testID} problem={fieldState.error?.message} {...frame}>
			<Card padding='$none' borderColor={fieldState.error ? '$danger' : '$borderColor'}>
				<Row
					testID={testID}
					aria-label={`${frame.label}: ${shown}`}
					disabled={form.sending}
					leading={preview(field.value)}
					title={shown}
					tone={field.value ? 'color' : 'primary'}
					trailing={<Icon name='chevron-right' tone='muted' />}
					onPress={() => void pick().then(take, showError)}
				/>
			</Card>
		</FieldFrame>
	)
}
