import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateMe } from '@/api/mutations/account'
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
	const { t } = useTranslation()
	const query = useMe()
	const { mutate } = useUpdateMe()
	const me = query.data
	if (!me) return <QueryState query={query} />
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
						title={t('privacy.shareArcade')}
						value={me.shareArcade === true}
						onChange={(shareArcade) => mutate({ body: { shareArcade } })}
					/>
				</Card>
				<Text variant='quiet'>{t('privacy.shareArcadeHint')}</Text>
			</YStack>
			<AudiencePicker
				testID='profile-visibility'
				title={t('privacy.profile')}
				hint={t('privacy.profileHint')}
				value={me.profileVisibility}
				onChoose={(profileVisibility) => mutate({ body: { profileVisibility } })}
			/>
			<AudiencePicker
				testID='online-visibility'
				title={t('privacy.status')}
				hint={
					me.profileVisibility === 'everyone' || me.onlineVisibility === 'nobody'
						? t('privacy.statusHint')
						: t(`privacy.statusLimited.${me.profileVisibility}`)
				}
				value={me.onlineVisibility}
				onChoose={(onlineVisibility) => mutate({ body: { onlineVisibility } })}
			/>
		</FormScreen>
	)
}
