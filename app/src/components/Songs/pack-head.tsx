import { useNavigation } from '@react-navigation/native'
import type { PackDetail } from '@rhythm/core/contract/library'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/common'
import { AlbumHead } from './album-head'
import { joinFacts, useSongFacts } from './use-song-facts'

export function PackHead({
	pack,
	children,
}: PropsWithChildren<{ pack: PackDetail }>): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const facts = useSongFacts()
	const { id, coverUrl, title, author, description, songs } = pack
	return (
		<AlbumHead
			id={id}
			coverUrl={coverUrl}
			title={title}
			facts={joinFacts(facts.source(pack), t('songs.songCount', { count: songs.length }))}
			link={
				author && {
					testID: 'pack-author',
					label: author.displayName,
					onPress: () => navigation.navigate('Profile', { playerId: author.id }),
				}
			}
		>
			{description !== '' && <Text textAlign='center'>{description}</Text>}
			{children}
		</AlbumHead>
	)
}
