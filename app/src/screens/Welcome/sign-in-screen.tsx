import type { ReactElement } from 'react'
import { AuthScreen } from '@/components/Account/auth-screen'
import { SignInForm } from '@/components/Account/sign-in-form'

export function SignInScreen(): ReactElement {
	return (
		<AuthScreen testID='sign-in'>
			<SignInForm />
		</AuthScreen>
	)
}
