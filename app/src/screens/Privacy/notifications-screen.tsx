import type { AlertKind } from '@rhythm/core/contract/accounts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateMe } from '@/api/mutations/account'
import { useMe } from '@/api/queries/account'
import {
	Button,
	Card,
	FormScreen,
	Icon,
	QueryState,
	SwitchRow,
	Text,
	XStack,
	type IconName,
} from '@/components/common'
import { notifyLocally } from '@/services/push'

const SWITCHES: { kind: AlertKind; icon: IconName }[] = [
	{ kind: 'favourites', icon: 'star-outline' },
	{ kind: 'friendRequests', icon: 'account-plus-outline' },
	{ kind: 'friendPassed', icon: 'podium' },
	{ kind: 'messages', icon: 'message-outline' },
]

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
				{SWITCHES.map(({ kind, icon }) => (
					<SwitchRow
						writes
						key={kind}
						testID={`alert-${kind}`}
						leading={<Icon name={icon} tone='primary' />}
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
