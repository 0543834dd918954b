import type { PropsWithChildren, ReactElement } from 'react'
import { FormScreen } from '@/components/common'
import { useServer } from '@/stores/session'
import { ServerNote } from './server-note'

/**
 * The frame of every form that takes a password. It names the server that will get it, and starts
 * afresh if that changes, so that what was typed for one server never goes to another.
 */
export function AuthScreen({
	testID,
	children,
}: PropsWithChildren<{ testID: string }>): ReactElement {
	const server = useServer()
	return (
		<FormScreen key={server} testID={testID}>
			<ServerNote />
			{children}
		</FormScreen>
	)
}
