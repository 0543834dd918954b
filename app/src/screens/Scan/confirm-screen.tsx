import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { SignInCode } from '@rhythm/core/contract/game-sign-in'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { decideCode, isDeadCode, type Decision } from '@/api/mutations/sign-in-codes'
import { usePendingInputs } from '@/api/write'
import { Button, FormScreen, Icon, Text, XStack, YStack } from '@/components/common'
import { DeviceCard } from '@/components/Scan/device-card'
import { useIsReachable } from '@/stores/connection'

export function ConfirmScreen({ route }: StaticScreenProps<SignInCode>): ReactElement {
	const { code, device } = route.params
	const { t } = useTranslation()
	const navigation = useNavigation()
	const reachable = useIsReachable()
	const sending = usePendingInputs(decideCode).at(-1)?.decision

	function decide(decision: Decision): void {
		decideCode(
			{ code, decision },
			{
				onDone: () => navigation.dispatch(StackActions.popToTop()),
				onError: (error) => {
					if (isDeadCode(error)) navigation.dispatch(StackActions.replace('Scan'))
				},
			},
		)
	}

	function openArcade(arcadeId: string): void {
		const arcade = { screen: 'Arcade', params: { arcadeId }, initial: false } as const
		navigation.navigate('Tabs', { screen: 'CompeteTab', params: arcade }, { pop: true })
	}

	return (
		<FormScreen testID='confirm'>
			<YStack flexGrow={1} justifyContent='center' gap='$lg'>
				<Text variant='heading' role='heading' aria-level={2} textAlign='center'>
					{t('scan.question')}
				</Text>
				<DeviceCard code={code} device={device} onOpenArcade={openArcade} />
				<XStack gap='$md' paddingHorizontal='$xs'>
					<Icon name='shield-alert-outline' tone='warning' />
					<Text variant='quiet' flex={1}>
						{t('scan.warning')}
					</Text>
				</XStack>
			</YStack>
			{sending === 'approve' && (
				<Text testID='waiting-for-game' role='status' variant='quiet' textAlign='center'>
					{t('scan.waiting')}
				</Text>
			)}
			{!reachable && (
				<Text role='alert' variant='label' color='$warning' textAlign='center'>
					{t('common.offlineTitle')}
				</Text>
			)}
			<XStack gap='$md'>
				<Button
					grow
					writes
					testID='deny'
					tone='danger'
					label={t('scan.deny')}
					busy={sending === 'deny'}
					disabled={sending === 'approve'}
					onPress={() => decide('deny')}
				/>
				<Button
					grow
					writes
					testID='approve'
					variant='filled'
					label={t('scan.approve')}
					busy={sending === 'approve'}
					disabled={sending === 'deny'}
					onPress={() => decide('approve')}
				/>
			</XStack>
		</FormScreen>
	)
}
