import type { Me } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSetting } from '@/api/mutations/account/settings'
import { Icon, SwitchRow, Text, XStack } from '@/components/common'

/** Tells a private player why their own country's or region's list lacks them, and lets them in. */
export function ListMeSwitch({ account }: { account: Me }): ReactElement {
	const { t } = useTranslation()
	const setting = useSetting(account, 'listedLocally', t('rankings.own.listMe'))
	return (
		<>
			<XStack gap='$xs' paddingHorizontal='$lg' paddingTop='$sm'>
				<Icon name='lock-outline' size='sm' tone='primary' />
				<Text variant='label' color='$primary' flex={1}>
					{t('rankings.own.private')}
				</Text>
			</XStack>
			<SwitchRow
				writes
				testID='list-me'
				subtitle={t('rankings.own.listMeHint')}
				{...setting}
			/>
		</>
	)
}
