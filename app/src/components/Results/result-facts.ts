import type { Change, OwnPlay, PlayResult, RatedPlay } from '@rhythm/core/contract/results'
import { isNewBest } from '@rhythm/core/rules/play-session'
import { BESTS_TO_RANK } from '@rhythm/core/rules/rating'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import type { ColorName } from '@/configs/styling/palettes'
import { useFormat, type Format } from '@/locales/format'

/** One thing that a play did, in a few words. */
export interface Fact {
	name: 'best' | 'place' | 'rating' | 'rank'
	text: string
	tone: ColorName
}

export interface Words {
	t: TFunction
	format: Format
}

export function useWords(): Words {
	return { t: useTranslation().t, format: useFormat() }
}

/** Null unless the player was ranked at both ends. */
export function differenceOf({ before, after }: Change): number | null {
	return before === null || after === null ? null : after - before
}

export function toneOfGain(gain: number): ColorName {
	if (gain === 0) return 'muted'
	return gain > 0 ? 'success' : 'danger'
}

/** "+0.0123" or "−0.0123". */
export function signedRating({ format }: Words, gain: number): string {
	return (gain < 0 ? '−' : '+') + format.rating(Math.abs(gain))
}

/** "↑226" or "↓226". */
export function arrowedPlaces({ format }: Words, places: number): string {
	return (places < 0 ? '↓' : '↑') + format.number(Math.abs(places))
}

export function bestFact({ t, format }: Words, play: OwnPlay): Fact {
	const { score, previousBest } = play
	if (previousBest === null)
		return { name: 'best', text: t('results.result.firstScore'), tone: 'success' }
	const text = isNewBest(play)
		? t('results.result.newBest', { gain: format.number(score - previousBest) })
		: t('results.result.best', { score: format.number(previousBest) })
	return { name: 'best', text, tone: isNewBest(play) ? 'success' : 'muted' }
}

export function placeFact(
	{ t, format }: Words,
	{ chartRank, chartTotal }: PlayResult,
): Fact | null {
	if (chartRank === null) return null
	const figures = { rank: format.number(chartRank), total: format.number(chartTotal) }
	return { name: 'place', text: t('results.result.place', figures), tone: 'color' }
}

/** Null if the play left the player's rating as it was, or left them without one. */
export function ratingChangeFact(words: Words, { rating }: Pick<RatedPlay, 'rating'>): Fact | null {
	const gain = differenceOf(rating)
	if (rating.after === null || gain === 0) return null
	const figure = gain === null ? words.format.rating(rating.after) : signedRating(words, gain)
	const text = words.t('results.result.rating', { rating: figure })
	return { name: 'rating', text, tone: gain === null ? 'color' : toneOfGain(gain) }
}

function rankFact(words: Words, { before, after }: Change): Fact | null {
	if (after === null || after === before) return null
	const { t, format } = words
	const rank = format.number(after)
	if (before === null)
		return { name: 'rank', text: t('results.result.ranked', { rank }), tone: 'success' }
	const text = t('results.result.moved', { places: arrowedPlaces(words, before - after), rank })
	return { name: 'rank', text, tone: toneOfGain(before - after) }
}

/** What the play did to the rating and the world rank, or how near the player is to having them. */
export function ratingFacts(words: Words, result: PlayResult): (Fact | null)[] {
	const { t } = words
	if (result.rating.after === null) {
		const text = t('results.result.toRank', { done: result.bestCount, needed: BESTS_TO_RANK })
		return [{ name: 'rating', text, tone: 'primary' }]
	}
	const same: Fact = { name: 'rating', text: t('results.result.sameRating'), tone: 'muted' }
	return [ratingChangeFact(words, result) ?? same, rankFact(words, result.worldRank)]
}
