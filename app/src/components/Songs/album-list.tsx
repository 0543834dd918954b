import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { hasStatus } from '@/api/errors'
import { QueryList } from '@/components/common'

interface AlbumListProps<Album, Item> {
	testID: string
	query: UseQueryResult<Album>
	rowsOf: (album: Album) => Item[]
	renderHead: (album: Album) => ReactElement
	renderRow: (item: Item, index: number) => ReactElement
}

/** The page of a pack or a song. Once the server stops showing it, the saved copy goes too. */
export function AlbumList<Album, Item extends { id: string }>({
	rowsOf,
	renderHead,
	...list
}: AlbumListProps<Album, Item>): ReactElement {
	const { t } = useTranslation()
	const gone = hasStatus(list.query.error, 404)
	const album = gone ? undefined : list.query.data
	const rows = album ? rowsOf(album) : undefined
	return (
		<QueryList
			picture='square'
			rows={gone ? [] : rows}
			keyExtractor={(item) => item.id}
			ListHeaderComponent={album ? renderHead(album) : null}
			empty={{ icon: 'music-off', title: t('songs.gone'), hint: t('songs.goneHint') }}
			{...list}
		/>
	)
}
