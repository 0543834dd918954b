import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeed } from '@/api/queries/feed'
import { refreshMatching } from '@/api/route-hooks'
import { AwardsRail } from '@/components/Awards/awards-rail'
import { QueryList, YStack } from '@/components/common'
import { FeedHeading } from '@/components/Feed/feed-heading'
import { PlayRow } from '@/components/Feed/play-row'
import { FriendsRail } from '@/components/Friends/friends-rail'
import { NoScores } from '@/components/Home/no-scores'
import { PasswordOffer } from '@/components/Home/password-offer'
import { RankCard } from '@/components/Home/rank-card'
import { RecentRail } from '@/components/Home/recent-rail'
import { ArcadeOffer } from '@/components/Privacy/arcade-offer'
import { HiddenNameNotice } from '@/components/Settings/hidden-name-notice'
import { useFeedScope } from '@/stores/feed-scope'
import { useMyId } from '@/stores/session'

const USUAL_HEADER = 640
const PLAY_ROW = 73

export function HomeScreen(): ReactElement {
	const { t } = useTranslation()
	const playerId = useMyId()
	const { scope } = useFeedScope()
	const [headerHeight, setHeaderHeight] = useState(Infinity)
	const [readingOn, setReadingOn] = useState(false)
	// New plays would push away the rows that someone has scrolled down to read.
	const feed = useFeed(scope, readingOn)
	return (
		<QueryList
			testID='home'
			query={{ ...feed, refetch: refreshMatching }}
			rows={feed.data}
			keyExtractor={(play) => play.id}
			renderRow={(play) => <PlayRow play={play} />}
			// So that the first frame draws only the few rows that fit under the header.
			estimatedHeaderSize={USUAL_HEADER}
			estimatedItemSize={PLAY_ROW}
			drawDistance={PLAY_ROW * 2}
			onScroll={({ nativeEvent }) => setReadingOn(nativeEvent.contentOffset.y > headerHeight)}
			empty={{
				icon: 'pulse',
				title: t('feed.empty'),
				hint: t(`feed.emptyHint.${scope}`),
			}}
			ListHeaderComponent={
				<YStack
					gap='$md'
					onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
				>
					<YStack gap='$md' paddingHorizontal='$lg' paddingTop='$xs'>
						<HiddenNameNotice />
						<PasswordOffer />
						<RankCard />
						<ArcadeOffer />
					</YStack>
					<RecentRail />
					<FriendsRail />
					<AwardsRail
						testID='home-awards'
						title={t('awards.latest')}
						playerId={playerId}
					/>
					<NoScores playerId={playerId} />
					<FeedHeading />
				</YStack>
			}
		/>
	)
}
