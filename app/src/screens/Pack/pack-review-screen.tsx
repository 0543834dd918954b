import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useMe } from '@/api/queries/account'
import { usePackReview } from '@/api/queries/library'
import { AuthorActions } from '@/components/PackSharing/author-actions'
import { Findings } from '@/components/PackSharing/findings'
import { ReviewedSong, type Meters } from '@/components/PackSharing/reviewed-song'
import { VerdictBar } from '@/components/PackSharing/verdict-bar'
import { AlbumList } from '@/components/Songs/album-list'
import { PackHead } from '@/components/Songs/pack-head'

/** A shared pack as its author and the moderators see it, each with their own actions. */
export function PackReviewScreen({ route }: StaticScreenProps<{ packId: string }>): ReactElement {
	const me = useMe().data
	const query = usePackReview(route.params.packId)
	const [meters, setMeters] = useState<Meters>({})
	const judged = me?.role === 'moderator' && query.data?.status === 'pending' && query.data

	function correct(chartId: string, difficulty: number): void {
		setMeters((before) => ({ ...before, [chartId]: difficulty }))
	}

	return (
		<>
			<AlbumList
				testID='pack-review'
				query={query}
				rowsOf={(pack) => pack.songs}
				renderHead={(pack) => (
					<PackHead pack={pack}>
						<Findings pack={pack} />
						{me && pack.author?.id === me.id && <AuthorActions pack={pack} />}
					</PackHead>
				)}
				renderRow={(song) => (
					<ReviewedSong
						song={song}
						meters={judged ? meters : {}}
						onCorrect={judged ? correct : undefined}
					/>
				)}
			/>
			{judged && <VerdictBar pack={judged} meters={meters} />}
		</>
	)
}
