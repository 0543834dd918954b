import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMyPacks } from '@/api/queries/library'
import { Text } from '@/components/common'
import { SharedPackList } from '@/components/PackSharing/shared-pack-list'
import { StatusChip } from '@/components/PackSharing/status-chip'

export function MyPacksScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	return (
		<SharedPackList
			testID='my-packs'
			query={useMyPacks()}
			describe={({ status, rejectionReason }) => (
				<>
					<StatusChip status={status} />
					{rejectionReason !== null && (
						<Text variant='quiet' numberOfLines={2}>
							{rejectionReason}
						</Text>
					)}
				</>
			)}
			empty={{
				icon: 'folder-music-outline',
				title: t('songs.mine.empty'),
				hint: t('songs.mine.emptyHint'),
				action: {
					writes: true,
					testID: 'share-my-first-pack',
					label: t('songs.share.title'),
					onPress: () => navigation.navigate('SharePack'),
				},
			}}
		/>
	)
}
