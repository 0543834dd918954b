import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePendingPacks } from '@/api/queries/library'
import { SharedPackList } from '@/components/PackSharing/shared-pack-list'
import { joinFacts } from '@/components/Songs/use-song-facts'
import { useFormat } from '@/locales/format'

export function PendingPacksScreen(): ReactElement {
	const { t } = useTranslation()
	const format = useFormat()
	return (
		<SharedPackList
			testID='pending-packs'
			query={usePendingPacks()}
			describe={({ author, songCount: count, submittedAt }) =>
				joinFacts(
					author?.displayName,
					t('songs.songCount', { count }),
					format.date(submittedAt),
				)
			}
			empty={{
				icon: 'check-all',
				title: t('songs.review.empty'),
				hint: t('songs.review.emptyHint'),
			}}
		/>
	)
}
