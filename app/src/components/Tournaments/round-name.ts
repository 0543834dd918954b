import type { TFunction } from 'i18next'

const FROM_THE_END = ['final', 'semiFinals', 'quarterFinals'] as const

export function roundName(t: TFunction, round: number, rounds: number): string {
	return t(`compete.tournaments.${FROM_THE_END[rounds - round] ?? 'round'}`, { round })
}
