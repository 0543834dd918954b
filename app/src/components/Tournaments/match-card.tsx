import type { Entry, Match, Tournament } from '@rhythm/core/contract/tournaments'
import { isBye } from '@rhythm/core/rules/bracket'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, Card, Divider, Icon, Text, Touchable, XStack, YStack } from '@/components/common'
import { usePlayerPress } from '@/components/Players/use-player-press'
import { useMyId } from '@/stores/session'
import { roundName } from './round-name'
import { lastRound, playsIn } from './tab-rows'

function Seat({ entry: { player, seed }, match }: { entry: Entry; match: Match }): ReactElement {
	const { t } = useTranslation()
	const press = usePlayerPress(player)
	const mine = useMyId() === player.id
	const won = match.winnerSeed === seed
	const lost = match.winnerSeed !== null && !won
	return (
		<Touchable testID={won ? 'seat-won' : 'seat'} {...press}>
			<XStack
				minHeight='$touch'
				gap='$sm'
				paddingHorizontal='$md'
				backgroundColor={mine ? '$highlight' : undefined}
			>
				<Avatar player={player} size='xs' />
				<Text
					variant={won ? 'strong' : 'body'}
					color={lost ? '$muted' : '$color'}
					flex={1}
					minWidth={0}
					numberOfLines={2}
				>
					{player.id ? player.displayName : t('rankings.deletedPlayer')}
				</Text>
				{won && (
					<Icon
						name='check-bold'
						size='sm'
						tone='success'
						label={t('compete.tournaments.winner')}
					/>
				)}
				<Text variant='caption' flexShrink={0}>
					{t('compete.tournaments.seed', { seed })}
				</Text>
			</XStack>
		</Touchable>
	)
}

export function MatchCard({
	match,
	tournament,
}: {
	match: Match
	tournament: Tournament
}): ReactElement {
	const { t } = useTranslation()
	const mine = playsIn(match, useMyId())
	const { round, slot, walkover } = match
	const rounds = lastRound(tournament)
	const caption = [
		roundName(t, round, rounds),
		round < rounds && t('compete.tournaments.match', { slot }),
		walkover && t('compete.tournaments.walkover'),
	]

	function seat(seed: number | null, feedingSlot: number): ReactElement {
		const entry = seed === null ? undefined : tournament.entries[seed - 1]
		if (entry) return <Seat entry={entry} match={match} />
		return (
			<XStack minHeight='$touch' paddingHorizontal='$md'>
				<Text variant='quiet'>
					{isBye(match)
						? t('compete.tournaments.bye')
						: t('compete.tournaments.winnerOf', { slot: feedingSlot })}
				</Text>
			</XStack>
		)
	}

	return (
		<YStack
			testID={mine ? 'own-match' : 'match'}
			gap='$xs'
			paddingHorizontal='$lg'
			paddingBottom='$md'
		>
			<Text variant='caption' color={mine ? '$primary' : '$muted'}>
				{caption.filter(Boolean).join(' · ')}
			</Text>
			<Card
				padding='$none'
				gap='$none'
				borderRadius='$md'
				borderColor={mine ? '$primary' : '$borderColor'}
			>
				{seat(match.seedA, 2 * slot - 1)}
				<Divider />
				{seat(match.seedB, 2 * slot)}
			</Card>
		</YStack>
	)
}
