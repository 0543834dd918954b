import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServerInfo } from '@/api/queries/account'
import { Logo } from '@/components/Account/logo'
import { ServerSheet } from '@/components/Account/server-sheet'
import { Button, FormScreen, Text, YStack } from '@/components/common'
import { useInvitedSignUp } from '@/components/FriendCode/use-invited-sign-up'
import { useServer } from '@/stores/session'
import { serverLabel } from '@/utils/server-address'

export function WelcomeScreen(): ReactElement {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const insets = useSafeAreaInsets()
	const server = useServer()
	const [choosingServer, setChoosingServer] = useState(false)
	// Asked here, so that the next screen already knows whether to offer codes.
	useServerInfo()
	useInvitedSignUp()

	function open(screen: 'SignIn' | 'CreateAccount'): void {
		if (server === '') setChoosingServer(true)
		else navigation.navigate(screen)
	}

	return (
		<FormScreen testID='welcome'>
			<YStack
				flexGrow={1}
				alignItems='center'
				justifyContent='center'
				gap='$md'
				paddingTop={insets.top}
			>
				<Logo />
				<Text
					variant='display'
					role='heading'
					aria-level={1}
					textAlign='center'
					marginTop='$lg'
				>
					{t('common.appName')}
				</Text>
				<Text color='$muted' textAlign='center' maxWidth='$dialog' paddingHorizontal='$lg'>
					{t('auth.tagline')}
				</Text>
			</YStack>
			<YStack gap='$md'>
				<Button
					testID='open-create-account'
					variant='filled'
					label={t('auth.createAccount')}
					onPress={() => open('CreateAccount')}
				/>
				<Button
					testID='open-sign-in'
					label={t('auth.signIn')}
					onPress={() => open('SignIn')}
				/>
				<Button
					compact
					testID='open-server'
					variant='plain'
					tone='muted'
					icon='server-network'
					label={
						server
							? t('auth.serverAt', { address: serverLabel(server) })
							: t('auth.chooseServer')
					}
					onPress={() => setChoosingServer(true)}
				/>
			</YStack>
			<ServerSheet open={choosingServer} onClose={() => setChoosingServer(false)} />
		</FormScreen>
	)
}
