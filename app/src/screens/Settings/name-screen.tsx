import type { ReactElement } from 'react'
import { useMe } from '@/api/queries/account'
import { FormScreen, QueryState } from '@/components/common'
import { NameForm } from '@/components/Settings/name-form'

export function NameScreen(): ReactElement {
	const me = useMe()
	return (
		<FormScreen testID='change-name'>
			{me.data ? <NameForm me={me.data} /> : <QueryState query={me} />}
		</FormScreen>
	)
}
