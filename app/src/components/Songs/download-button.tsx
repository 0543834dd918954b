import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { requestDownloadLink } from '@/api/mutations/packs'
import { useIsWriting } from '@/api/write'
import { Button, Sheet, Text } from '@/components/common'
import { shareText } from '@/services/share'
import { showToast } from '@/services/toast'
import { useServer } from '@/stores/session'

/** A pack is played on a computer, so the phone passes on a link and stores nothing itself. */
export function DownloadButton({ packId }: { packId: string }): ReactElement {
	const { t } = useTranslation()
	const server = useServer()
	const busy = useIsWriting(requestDownloadLink, (id) => id === packId)
	const [unshared, setUnshared] = useState<string>()

	function passOn(link: string): void {
		shareText(link).then(
			(outcome) => showToast('info', t(`songs.download.${outcome}`)),
			() => setUnshared(link),
		)
	}

	return (
		<>
			<Button
				writes
				testID='download-pack'
				icon='tray-arrow-down'
				label={t('songs.download.label')}
				busy={busy}
				onPress={() =>
					requestDownloadLink(packId, { onDone: ({ url }) => passOn(server + url) })
				}
			/>
			<Sheet
				open={unshared !== undefined}
				testID='download-link-sheet'
				title={t('songs.download.label')}
				subtitle={t('songs.download.offered')}
				onClose={() => setUnshared(undefined)}
			>
				<Text userSelect='text' testID='download-link' padding='$lg'>
					{unshared}
				</Text>
			</Sheet>
		</>
	)
}
