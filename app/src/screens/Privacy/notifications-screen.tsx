import { ALERT_SWITCHES } from '@rhythm/core/contract/alerts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateMe } from '@/api/mutations/account'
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

export function NotificationsScreen(): ReactElement {
	const { t } = useTranslation()
	const query = useMe()
	const { mutate } = useUpdateMe()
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
					<SwitchRow
						writes
						key={kind}
						testID={`alert-${kind}`}
						leading={<Icon name={SWITCH_ICONS[kind]} tone='primary' />}
						title={t(`alerts.kinds.${kind}`)}
						subtitle={t(`alerts.hints.${kind}`)}
						value={me.alerts[kind]}
						onChange={(on) => mutate({ body: { alerts: { [kind]: on } } })}
					/>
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
