import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { Chart } from '@rhythm/core/contract/chart'
import { GAME_TYPES } from '@rhythm/core/contract/fields'
import type { SongDetail } from '@rhythm/core/contract/library'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSong } from '@/api/queries/library'
import { Icon, Row, SectionHeader } from '@/components/common'
import { AlbumHead } from '@/components/Songs/album-head'
import { AlbumList } from '@/components/Songs/album-list'
import { Meter } from '@/components/Songs/meter'
import { useSongFacts } from '@/components/Songs/use-song-facts'

function byTypeThenDifficulty(a: Chart, b: Chart): number {
	return (
		GAME_TYPES.indexOf(a.gameType) - GAME_TYPES.indexOf(b.gameType) ||
		a.difficulty - b.difficulty
	)
}

export function SongScreen({ route }: StaticScreenProps<{ songId: string }>): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const facts = useSongFacts()

	function renderHead({ pack, ...song }: SongDetail): ReactElement {
		return (
			<>
				<AlbumHead
					id={song.id}
					coverUrl={pack?.coverUrl ?? null}
					title={song.title}
					facts={`${song.artist}\n${facts.timing(song)}`.trim()}
					link={
						pack && {
							testID: 'song-pack',
							label: pack.title,
							onPress: () => navigation.navigate('Pack', { packId: pack.id }),
						}
					}
				/>
				<SectionHeader title={t('songs.tabs.charts')} count={song.charts.length} />
			</>
		)
	}

	return (
		<AlbumList
			testID='song'
			query={useSong(route.params.songId)}
			rowsOf={(song) => [...song.charts].sort(byTypeThenDifficulty)}
			renderHead={renderHead}
			renderRow={(chart) => (
				<Row
					testID='song-chart'
					leading={<Meter chart={chart} />}
					title={t(`common.gameType.${chart.gameType}`)}
					subtitle={t('songs.noteCount', { count: chart.noteCount })}
					trailing={
						<Icon name='podium' tone='muted' label={t('rankings.leaderboard.title')} />
					}
					onPress={() => navigation.navigate('Leaderboard', { chartId: chart.id })}
				/>
			)}
		/>
	)
}
