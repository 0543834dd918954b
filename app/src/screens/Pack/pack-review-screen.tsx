import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { usePackReview } from '@/api/queries/library'
import { AuthorActions } from '@/components/PackSharing/author-actions'
import { Findings } from '@/components/PackSharing/findings'
import { ReviewNotes } from '@/components/PackSharing/review-notes'
import { ReviewedSong } from '@/components/PackSharing/reviewed-song'
import { useJudging } from '@/components/PackSharing/use-judging'
import { VerdictBar } from '@/components/PackSharing/verdict-bar'
import { AlbumList } from '@/components/Songs/album-list'
import { DownloadButton } from '@/components/Songs/download-button'
import { PackHead } from '@/components/Songs/pack-head'
import { useMyId } from '@/stores/session'

/** A shared pack as its author and the moderators see it, each with their own actions. */
export function PackReviewScreen({ route }: StaticScreenProps<{ packId: string }>): ReactElement {
	const { packId } = route.params
	const myId = useMyId()
	const query = usePackReview(packId)
	const judging = useJudging(packId, query.data)
	return (
		<>
			<AlbumList
				testID='pack-review'
				query={query}
				rowsOf={(pack) => pack.songs}
				renderHead={(pack) => (
					<PackHead pack={pack}>
						<Findings pack={pack} />
						{judging && <ReviewNotes judging={judging} />}
						{pack.hasZip && pack.status !== 'hidden' && (
							<DownloadButton packId={packId} />
						)}
						{pack.author?.id === myId && <AuthorActions pack={pack} />}
					</PackHead>
				)}
				renderRow={(song) => <ReviewedSong song={song} judging={judging} />}
			/>
			{query.data && judging?.correct && <VerdictBar pack={query.data} judging={judging} />}
		</>
	)
}
