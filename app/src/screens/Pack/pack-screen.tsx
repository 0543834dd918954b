import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { usePack } from '@/api/queries/library'
import { AlbumList } from '@/components/Songs/album-list'
import { PackActions } from '@/components/Songs/pack-actions'
import { PackHead } from '@/components/Songs/pack-head'
import { SongRow } from '@/components/Songs/song-row'

export function PackScreen({ route }: StaticScreenProps<{ packId: string }>): ReactElement {
	return (
		<AlbumList
			testID='pack'
			query={usePack(route.params.packId)}
			rowsOf={(pack) => pack.songs}
			renderHead={(pack) => (
				<PackHead pack={pack}>
					<PackActions pack={pack} />
				</PackHead>
			)}
			renderRow={(song, index) => <SongRow song={song} number={index + 1} />}
		/>
	)
}
