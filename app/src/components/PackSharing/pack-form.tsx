import { StackActions, useNavigation } from '@react-navigation/native'
import { MAX_ARCHIVE_BYTES, type SharedPack } from '@rhythm/core/contract/pack-sharing'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { createPackSender, sendPack } from '@/api/mutations/packs'
import { FormField, FormScreen, Icon, Text, useLeaveGuard } from '@/components/common'
import { useServerForm } from '@/hooks/use-server-form'
import { pickPicture, pickZip } from '@/services/files/pick'
import { CoverPreview } from './cover-preview'
import { FileField } from './file-field'
import { MEGABYTE, packSchema } from './pack-schema'
import { UploadControls } from './upload-controls'
import { useUpload } from './use-upload'

/** Shares a new pack or, given one, edits it. */
export function PackForm({ pack }: { pack?: SharedPack }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const upload = useUpload()
	const [sender] = useState(() => createPackSender(pack?.id))
	const [sentId, setSentId] = useState<string>()
	const isNew = pack === undefined

	const form = useServerForm({
		schema: packSchema(t, isNew),
		defaultValues: {
			title: pack?.title ?? '',
			description: pack?.description ?? '',
			cover: null,
			archive: null,
		},
		write: sendPack,
		input: (draft) => ({ sender, draft, options: upload.begin() }),
		onSent: ({ id }) => setSentId(id),
		onError: upload.noteFailure,
	})
	useLeaveGuard(sentId === undefined && (form.unsent || form.sending))

	// In an effect, so that the guard has been lifted by then.
	useEffect(() => {
		if (sentId === undefined) return
		navigation.dispatch(
			isNew ? StackActions.replace('PackReview', { packId: sentId }) : StackActions.pop(),
		)
	}, [sentId, isNew, navigation])

	const typing = { control: form.control, readOnly: form.sending }
	return (
		<FormScreen testID='pack-form'>
			{!isNew && <Text color='$muted'>{t('songs.mine.editHint')}</Text>}
			<FormField
				{...typing}
				name='title'
				testID='pack-title'
				label={t('songs.share.packTitle')}
			/>
			<FormField
				{...typing}
				multiline
				name='description'
				testID='pack-description'
				label={t('songs.share.description')}
			/>
			<FileField
				form={form}
				name='cover'
				label={t('songs.share.cover')}
				placeholder={t('songs.share.chooseCover')}
				pick={pickPicture}
				preview={(file) => <CoverPreview file={file} pack={pack} />}
			/>
			{!pack?.wasPublished && (
				<FileField
					form={form}
					name='archive'
					label={t('songs.share.archive')}
					placeholder={t(
						isNew ? 'songs.share.chooseArchive' : 'songs.mine.replaceArchive',
					)}
					hint={t('songs.share.archiveHint', { size: MAX_ARCHIVE_BYTES / MEGABYTE })}
					pick={pickZip}
					preview={() => <Icon name='folder-zip-outline' tone='primary' />}
				/>
			)}
			<UploadControls upload={upload} sending={form.sending} onSubmit={form.submit} />
		</FormScreen>
	)
}
