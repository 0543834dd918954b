import type { Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '@/api/mutations/account/settings'
import { useMe } from '@/api/queries/account'
import {
	Card,
	Divider,
	FormScreen,
	IconDisc,
	QueryState,
	SwitchRow,
	Text,
	YStack,
} from '@/components/common'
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
	const status = useSetting(me, 'onlineVisibility', t('privacy.status'))
	return (
		<FormScreen testID='privacy'>
			<YStack gap='$sm'>
				<Card padding='$none' gap='$none'>
					<AppearOfflineRow me={me} />
					<Divider />
					<SwitchRow
						writes
						testID='share-arcade'
						leading={<IconDisc icon='map-marker-outline' />}
						{...arcade}
						value={arcade.value === true}
					/>
				</Card>
				<Text variant='quiet'>{t('privacy.shareArcadeHint')}</Text>
			</YStack>
			<AudiencePicker
				testID='profile-visibility'
				hint={t('privacy.profileHint')}
				{...profile}
			/>
			<AudiencePicker
				testID='online-visibility'
				hint={
					me.profileVisibility === 'everyone' || me.onlineVisibility === 'nobody'
						? t('privacy.statusHint')
						: t(`privacy.statusLimited.${me.profileVisibility}`)
				}
				{...status}
			/>
		</FormScreen>
	)
}
