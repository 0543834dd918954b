import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateMe } from '@/api/mutations/account'
import { useMe } from '@/api/queries/account'
import { useGameSessions } from '@/api/queries/games'
import { OfferCard } from '@/components/common'
import { createAccountStore } from '@/stores/account-store'

// Remembered, so that the offer is still there for a player who looks only after the last song.
const useArcadeVisit = createAccountStore('arcade-visit', { visited: false })

/** Asks after the first arcade sign-in. Either answer is kept on the server, so it asks once. */
export function ArcadeOffer(): ReactElement | null {
	const { t } = useTranslation()
	const unasked = useMe().data?.shareArcade === null
	const atArcade = useGameSessions().data?.some((game) => game.device.locationType === 'arcade')
	const { visited } = useArcadeVisit()
	const { mutate } = useUpdateMe()

	useEffect(() => {
		if (atArcade) useArcadeVisit.setState({ visited: true })
	}, [atArcade])

	if (!unasked || !visited) return null
	return (
		<OfferCard
			writes
			testID='arcade-offer'
			title={t('privacy.arcadeOffer')}
			hint={t('privacy.arcadeOfferHint')}
			acceptLabel={t('privacy.arcadeAccept')}
			declineLabel={t('privacy.arcadeDecline')}
			onAccept={() => mutate({ body: { shareArcade: true } })}
			onDecline={() => mutate({ body: { shareArcade: false } })}
		/>
	)
}
