import type { LocalScore } from '@rhythm/core/contract/arcades'
import type { TFunction } from 'i18next'

export function holderName(t: TFunction, { player }: LocalScore): string {
	if (!player) return t('compete.arcades.privatePlayer')
	return player.id ? player.displayName : t('rankings.deletedPlayer')
}
