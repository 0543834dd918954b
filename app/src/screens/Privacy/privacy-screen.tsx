import type { Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '@/api/mutations/account/settings'
import { useMe } from '@/api/queries/account'
import { Card, Divider, FormScreen, IconDisc, QueryState, SwitchRow } from '@/components/common'
import { AppearOfflineRow } from '@/components/Privacy/appear-offline-row'
import { AudiencePicker } from '@/components/Privacy/audience-picker'

export function PrivacyScreen(): ReactElement {
	const query = useMe()
	return query.data ? <PrivacySettings me={query.data} /> : <QueryState query={query} />
}

function PrivacySettings({ me }: { me: Me }): ReactElement {
	const { t } = useTranslation()
	const arcade = useSetting(me, 'shareArcade', t('privacy.shareArcade'))
	const profile = useSetting(me, 'profileVisibility', t('privacy.profile'))
	const listed = useSetting(me, 'listedLocally', t('privacy.listedLocally'))
	const status = useSetting(me, 'onlineVisibility', t('privacy.status'))

	function explainStatus(): string {
		// The stricter of the two settings decides who sees a status.
		if (
			profile.value !== 'everyone' &&
			status.value !== 'nobody' &&
			status.value !== profile.value
		)
			return t(`privacy.statusLimited.${profile.value}`)
		return t(`privacy.statusHints.${status.value}`)
	}

	return (
		<FormScreen testID='privacy'>
			<Card padding='$none' gap='$none'>
				<AppearOfflineRow me={me} />
				<Divider />
				<SwitchRow
					writes
					testID='share-arcade'
					leading={<IconDisc icon='map-marker-outline' />}
					subtitle={t('privacy.shareArcadeHint')}
					{...arcade}
					value={arcade.value === true}
				/>
			</Card>
			<AudiencePicker
				testID='profile-visibility'
				hint={t(`privacy.profileHints.${profile.value}`)}
				{...profile}
			/>
			{profile.value !== 'everyone' && (
				<Card padding='$none'>
					<SwitchRow
						writes
						testID='listed-locally'
						leading={<IconDisc icon='podium' />}
						subtitle={t('privacy.listedLocallyHint')}
						{...listed}
					/>
				</Card>
			)}
			<AudiencePicker testID='online-visibility' hint={explainStatus()} {...status} />
		</FormScreen>
	)
}
