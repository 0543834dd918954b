import type { ReactElement } from 'react'
import { SignInForm } from '@/components/Account/sign-in-form'
import { FormScreen } from '@/components/common'

export function SignInScreen(): ReactElement {
	return (
		<FormScreen testID='sign-in'>
			<SignInForm />
		</FormScreen>
	)
}
