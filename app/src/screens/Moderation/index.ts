import { titled } from '../options'
import { ModerationScreen } from './moderation-screen'

export const moderationScreens = {
	Moderation: { screen: ModerationScreen, options: titled('moderation.title') },
}
