import { NAMED_MEMBERS } from '@rhythm/core/contract/chat'
import type { PlayerCard } from '@rhythm/core/contract/player'
import type { TFunction } from 'i18next'

/** A conversation is named after its other members. */
export function chatTitle(t: TFunction, others: PlayerCard[], otherCount = others.length): string {
	if (otherCount === 0) return t('chat.group.alone')
	const named = others.slice(0, NAMED_MEMBERS)
	const names = named.map(({ displayName }) => displayName).join(t('chat.group.separator'))
	const more = otherCount - named.length
	return more > 0 ? t('chat.group.andMore', { names, more }) : names
}
