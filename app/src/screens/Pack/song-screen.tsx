import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { Chart } from '@rhythm/core/contract/chart'
import { GAME_TYPES } from '@rhythm/core/contract/fields'
import type { SongDetail } from '@rhythm/core/contract/library'
import { songTitle } from '@rhythm/core/rules/chart-name'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/api/queries/account'
import { useSong } from '@/api/queries/library'
import { SectionHeader } from '@/components/common'
import { AlbumHead } from '@/components/Songs/album-head'
import { AlbumList } from '@/components/Songs/album-list'
import { CorrectionSheet } from '@/components/Songs/correction-sheet'
import { ReportPackButton } from '@/components/Songs/pack-actions'
import { SongChartRow } from '@/components/Songs/song-chart-row'
import { useSongFacts } from '@/components/Songs/use-song-facts'

/** By game type, then by style as the file has them, and easiest first. */
function rowsOf({
	charts,
	myBests,
}: SongDetail): (Chart & { best?: SongDetail['myBests'][number] })[] {
	const styles = charts.map(({ style }) => style)
	return charts
		.map((chart) => ({ ...chart, best: myBests.find(({ chartId }) => chartId === chart.id) }))
		.sort(
			(a, b) =>
				GAME_TYPES.indexOf(a.gameType) - GAME_TYPES.indexOf(b.gameType) ||
				styles.indexOf(a.style) - styles.indexOf(b.style) ||
				a.difficulty - b.difficulty,
		)
}

export function SongScreen({ route }: StaticScreenProps<{ songId: string }>): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const facts = useSongFacts()
	const query = useSong(route.params.songId)
	const mayCorrect = useMe().data?.role === 'moderator' && query.data?.isLive
	const [correction, setCorrection] = useState<{ chart: Chart; open: boolean }>()

	function renderHead({ pack, ...song }: SongDetail): ReactElement {
		return (
			<>
				<AlbumHead
					id={song.id}
					coverUrl={pack?.coverUrl ?? null}
					title={songTitle(song)}
					facts={`${song.artist}\n${facts.timing(song)}`.trim()}
					link={
						pack && {
							testID: 'song-pack',
							label: pack.title,
							onPress: () => navigation.navigate('Pack', { packId: pack.id }),
						}
					}
				>
					{/* A withdrawn pack has no page of its own to report it from. */}
					{pack === null && <ReportPackButton packId={song.packId} />}
				</AlbumHead>
				<SectionHeader title={t('songs.tabs.charts')} count={song.charts.length} />
			</>
		)
	}

	return (
		<>
			<AlbumList
				testID='song'
				query={query}
				rowsOf={rowsOf}
				renderHead={renderHead}
				renderRow={(chart) => (
					<SongChartRow
						chart={chart}
						best={chart.best}
						onCorrect={
							mayCorrect ? () => setCorrection({ chart, open: true }) : undefined
						}
					/>
				)}
			/>
			{correction && query.data && (
				<CorrectionSheet
					key={`${correction.chart.id} ${correction.chart.difficulty}`}
					lengthSec={query.data.lengthSec}
					onClose={() => setCorrection({ ...correction, open: false })}
					{...correction}
				/>
			)}
		</>
	)
}
