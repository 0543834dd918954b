import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { AuthScreen } from '@/components/Account/auth-screen'
import { ResetPasswordForm } from '@/components/Account/reset-password-form'

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
	return (
		<AuthScreen testID='reset-password'>
			<ResetPasswordForm typedEmail={route.params.email} />
		</AuthScreen>
	)
}
