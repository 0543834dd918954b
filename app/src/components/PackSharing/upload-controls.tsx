import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ProgressBar, Text, YStack } from '@/components/common'
import { useFormat } from '@/locales/format'
import type { Upload } from './use-upload'

interface UploadControlsProps {
	upload: Upload
	sending: boolean
	onSubmit: () => void
}

export function UploadControls({ upload, sending, onSubmit }: UploadControlsProps): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	const { progress, retryable } = upload

	if (!sending) {
		return (
			<YStack gap='$sm'>
				{retryable && (
					<Text testID='upload-failed' role='alert' color='$danger'>
						{t('songs.share.failed')}
					</Text>
				)}
				<Button
					writes
					testID='pack-submit'
					variant='filled'
					label={t(retryable ? 'common.retry' : 'songs.share.submit')}
					onPress={onSubmit}
				/>
			</YStack>
		)
	}

	// With the last byte sent, cancelling would no longer stop the server.
	const sent = progress >= 1
	const percent = format.percent(Math.floor(progress * 100) / 100)
	const label = sent ? t('songs.share.reading') : t('songs.share.uploading', { percent })
	return (
		<YStack gap='$sm'>
			<Text variant='label'>{label}</Text>
			<ProgressBar testID='upload-progress' share={progress} label={label} />
			<Button
				testID='upload-cancel'
				label={t('common.cancel')}
				disabled={sent}
				onPress={upload.cancel}
			/>
		</YStack>
	)
}
