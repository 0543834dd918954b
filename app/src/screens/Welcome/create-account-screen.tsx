import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { AuthScreen } from '@/components/Account/auth-screen'
import { CreateAccountForm } from '@/components/Account/create-account-form'
import { InvitedNote } from '@/components/FriendCode/invited-note'

/** With params, a sign-in by code found no account, and the code is still good for making one. */
type CreateAccountProps = StaticScreenProps<{ email: string; code: string } | undefined>

export function CreateAccountScreen({ route }: CreateAccountProps): ReactElement {
	return (
		<AuthScreen testID='create-account'>
			<InvitedNote />
			<CreateAccountForm proven={route.params} />
		</AuthScreen>
	)
}
