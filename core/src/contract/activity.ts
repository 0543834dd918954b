import { z } from 'zod'
import { titledChart } from './chart'
import { grade, id, instant, pageOf, pageQuery, score } from './fields'
import { cardOrDeletedPlayer } from './player'
import { route } from './route'

/** Both hold your own plays too. */
export const FEED_SCOPES = ['friends', 'everyone'] as const
export type FeedScope = (typeof FEED_SCOPES)[number]
export const feedScope = z.enum(FEED_SCOPES)

export const feedPlay = z.object({
	id,
	player: cardOrDeletedPlayer,
	chartId: id,
	chart: titledChart,
	score,
	grade,
	playedAt: instant,
})
export type FeedPlay = z.input<typeof feedPlay>

export const listActivity = route({
	method: 'GET',
	path: '/activity',
	summary: 'The plays of players whose online status you may see, newest first',
	access: ['session'],
	query: pageQuery.extend({ scope: feedScope.default('everyone') }),
	answers: { 200: pageOf(feedPlay) },
})
