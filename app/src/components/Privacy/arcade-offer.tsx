import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { saveSetting } from '@/api/mutations/account/settings'
import { useMe } from '@/api/queries/account'
import { useGameSessions } from '@/api/queries/games'
import { OfferCard, YStack } from '@/components/common'
import { createAccountStore } from '@/stores/account-store'

// Remembered, so that the offer is still there for a player who looks only after the last song.
const useArcadeVisit = createAccountStore('arcade-visit', { visited: false })

/** Asks after the first arcade sign-in. Either answer is kept on the server, so it asks once. */
export function ArcadeOffer({ marginBottom }: { marginBottom?: '$sm' }): ReactElement | null {
	const { t } = useTranslation()
	const unasked = useMe().data?.shareArcade === null
	const atArcade = useGameSessions().data?.some((game) => game.device.locationType === 'arcade')
	const { visited } = useArcadeVisit()

	useEffect(() => {
		if (atArcade) useArcadeVisit.setState({ visited: true })
	}, [atArcade])

	const answer = (shareArcade: boolean): void =>
		saveSetting({ title: t('privacy.shareArcade'), change: { shareArcade } })

	if (!unasked || !visited) return null
	return (
		<YStack marginBottom={marginBottom}>
			<OfferCard
				writes
				testID='arcade-offer'
				title={t('privacy.arcadeOffer')}
				hint={t('privacy.arcadeOfferHint')}
				acceptLabel={t('privacy.arcadeAccept')}
				declineLabel={t('privacy.arcadeDecline')}
				onAccept={() => answer(true)}
				onDecline={() => answer(false)}
			/>
		</YStack>
	)
}
