import { useNavigation } from '@react-navigation/native'
import type { Song } from '@rhythm/core/contract/library'
import { songTitle } from '@rhythm/core/rules/chart-name'
import type { ReactElement } from 'react'
import { Row, Text } from '@/components/common'
import { useFormat } from '@/locales/format'

export function SongRow({ song, number }: { song: Song; number: number }): ReactElement {
	const navigation = useNavigation()
	const format = useFormat()
	return (
		<Row
			testID='song-row'
			leading={
				<Text color='$muted' minWidth='$badge' textAlign='center'>
					{number}
				</Text>
			}
			title={songTitle(song)}
			subtitle={song.artist || undefined}
			trailing={<Text variant='quiet'>{format.duration(song.lengthSec)}</Text>}
			onPress={() => navigation.navigate('Song', { songId: song.id })}
		/>
	)
}
