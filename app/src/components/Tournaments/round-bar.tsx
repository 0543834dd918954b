import type { Tournament } from '@rhythm/core/contract/tournaments'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterButton, IconButton, Text, XStack } from '@/components/common'
import { useMyId } from '@/stores/session'
import { roundName } from './round-name'
import { currentRound, lastRound, playsIn, type BracketView } from './tab-rows'

interface RoundBarProps {
	tournament: Tournament
	view: BracketView
	onChange: (view: BracketView) => void
}

export function RoundBar({ tournament, view, onChange }: RoundBarProps): ReactElement {
	const { t } = useTranslation()
	const myId = useMyId()
	const rounds = lastRound(tournament)
	return (
		<XStack justifyContent='flex-end' paddingHorizontal='$xs' paddingTop='$xs'>
			{view !== 'path' && (
				<XStack flex={1}>
					<IconButton
						testID='previous-round'
						icon='chevron-left'
						label={t('compete.tournaments.previousRound')}
						disabled={view === 1}
						onPress={() => onChange(view - 1)}
					/>
					<Text
						testID='round-name'
						variant='strong'
						flex={1}
						textAlign='center'
						aria-live='polite'
					>
						{roundName(t, view, rounds)}
					</Text>
					<IconButton
						testID='next-round'
						icon='chevron-right'
						label={t('compete.tournaments.nextRound')}
						disabled={view === rounds}
						onPress={() => onChange(view + 1)}
					/>
				</XStack>
			)}
			{tournament.matches.some((match) => playsIn(match, myId)) && (
				<FilterButton
					testID='your-path'
					icon='map-marker-path'
					label={t('compete.tournaments.yourPath')}
					active={view === 'path'}
					onPress={() => onChange(view === 'path' ? currentRound(tournament) : 'path')}
				/>
			)}
		</XStack>
	)
}
