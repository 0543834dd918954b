import type { ReactElement } from 'react'
import { useMe } from '@/api/queries/account'
import { AuthScreen } from '@/components/Account/auth-screen'
import { QueryState } from '@/components/common'
import { PasswordForm } from '@/components/Settings/password-form'

export function PasswordScreen(): ReactElement {
	const me = useMe()
	return (
		<AuthScreen testID='change-password'>
			{me.data ? <PasswordForm me={me.data} /> : <QueryState query={me} />}
		</AuthScreen>
	)
}
