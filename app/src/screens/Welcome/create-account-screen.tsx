import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { CreateAccountForm } from '@/components/Account/create-account-form'
import { FormScreen } from '@/components/common'

/** With params, a sign-in by code found no account, and the code is still good for making one. */
type CreateAccountProps = StaticScreenProps<{ email: string; code: string } | undefined>

export function CreateAccountScreen({ route }: CreateAccountProps): ReactElement {
	return (
		<FormScreen testID='create-account'>
			<CreateAccountForm proven={route.params} />
		</FormScreen>
	)
}
