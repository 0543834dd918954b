import type { Me } from '@rhythm/core/contract/accounts'
import { ALERT_SWITCHES, type AlertSwitch } from '@rhythm/core/contract/alerts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAlertSetting } from '@/api/mutations/account/settings'
import { useMe } from '@/api/queries/account'
import { SWITCH_ICONS } from '@/components/Alerts/alert-kinds'
import {
	Button,
	Card,
	FormScreen,
	Icon,
	QueryState,
	SwitchRow,
	Text,
	XStack,
} from '@/components/common'
import { notifyLocally } from '@/services/push'

function AlertRow({ me, kind }: { me: Me; kind: AlertSwitch }): ReactElement {
	const { t } = useTranslation()
	const setting = useAlertSetting(me, kind, t(`alerts.kinds.${kind}`))
	return (
		<SwitchRow
			writes
			testID={`alert-${kind}`}
			leading={<Icon name={SWITCH_ICONS[kind]} tone='primary' />}
			subtitle={t(`alerts.hints.${kind}`)}
			{...setting}
		/>
	)
}

export function NotificationsScreen(): ReactElement {
	const { t } = useTranslation()
	const query = useMe()
	const me = query.data
	if (!me) return <QueryState query={query} />
	return (
		<FormScreen testID='notifications'>
			<XStack gap='$sm'>
				<Icon name='information-outline' size='sm' tone='muted' />
				<Text variant='quiet' flex={1}>
					{t('alerts.onlyWhileOpen')}
				</Text>
			</XStack>
			<Card padding='$none' paddingVertical='$xs' gap='$none'>
				{ALERT_SWITCHES.map((kind) => (
					<AlertRow key={kind} me={me} kind={kind} />
				))}
			</Card>
			<Button
				testID='test-notification'
				icon='bell-ring-outline'
				label={t('alerts.sendTest')}
				onPress={() => notifyLocally({ text: t('alerts.test') })}
			/>
		</FormScreen>
	)
}
