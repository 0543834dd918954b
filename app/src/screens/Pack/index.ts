import { createNativeStackScreen } from '@react-navigation/native-stack'
import { titled } from '../options'
import { EditPackScreen } from './edit-pack-screen'
import { PackReviewScreen } from './pack-review-screen'
import { PackScreen } from './pack-screen'
import { PendingPacksScreen } from './pending-packs-screen'
import { SongScreen } from './song-screen'

export const packScreens = {
	Pack: createNativeStackScreen({
		screen: PackScreen,
		options: titled('songs.pack'),
		getId: ({ params }) => params.packId,
	}),
	Song: createNativeStackScreen({
		screen: SongScreen,
		options: titled('songs.song'),
		getId: ({ params }) => params.songId,
	}),
	PackReview: createNativeStackScreen({
		screen: PackReviewScreen,
		options: titled('songs.review.title'),
		getId: ({ params }) => params.packId,
	}),
	EditPack: { screen: EditPackScreen, options: titled('songs.mine.editTitle') },
	PendingPacks: { screen: PendingPacksScreen, options: titled('moderation.reviewPacks') },
}
