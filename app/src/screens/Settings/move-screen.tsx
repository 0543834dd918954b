import type { ReactElement } from 'react'
import { useMe } from '@/api/queries/account'
import { FormScreen, QueryState } from '@/components/common'
import { MoveForm } from '@/components/Settings/move-form'

export function MoveScreen(): ReactElement {
	const me = useMe()
	return (
		<FormScreen testID='change-place'>
			{me.data ? <MoveForm me={me.data} /> : <QueryState query={me} />}
		</FormScreen>
	)
}
