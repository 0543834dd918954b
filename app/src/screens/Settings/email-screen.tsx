import type { ReactElement } from 'react'
import { useMe, useServerInfo } from '@/api/queries/account'
import { AuthScreen } from '@/components/Account/auth-screen'
import { QueryState } from '@/components/common'
import { EmailForm } from '@/components/Settings/email-form'

export function EmailScreen(): ReactElement {
	const me = useMe()
	const info = useServerInfo()
	return (
		<AuthScreen testID='change-email'>
			{me.data && info.data ? (
				<EmailForm me={me.data} sendsMail={info.data.oneTimeCodes} />
			) : (
				<QueryState query={me.data ? info : me} />
			)}
		</AuthScreen>
	)
}
