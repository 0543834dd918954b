import { useNavigation } from '@react-navigation/native'
import { MAX_SEARCH_LENGTH, type ListedPack, type Source } from '@rhythm/core/contract/library'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePacks } from '@/api/queries/library'
import {
	Button,
	Cover,
	Divider,
	Icon,
	QueryList,
	Row,
	SearchField,
	Text,
	XStack,
	YStack,
	type EmptyStateProps,
} from '@/components/common'
import { useDebounced } from '@/hooks/use-debounced'
import { SourceFilter } from './choice-filter'
import { joinFacts, useSongFacts } from './use-song-facts'

function PackRow({ pack }: { pack: ListedPack }): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const facts = useSongFacts()
	const { foundSong, songCount: count } = pack
	return (
		<Row
			testID='pack-row'
			leading={<Cover id={pack.id} url={pack.coverUrl} size='md' />}
			title={pack.title}
			subtitle={
				<>
					<Text variant='quiet' numberOfLines={1}>
						{joinFacts(
							facts.source(pack),
							t('songs.songCount', { count }),
							pack.author?.displayName,
						)}
					</Text>
					{foundSong && (
						<Text variant='quiet' color='$primary' numberOfLines={1}>
							{joinFacts(songTitle(foundSong), foundSong.artist)}
						</Text>
					)}
				</>
			}
			trailing={<Icon name='chevron-right' tone='muted' />}
			onPress={() => navigation.navigate('Pack', { packId: pack.id })}
		/>
	)
}

export function PackBrowser(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const [typed, setTyped] = useState('')
	const [source, setSource] = useState<Source>()
	const search = useDebounced(typed.trim())
	const query = usePacks(search, source)
	const empty: EmptyStateProps = search
		? { icon: 'magnify', title: t('common.noMatches'), hint: t('common.noMatchesHint') }
		: {
				icon: 'music-box-multiple-outline',
				title: t('songs.empty'),
				hint: t('songs.emptyHint'),
				action: {
					writes: true,
					testID: 'share-first-pack',
					label: t('songs.share.title'),
					onPress: () => navigation.navigate('SharePack'),
				},
			}
	return (
		<>
			<YStack paddingHorizontal='$lg' paddingTop='$md'>
				<SearchField
					testID='pack-search'
					label={t('songs.search')}
					maxLength={MAX_SEARCH_LENGTH}
					value={typed}
					onChangeText={setTyped}
				/>
			</YStack>
			<XStack paddingHorizontal='$sm' justifyContent='space-between'>
				<SourceFilter value={source} onChange={setSource} />
				<Button
					compact
					variant='plain'
					testID='open-my-packs'
					icon='folder-music-outline'
					label={t('songs.mine.title')}
					onPress={() => navigation.navigate('MyPacks')}
				/>
			</XStack>
			<Divider />
			<QueryList
				key={`${source}/${search}`}
				testID='pack-list'
				picture='square'
				query={query}
				rows={query.data}
				keyExtractor={(pack) => pack.id}
				renderRow={(pack) => <PackRow pack={pack} />}
				empty={empty}
			/>
		</>
	)
}
