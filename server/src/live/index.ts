import type { LiveFeed } from '#features/activity/live-feed'
import type { Platform } from '#platform/platform'
import { relayAccountEvents } from './accounts'
import { relayAlerts } from './alerts'
import { relayChatEvents } from './chat'
import { startLiveFeed } from './feed'
import { relayFriendEvents } from './friends'
import { relayGameSignInEvents } from './game-sign-in'
import { relayPlayEvents } from './plays'
import { type LivePresence, startLivePresence } from './presence'
import { relaySessionEvents } from './sessions'

/** What a socket can subscribe to. */
export interface Live {
	feed: LiveFeed
	presence: LivePresence
}

/** Turns the bus's events into frames for the sockets that this process holds. */
export function startLive(platform: Platform): Live {
	relayAccountEvents(platform)
	relayAlerts(platform)
	relayChatEvents(platform)
	relayFriendEvents(platform)
	relayGameSignInEvents(platform)
	relayPlayEvents(platform)
	relaySessionEvents(platform)
	return { feed: startLiveFeed(platform), presence: startLivePresence(platform) }
}
